import type { LocalNotification, Notifier } from '../services/Notifier';

/** Shows them in order, and stops when `signal` is aborted by sign-out. */
export async function showNotifications(
  notifier: Notifier,
  notifications: LocalNotification[],
  signal: AbortSignal,
): Promise<void> {
  for (const notification of notifications) {
    if (!signal.aborted) {
      await notifier.showNotification(notification);
    }
  }
}
