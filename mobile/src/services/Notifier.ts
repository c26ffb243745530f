import type { Unsubscribe } from './Unsubscribe';

/** What pressing a notification opens. */
export type NotificationTarget =
  | { screen: 'message'; messageId: string }
  | { screen: 'home' | 'messages' | 'dataUse' | 'alerts' };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id, shown or scheduled. */
  id: string;
  title: string;
  body: string;
  isUrgent: boolean;
  target: NotificationTarget;
}

/** Without the user's permission every method succeeds and shows nothing. */
export interface Notifier {
  requestPermission(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(
    notification: LocalNotification,
    delayMs: number,
  ): Promise<void>;
  /** Shown or scheduled. An unknown id is ignored. */
  cancelNotifications(ids: string[]): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Includes the press that launched the app. */
  subscribeToPresses(
    listener: (target: NotificationTarget) => void,
  ): Unsubscribe;
}
