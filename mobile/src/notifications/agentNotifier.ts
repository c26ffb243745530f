import {
  getUsageLevel,
  type DeviceView,
  type InboxMessage,
  type MessagePriority,
  type Usage,
} from '@tabard/contract';
import type { LocalNotification } from '../services/Notifier';
import { formatCount } from '../utils/formatNumber';
import { logError } from '../utils/logError';
import {
  loadNotificationSet,
  type NotificationGroup,
  type NotifierOptions,
} from './notificationSet';

const REMINDER_DELAY_MS = 5 * 24 * 60 * 60_000;

const CHECKIN_REMINDER: LocalNotification = {
  id: 'checkin-reminder',
  title: 'Open Tabard to check in',
  body: 'This tablet has not checked in for 5 days. After 7 days it becomes non-compliant.',
  isUrgent: false,
  target: { screen: 'home' },
};

const SUMMARY_NOUNS: Record<MessagePriority, string> = {
  normal: 'unread message',
  urgent: 'urgent message',
};

/** Neither method rejects. */
interface AgentNotifier {
  /** Leaves one notification for each unread message and each reached limit of `view`. */
  updateNotifications(view: DeviceView | null): Promise<void>;
  /** Call after each successful check-in. */
  scheduleReminder(): Promise<void>;
}

/** Each priority has its own summary, so that an urgent message is not lost among normal ones. */
function buildMessageGroup(
  messages: InboxMessage[],
  priority: MessagePriority,
): NotificationGroup {
  const isUrgent = priority === 'urgent';
  const unreadMessages = messages.filter(
    message =>
      message.read_at === null && (message.priority === 'urgent') === isUrgent,
  );
  return {
    notifications: unreadMessages.reverse().map(({ id, title, body }) => ({
      id: `message-${id}`,
      title,
      body,
      isUrgent,
      target: { screen: 'message', messageId: id },
    })),
    summary: {
      id: `messages-${priority}`,
      title: formatCount(unreadMessages.length, SUMMARY_NOUNS[priority]),
      body: 'Open Tabard to read them.',
      isUrgent,
      target: { screen: 'messages' },
    },
  };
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

export async function loadAgentNotifier(
  options: NotifierOptions,
): Promise<AgentNotifier> {
  const { notifier, signal } = options;
  const notificationSet = await loadNotificationSet('notifiedUpdates', options);
  return {
    async updateNotifications(view) {
      if (view) {
        await notificationSet.updateNotifications([
          { notifications: buildLimitNotifications(view.usage) },
          buildMessageGroup(view.messages, 'normal'),
          buildMessageGroup(view.messages, 'urgent'),
        ]);
      }
    },
    async scheduleReminder() {
      if (!signal.aborted) {
        await notifier
          .scheduleNotification(CHECKIN_REMINDER, REMINDER_DELAY_MS)
          .catch(logError);
      }
    },
  };
}
