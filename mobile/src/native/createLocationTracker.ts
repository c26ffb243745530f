import { Linking, Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import type { LocationTracker } from '../services/LocationTracker';
import type { Unsubscribe } from '../services/Unsubscribe';
import {
  getLocationPermission,
  requestLocationPermission,
} from './locationPermission';
import { createLocationService } from './locationService';
import { watchPosition } from './watchPosition';

export function createLocationTracker(): LocationTracker {
  const androidService =
    Platform.OS === 'android' ? createLocationService() : null;
  let stopWatch: Unsubscribe | null = null;

  return {
    requestPermission: requestLocationPermission,
    getPermission: getLocationPermission,
    openPermissionSettings: () => Linking.openSettings(),
    isLocationEnabled: () => DeviceInfo.isLocationEnabled(),
    // iPadOS lets an app open only its own page in Settings.
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),

    async startTracking(intervalMs, onPosition) {
      // The library ignores the options of a second concurrent watch.
      stopWatch?.();
      stopWatch = watchPosition(intervalMs, onPosition);
      await androidService?.setEnabled(true);
    },

    async stopTracking() {
      stopWatch?.();
      stopWatch = null;
      await androidService?.setEnabled(false);
    },
  };
}
