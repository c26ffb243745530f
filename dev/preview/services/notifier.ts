import type {
  LocalNotification,
  NotificationTarget,
  Notifier,
} from '@tabard/mobile/src/services/Notifier';
import { Emitter } from '../tablet/Emitter';
import { getSettings } from '../tablet/settings';
import { Store } from '../tablet/Store';

export const notificationStore = new Store<LocalNotification[]>([]);
const presses = new Emitter<NotificationTarget>();
const timersByNotificationId = new Map<string, number>();

function cancelNotification(id: string): void {
  window.clearTimeout(timersByNotificationId.get(id));
  notificationStore.setValue(
    notificationStore.getValue().filter(notification => notification.id !== id),
  );
}

async function showNotification(
  notification: LocalNotification,
): Promise<void> {
  cancelNotification(notification.id);
  if (getSettings().areNotificationsAllowed) {
    notificationStore.setValue([...notificationStore.getValue(), notification]);
  }
}

export function pressNotification(id: string): void {
  const notification = notificationStore
    .getValue()
    .find(candidate => candidate.id === id);
  if (!notification) {
    throw new Error(`No notification with id ${id} is shown`);
  }
  cancelNotification(id);
  presses.emit(notification.target);
}

export const notifier: Notifier = {
  requestPermission: () => Promise.resolve(),
  showNotification,
  async scheduleNotification(notification, delayMs) {
    cancelNotification(notification.id);
    timersByNotificationId.set(
      notification.id,
      window.setTimeout(showNotification, delayMs, notification),
    );
  },
  async cancelAllNotifications() {
    timersByNotificationId.forEach(timer => window.clearTimeout(timer));
    notificationStore.setValue([]);
  },
  subscribeToPresses: presses.subscribe,
};
