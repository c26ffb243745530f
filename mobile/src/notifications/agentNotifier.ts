import {
  getUsageLevel,
  type DeviceView,
  type InboxMessage,
  type Usage,
} from '@tabard/contract';
import type { LocalNotification, Notifier } from '../services/Notifier';
import type { ScopedStorage } from '../storage/createStorage';
import { loadNotificationLog } from './notificationLog';
import { showNotifications } from './showNotifications';

const REMINDER_DELAY_MS = 5 * 24 * 60 * 60_000;

const CHECKIN_REMINDER: LocalNotification = {
  id: 'checkin-reminder',
  title: 'Open Tabard to check in',
  body: 'This tablet has not checked in for 5 days. After 7 days it becomes non-compliant.',
  isUrgent: false,
  target: { screen: 'home' },
};

function buildMessageNotifications(
  messages: InboxMessage[],
): LocalNotification[] {
  return messages
    .filter(message => message.read_at === null)
    .reverse()
    .map(({ id, title, body, priority }) => ({
      id: `message-${id}`,
      title,
      body,
      isUrgent: priority === 'urgent',
      target: { screen: 'message', messageId: id },
    }));
}

function buildLimitNotifications(usage: Usage): LocalNotification[] {
  return (['home', 'roaming'] as const)
    .filter(
      network =>
        getUsageLevel(usage[`${network}_mb`], usage[`${network}_limit_mb`]) ===
        'limit_reached',
    )
    .map(network => ({
      id: `limit-${network}-${usage.period_start}`,
      title: 'Limit reached',
      body: `This tablet has used all of its ${network} data for this period.`,
      isUrgent: false,
      target: { screen: 'dataUse' },
    }));
}

/** Returns the function to call after each successful check-in. */
export async function loadAgentNotifier(
  notifier: Notifier,
  storage: ScopedStorage,
  signal: AbortSignal,
): Promise<(view: DeviceView | null) => Promise<void>> {
  const log = await loadNotificationLog(storage, 'notifiedUpdates');
  return async view => {
    if (!view || signal.aborted) {
      return;
    }
    const notifications = await log.claimNewNotifications([
      ...buildLimitNotifications(view.usage),
      ...buildMessageNotifications(view.messages),
    ]);
    await showNotifications(notifier, notifications, signal);
    if (!signal.aborted) {
      await notifier.scheduleNotification(CHECKIN_REMINDER, REMINDER_DELAY_MS);
    }
  };
}
