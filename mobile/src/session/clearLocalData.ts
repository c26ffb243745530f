import type { Services } from '../services/Services';
import type { AppStorage } from '../storage/createStorage';
import { CACHE_KEYS, ENROLLMENT_KEYS } from '../storage/storageKeys';
import { logError } from '../utils/logError';
import type { SessionRecord } from './sessionRecord';

/** A step that fails does not stop the others. */
async function runSteps(steps: Promise<void>[]): Promise<void> {
  await Promise.all(steps.map(step => step.catch(logError)));
}

/** Includes Android's VPN, which holds the enrolled member's password. */
export function clearEnrollmentData(
  { payloadInstaller }: Services,
  storage: AppStorage,
): Promise<void> {
  return runSteps([
    payloadInstaller.deleteVpn(),
    ...ENROLLMENT_KEYS.map(storage.deleteRecord),
  ]);
}

/** Removes what a signed-out `record` no longer owns. */
export function clearLocalData(
  services: Services,
  storage: AppStorage,
  record: SessionRecord | null,
): Promise<void> {
  return runSteps([
    services.locationTracker.stopTracking(),
    services.notifier.cancelAllNotifications(),
    services.fileDownloader.deleteAllFiles(),
    ...CACHE_KEYS.map(storage.deleteRecord),
    ...(record?.enrollmentId ? [] : [clearEnrollmentData(services, storage)]),
  ]);
}
