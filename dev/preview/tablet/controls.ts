import { linkListener } from '../services/linkListener';
import { notificationStore, pressNotification } from '../services/notifier';
import { handOffStore } from './handOffs';
import { updateSettings } from './settings';
import type { TabletControls } from './TabletControls';

export const tabletControls: TabletControls = {
  updateSettings,
  openLink: url => linkListener.openUrl(url),
  // react-native-web derives AppState changes from this event.
  foregroundApp: () => {
    document.dispatchEvent(new Event('visibilitychange'));
  },
  listNotifications: () => notificationStore.getValue(),
  pressNotification,
  listHandOffs: () => handOffStore.getValue(),
};
