import type { LocationPermission } from '@tabard/contract';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';

/**
 * Any one of these suffices. With the background mode, "while in use" continues in the background
 * on iPadOS. Since Android 12 the user can grant approximate location alone.
 */
function listPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

export async function requestLocationPermission(): Promise<boolean> {
  const statuses = Object.values(await requestMultiple(listPermissions()));
  return statuses.includes('granted');
}

export async function getLocationPermission(): Promise<LocationPermission> {
  const statuses = Object.values(await checkMultiple(listPermissions()));
  if (statuses.includes('granted')) {
    return 'granted';
  }
  // On iPadOS the library reports a refusal as `blocked`, and "not determined" as `denied`.
  return Platform.OS === 'ios' && statuses.includes('denied')
    ? 'undetermined'
    : 'denied';
}
