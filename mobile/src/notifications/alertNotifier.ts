import type { AdminAlert, AlertPage } from '@tabard/contract';
import type { LocalNotification } from '../services/Notifier';
import { formatCount } from '../utils/formatNumber';
import { loadNotificationSet, type NotifierOptions } from './notificationSet';

/** Never rejects. */
export type NotifyAlerts = (page: AlertPage) => Promise<void>;

function buildNotification({
  id,
  title,
  body,
}: Pick<AdminAlert, 'id' | 'title' | 'body'>): LocalNotification {
  return {
    id: `alert-${id}`,
    title,
    body,
    isUrgent: false,
    target: { screen: 'alerts' },
  };
}

/** Returns the function to call with each poll's newest alerts. Those found at sign-in do not notify. */
export async function loadAlertNotifier(
  options: NotifierOptions,
): Promise<NotifyAlerts> {
  const notificationSet = await loadNotificationSet('notifiedAlerts', options);
  return ({ items, unread_count }) => {
    const notifications = items
      .filter(alert => alert.read_at === null)
      .reverse()
      .map(buildNotification);
    const summary = buildNotification({
      id: 'summary',
      title: formatCount(unread_count, 'unread alert'),
      body: 'Open the console to review them.',
    });
    return notificationSet.isInitialized()
      ? notificationSet.updateNotifications([{ notifications, summary }])
      : notificationSet.saveNotifications(notifications);
  };
}
