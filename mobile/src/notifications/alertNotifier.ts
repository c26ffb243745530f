import type { AdminAlert, AlertPage } from '@tabard/contract';
import type { LocalNotification, Notifier } from '../services/Notifier';
import type { ScopedStorage } from '../storage/createStorage';
import { loadNotificationLog } from './notificationLog';
import { showNotifications } from './showNotifications';

/** More new alerts than this become one summary. */
const MAX_SEPARATE_ALERTS = 5;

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
  notifier: Notifier,
  storage: ScopedStorage,
  signal: AbortSignal,
): Promise<NotifyAlerts> {
  const log = await loadNotificationLog(storage, 'notifiedAlerts');
  return async ({ items, unread_count }) => {
    const isFirstPoll = !log.isInitialized();
    const unreadAlerts = items
      .filter(alert => alert.read_at === null)
      .reverse();
    const notifications = await log.claimNewNotifications(
      unreadAlerts.map(buildNotification),
    );
    if (isFirstPoll) {
      return;
    }
    const summary = buildNotification({
      id: 'summary',
      title: `${unread_count} unread alerts`,
      body: 'Open the console to review them.',
    });
    await showNotifications(
      notifier,
      notifications.length > MAX_SEPARATE_ALERTS ? [summary] : notifications,
      signal,
    );
  };
}
