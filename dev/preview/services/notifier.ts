import type {
  LocalNotification,
  NotificationTarget,
  Notifier,
} from '@tabard/mobile/src/services/Notifier';
import { createStore } from '@tabard/mobile/src/utils/createStore';
import { Emitter } from '@tabard/mobile/test/fakes/Emitter';
import { getSettings } from '../tablet/settings';

export const notificationStore = createStore<LocalNotification[]>([]);
const presses = new Emitter<NotificationTarget>();
const timersByNotificationId = new Map<string, number>();

function cancelNotification(id: string): void {
  window.clearTimeout(timersByNotificationId.get(id));
  notificationStore.setState(
    notificationStore.getState().filter(notification => notification.id !== id),
  );
}

async function showNotification(
  notification: LocalNotification,
): Promise<void> {
  cancelNotification(notification.id);
  if (getSettings().areNotificationsAllowed) {
    notificationStore.setState([...notificationStore.getState(), notification]);
  }
}

export function pressNotification({ id, target }: LocalNotification): void {
  cancelNotification(id);
  presses.emit(target);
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
    notificationStore.setState([]);
  },
  subscribeToPresses: presses.subscribe,
};
