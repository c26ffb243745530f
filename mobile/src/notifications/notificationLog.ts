import * as z from 'zod';
import type { LocalNotification } from '../services/Notifier';
import type { ScopedStorage } from '../storage/createStorage';
import type { StorageKey } from '../storage/storageKeys';

/** Twice the longest inbox, so that an id is forgotten only after its message has gone. */
const MAX_LOGGED_IDS = 2000;

/** Remembers notifications across restarts, so that each is shown once. */
interface NotificationLog {
  /** False until the first call of `claimNewNotifications` for this storage scope. */
  isInitialized(): boolean;
  /** Logs `notifications` and returns those that were not in the log. */
  claimNewNotifications(
    notifications: LocalNotification[],
  ): Promise<LocalNotification[]>;
}

export async function loadNotificationLog(
  storage: ScopedStorage,
  key: StorageKey,
): Promise<NotificationLog> {
  let loggedIds = await storage.readRecord(key, z.array(z.string()));
  return {
    isInitialized: () => loggedIds !== null,
    async claimNewNotifications(notifications) {
      const knownIds = new Set(loggedIds);
      const newNotifications = notifications.filter(
        ({ id }) => !knownIds.has(id),
      );
      if (loggedIds === null || newNotifications.length > 0) {
        const newIds = newNotifications.map(({ id }) => id);
        loggedIds = [...knownIds, ...newIds].slice(-MAX_LOGGED_IDS);
        await storage.writeRecord(key, loggedIds);
      }
      return newNotifications;
    },
  };
}
