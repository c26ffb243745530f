import type { Services } from '../services/Services';
import type { AppStorage } from '../storage/createStorage';
import { CACHE_KEYS, ENROLLMENT_KEYS } from '../storage/storageKeys';
import { logError } from '../utils/logError';
import type { SessionRecord } from './sessionRecord';

/** Removes what a signed-out `record` no longer owns. A step that fails does not stop the others. */
export async function clearLocalData(
  { locationTracker, notifier, fileDownloader }: Services,
  storage: AppStorage,
  record: SessionRecord | null,
): Promise<void> {
  const keys = record?.enrollmentId
    ? CACHE_KEYS
    : [...CACHE_KEYS, ...ENROLLMENT_KEYS];
  const steps = [
    locationTracker.stopTracking(),
    notifier.cancelAllNotifications(),
    fileDownloader.deleteAllFiles(),
    ...keys.map(storage.deleteRecord),
  ];
  await Promise.all(steps.map(step => step.catch(logError)));
}
