import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { AppState } from 'react-native';
import { logError } from '../utils/logError';
import { prepareAndroidOptions } from './prepareAndroidOptions';

interface LocationService {
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** Notifee keeps its service alive until this promise settles or `stopForegroundService` is called. */
export function runLocationService(): Promise<void> {
  return new Promise(() => {});
}

async function startService(): Promise<void> {
  await notifee.displayNotification({
    id: 'location-reporting',
    title: 'Location reporting is on',
    body: 'A company policy shares this tablet’s location with your IT team.',
    android: {
      ...(await prepareAndroidOptions('location')),
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
    },
  });
}

/** The Android foreground service that keeps positions arriving in the background. */
export function createLocationService(): LocationService {
  let shouldRun = false;
  let lastUpdate = Promise.resolve();

  async function updateService(): Promise<void> {
    if (!shouldRun) {
      await notifee.stopForegroundService();
    } else if (AppState.currentState === 'active') {
      // A start from the background crashes the app, so it waits for the next foreground.
      await startService();
    }
  }

  // Updates run in order, so that a stop cannot overtake the start before it.
  function enqueueUpdate(): Promise<void> {
    lastUpdate = lastUpdate.then(updateService, updateService);
    return lastUpdate;
  }

  AppState.addEventListener('change', state => {
    if (state === 'active' && shouldRun) {
      enqueueUpdate().catch(logError);
    }
  });

  return {
    setEnabled(isEnabled) {
      shouldRun = isEnabled;
      return enqueueUpdate();
    },
  };
}
