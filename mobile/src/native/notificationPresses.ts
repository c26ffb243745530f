import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import * as z from 'zod';
import type { NotificationTarget } from '../services/Notifier';
import type { Unsubscribe } from '../services/Unsubscribe';
import { logError } from '../utils/logError';

type PressListener = (target: NotificationTarget) => void;

const targetSchema: z.ZodType<NotificationTarget> = z.union([
  z.object({ screen: z.literal('message'), messageId: z.string() }),
  z.object({ screen: z.enum(['home', 'messages', 'dataUse', 'alerts']) }),
]);

// Notifee takes one background handler for the whole process, outside React.
const listeners = new Set<PressListener>();
// In an iPadOS app with scenes, getInitialNotification always returns null.
// The press that launched the app arrives as an event, possibly before the first subscription.
let pendingNotification: Notification | undefined;
// On Android, getInitialNotification returns the same press for as long as the activity lives.
let hasReadLaunchPress = false;

function emitPress(notification: Notification | undefined): void {
  // The location service's notification has no target.
  const { data: target } = targetSchema.safeParse(notification?.data);
  if (target) {
    listeners.forEach(listener => listener(target));
  }
}

export async function handleNotificationEvent({
  type,
  detail,
}: Event): Promise<void> {
  if (type !== EventType.PRESS) {
    return;
  }
  if (listeners.size === 0) {
    pendingNotification = detail.notification;
  } else {
    emitPress(detail.notification);
  }
}

async function emitLaunchPress(): Promise<void> {
  const launch = hasReadLaunchPress
    ? null
    : await notifee.getInitialNotification();
  hasReadLaunchPress = true;
  // Android reports the same press in both ways.
  const notification = pendingNotification ?? launch?.notification;
  pendingNotification = undefined;
  emitPress(notification);
}

export function subscribeToPresses(listener: PressListener): Unsubscribe {
  listeners.add(listener);
  emitLaunchPress().catch(logError);
  return () => {
    listeners.delete(listener);
  };
}
