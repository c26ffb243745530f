import pLimit from 'p-limit';
import * as z from 'zod';
import type { LocalNotification, Notifier } from '../services/Notifier';
import type { ScopedStorage } from '../storage/createStorage';
import type { StorageKey } from '../storage/storageKeys';
import { logError } from '../utils/logError';

const MAX_SEPARATE_NOTIFICATIONS = 5;

export interface NotifierOptions {
  notifier: Notifier;
  storage: ScopedStorage;
  /** Nothing is shown once sign-out has aborted it. */
  signal: AbortSignal;
}

export interface NotificationGroup {
  /** Oldest first. */
  notifications: LocalNotification[];
  /** Shown instead of more than `MAX_SEPARATE_NOTIFICATIONS` new ones. */
  summary?: LocalNotification;
}

/** The notifications whose cause lasts. Their ids are stored, so that a restart repeats none. */
interface NotificationSet {
  /** False until the first update for this storage scope. */
  isInitialized(): boolean;
  /** Shows those that the set lacked, and cancels those that `groups` lacks. Never rejects. */
  updateNotifications(groups: NotificationGroup[]): Promise<void>;
  /** Replaces the set without showing anything. */
  saveNotifications(notifications: LocalNotification[]): Promise<void>;
}

function selectNewNotifications(
  { notifications, summary }: NotificationGroup,
  knownIds: Set<string>,
): LocalNotification[] {
  const newNotifications = notifications.filter(({ id }) => !knownIds.has(id));
  return summary && newNotifications.length > MAX_SEPARATE_NOTIFICATIONS
    ? [summary]
    : newNotifications;
}

export async function loadNotificationSet(
  key: StorageKey,
  { notifier, storage, signal }: NotifierOptions,
): Promise<NotificationSet> {
  const enqueueUpdate = pLimit(1);
  let storedIds = await storage.readRecord(key, z.array(z.string()));

  async function saveNotifications(
    notifications: LocalNotification[],
  ): Promise<void> {
    const ids = notifications.map(({ id }) => id);
    if (ids.join() !== storedIds?.join()) {
      storedIds = ids;
      await storage.writeRecord(key, ids);
    }
  }

  async function applyGroups(groups: NotificationGroup[]): Promise<void> {
    const previousIds = new Set(storedIds);
    await saveNotifications(groups.flatMap(group => group.notifications));
    const currentIds = new Set(storedIds);
    const removedIds = [...previousIds].filter(id => !currentIds.has(id));
    if (removedIds.length > 0) {
      // A summary's count included them.
      const summaryIds = groups.flatMap(({ summary }) => summary?.id ?? []);
      await notifier
        .cancelNotifications([...removedIds, ...summaryIds])
        .catch(logError);
    }
    for (const group of groups) {
      for (const notification of selectNewNotifications(group, previousIds)) {
        if (!signal.aborted) {
          await notifier.showNotification(notification).catch(logError);
        }
      }
    }
  }

  return {
    isInitialized: () => storedIds !== null,
    updateNotifications: groups =>
      enqueueUpdate(applyGroups, groups).catch(logError),
    saveNotifications,
  };
}
