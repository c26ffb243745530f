import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

// Since Android 12 the user can grant approximate location alone, which is accepted.
const ANDROID_PERMISSIONS: Permission[] = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];

let pendingAuthorization: Promise<Geolocation.AuthorizationResult> | null =
  null;

/** Prompts only while undetermined. With the background mode, `whenInUse` continues in the background. */
async function requestIosAuthorization(): Promise<boolean> {
  // A second native call during the prompt would leave the first one unsettled.
  pendingAuthorization ??= Geolocation.requestAuthorization(
    'whenInUse',
  ).finally(() => {
    pendingAuthorization = null;
  });
  return (await pendingAuthorization) === 'granted';
}

export async function requestLocationPermission(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return requestIosAuthorization();
  }
  const results = await PermissionsAndroid.requestMultiple(ANDROID_PERMISSIONS);
  return Object.values(results).includes('granted');
}

export async function hasLocationPermission(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    // The library has no call that only reads the status.
    return requestIosAuthorization();
  }
  const results = await Promise.all(
    ANDROID_PERMISSIONS.map(permission => PermissionsAndroid.check(permission)),
  );
  return results.includes(true);
}
