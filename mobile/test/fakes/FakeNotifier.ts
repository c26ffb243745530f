import type {
  LocalNotification,
  NotificationTarget,
  Notifier,
} from '../../src/services/Notifier';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Emitter } from './Emitter';

type PressListener = (target: NotificationTarget) => void;

export class FakeNotifier implements Notifier {
  isPermissionGranted = true;
  permissionRequestCount = 0;
  /** Keeps repeats of one id, so that a test can detect them. */
  shownNotifications: LocalNotification[] = [];
  scheduledNotifications: (LocalNotification & { delayMs: number })[] = [];
  private readonly presses = new Emitter<NotificationTarget>();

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

  async cancelNotifications(ids: string[]): Promise<void> {
    const isKept = ({ id }: LocalNotification) => !ids.includes(id);
    this.shownNotifications = this.shownNotifications.filter(isKept);
    this.scheduledNotifications = this.scheduledNotifications.filter(isKept);
  }

  async cancelAllNotifications(): Promise<void> {
    this.shownNotifications = [];
    this.scheduledNotifications = [];
  }

  subscribeToPresses(listener: PressListener): Unsubscribe {
    return this.presses.subscribe(listener);
  }

  pressNotification(target: NotificationTarget): void {
    this.presses.emit(target);
  }
}
