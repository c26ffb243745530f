import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification, Notifier } from '../services/Notifier';
import { subscribeToPresses } from './notificationPresses';
import { prepareAndroidOptions } from './prepareAndroidOptions';

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, Notifee parses the title and the body as HTML. */
function convertToHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}

async function buildNotification({
  id,
  title,
  body,
  isUrgent,
  target,
}: LocalNotification): Promise<Notification> {
  if (Platform.OS === 'ios') {
    return { id, title, body, data: target, ios: { sound: 'default' } };
  }
  return {
    id,
    title: convertToHtml(title),
    body: convertToHtml(body),
    data: target,
    android: {
      ...(await prepareAndroidOptions(isUrgent ? 'urgent' : 'general')),
      style: { type: AndroidStyle.BIGTEXT, text: convertToHtml(body) },
    },
  };
}

export const notifier: Notifier = {
  async requestPermission() {
    await notifee.requestPermission();
  },

  async showNotification(notification) {
    if (await hasPermission()) {
      await notifee.displayNotification(await buildNotification(notification));
    }
  },

  async scheduleNotification(notification, delayMs) {
    // A trigger replaces only a scheduled notification with its id, not a displayed one.
    await notifee.cancelDisplayedNotification(notification.id);
    if (await hasPermission()) {
      // Without `alarmManager`, Notifee uses WorkManager, which needs no exact-alarm permission.
      await notifee.createTriggerNotification(
        await buildNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.now() + delayMs,
        },
      );
    }
  },

  async cancelNotifications(ids) {
    await Promise.all(ids.map(id => notifee.cancelNotification(id)));
  },

  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  subscribeToPresses,
};
