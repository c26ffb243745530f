import type {
  LocalNotification,
  NotificationTarget,
  Notifier,
} from '@tabard/mobile/src/services/Notifier';
import { Emitter } from '@tabard/mobile/test/fakes/Emitter';
import { createStore } from 'zustand';
import { getSettings } from '../tablet/settings';

export const notificationStore = createStore<LocalNotification[]>(() => []);
const presses = new Emitter<NotificationTarget>();
const timersByNotificationId = new Map<string, number>();

function cancelNotification(id: string): void {
  window.clearTimeout(timersByNotificationId.get(id));
  notificationStore.setState(
    notifications =>
      notifications.filter(notification => notification.id !== id),
    true,
  );
}

async function showNotification(
  notification: LocalNotification,
): Promise<void> {
  cancelNotification(notification.id);
  if (getSettings().areNotificationsAllowed) {
    notificationStore.setState(
      notifications => [...notifications, notification],
      true,
    );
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
  cancelNotifications: async ids => ids.forEach(cancelNotification),
  async cancelAllNotifications() {
    timersByNotificationId.forEach(timer => window.clearTimeout(timer));
    notificationStore.setState([], true);
  },
  subscribeToPresses: presses.subscribe,
};
