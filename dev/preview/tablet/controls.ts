import { linkListener } from '../services/linkListener';
import { notificationStore, pressNotification } from '../services/notifier';
import { handOffStore } from './handOffs';
import { updateSettings } from './settings';
import type { TabletControls } from './TabletControls';

/** react-native-web derives AppState from the document's visibility, so this reports hidden and then visible. */
function foregroundApp(): void {
  Object.defineProperty(document, 'visibilityState', {
    value: 'hidden',
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

export const tabletControls: TabletControls = {
  updateSettings,
  openLink: url => linkListener.openUrl(url),
  foregroundApp,
  listNotifications: () => notificationStore.getValue(),
  pressNotification,
  listHandOffs: () => handOffStore.getValue(),
};
