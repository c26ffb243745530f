import { Linking, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import type { LocationTracker, Position } from '../services/LocationTracker';
import { logError } from '../utils/logError';
import {
  hasLocationPermission,
  requestLocationPermission,
} from './locationPermission';
import { createLocationService } from './locationService';

function watchPosition(
  intervalMs: number,
  onPosition: (position: Position) => void,
): number {
  return Geolocation.watchPosition(
    ({ coords, timestamp }) =>
      onPosition({
        latitude: coords.latitude,
        longitude: coords.longitude,
        accuracyMeters: coords.accuracy,
        timestampMs: timestamp,
      }),
    ({ code, message }) => logError(`Location error ${code}: ${message}`),
    {
      // iPadOS ignores the interval, and suspends the app at a coarser accuracy.
      interval: intervalMs,
      accuracy: { android: 'balanced', ios: 'hundredMeters' },
      // With the default of 100 m, a stationary tablet would report once.
      distanceFilter: 0,
      // The default provider needs Google Play services.
      forceLocationManager: true,
      showsBackgroundLocationIndicator: true,
    },
  );
}

export function createLocationTracker(): LocationTracker {
  const androidService =
    Platform.OS === 'android' ? createLocationService() : null;
  let watchId: number | null = null;

  function clearWatch(): void {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  return {
    requestPermission: requestLocationPermission,
    hasPermission: hasLocationPermission,
    openPermissionSettings: () => Linking.openSettings(),

    async startTracking(intervalMs, onPosition) {
      // The library ignores the options of a second concurrent watch.
      clearWatch();
      watchId = watchPosition(intervalMs, onPosition);
      await androidService?.setEnabled(true);
    },

    async stopTracking() {
      clearWatch();
      await androidService?.setEnabled(false);
    },
  };
}
