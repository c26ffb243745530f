import { AppState } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import type { Position } from '../services/LocationTracker';
import type { Unsubscribe } from '../services/Unsubscribe';
import { logError } from '../utils/logError';

const WATCH_OPTIONS: Geolocation.GeoWatchOptions = {
  // iPadOS suspends the app at a coarser accuracy.
  accuracy: { android: 'balanced', ios: 'hundredMeters' },
  // With the default of 100 m, a stationary tablet would report once.
  distanceFilter: 0,
  // The default provider needs Google Play services.
  forceLocationManager: true,
  showsBackgroundLocationIndicator: true,
};

/** iPadOS ignores `intervalMs`. */
export function watchPosition(
  intervalMs: number,
  onPosition: (position: Position) => void,
): Unsubscribe {
  let hasFailed = false;

  function handlePosition({
    coords,
    timestamp,
  }: Geolocation.GeoPosition): void {
    // On iPadOS, a negative accuracy marks invalid coordinates.
    if (coords.accuracy >= 0) {
      onPosition({
        latitude: coords.latitude,
        longitude: coords.longitude,
        accuracyMeters: coords.accuracy,
        timestampMs: timestamp,
      });
    }
  }

  function handleError({ code, message }: Geolocation.GeoError): void {
    hasFailed = true;
    logError(`Location error ${code}: ${message}`);
  }

  function startWatch(): number {
    hasFailed = false;
    return Geolocation.watchPosition(handlePosition, handleError, {
      ...WATCH_OPTIONS,
      interval: intervalMs,
    });
  }

  let watchId = startWatch();
  // On Android, a watch that starts while location is turned off never recovers.
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active' && hasFailed) {
      Geolocation.clearWatch(watchId);
      watchId = startWatch();
    }
  });

  return () => {
    subscription.remove();
    Geolocation.clearWatch(watchId);
  };
}
