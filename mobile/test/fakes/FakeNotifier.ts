import type {
  LocalNotification,
  NotificationTarget,
  Notifier,
} from '../../src/services/Notifier';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

type PressListener = (target: NotificationTarget) => void;

export class FakeNotifier implements Notifier {
  isPermissionGranted = true;
  permissionRequestCount = 0;
  /** Keeps repeats of one id, so that a test can detect them. */
  shownNotifications: LocalNotification[] = [];
  scheduledNotifications: (LocalNotification & { delayMs: number })[] = [];
  private readonly listeners = new Set<PressListener>();

  async requestPermission(): Promise<void> {
    this.permissionRequestCount += 1;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.isPermissionGranted) {
      this.shownNotifications.push(notification);
    }
  }

  async scheduleNotification(
    notification: LocalNotification,
    delayMs: number,
  ): Promise<void> {
    this.scheduledNotifications = [
      ...this.scheduledNotifications.filter(({ id }) => id !== notification.id),
      { ...notification, delayMs },
    ];
  }

  async cancelAllNotifications(): Promise<void> {
    this.shownNotifications = [];
    this.scheduledNotifications = [];
  }

  subscribeToPresses(listener: PressListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  pressNotification(target: NotificationTarget): void {
    this.listeners.forEach(listener => listener(target));
  }
}
