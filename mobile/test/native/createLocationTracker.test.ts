import notifee from '@notifee/react-native';
import { Linking } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { createLocationTracker } from '../../src/native/createLocationTracker';
import { setAppState } from '../support/appState';
import { silenceWarnings } from '../support/silenceWarnings';
import { setPlatform } from './setPlatform';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-geolocation-service', () => ({
  // The library's first watch id is 0.
  watchPosition: jest.fn(() => 0),
  clearWatch: jest.fn(),
}));

const INTERVAL_MS = 900_000;
const NO_PROVIDER_ERROR = {
  code: 2,
  message: 'No location provider available.',
};
const onPosition = jest.fn();

async function startTracker(platform = 'android') {
  setPlatform(platform);
  const tracker = createLocationTracker();
  await tracker.startTracking(INTERVAL_MS, onPosition);
  const [emitPosition, emitError, options] =
    Geolocation.watchPosition.mock.lastCall;
  return { tracker, emitPosition, emitError, options };
}

silenceWarnings();
afterEach(() => jest.clearAllMocks());

it('delivers each position', async () => {
  const { emitPosition } = await startTracker();

  emitPosition({
    coords: { latitude: 51.5, longitude: -0.12, accuracy: 18 },
    timestamp: 5000,
  });

  expect(onPosition).toHaveBeenCalledWith({
    latitude: 51.5,
    longitude: -0.12,
    accuracyMeters: 18,
    timestampMs: 5000,
  });
});

it('drops a position that iPadOS marks as invalid', async () => {
  const { emitPosition } = await startTracker('ios');

  emitPosition({
    coords: { latitude: 0, longitude: 0, accuracy: -1 },
    timestamp: 5000,
  });

  expect(onPosition).not.toHaveBeenCalled();
});

it('samples a stationary tablet at the interval', async () => {
  const { options } = await startTracker();

  expect(options).toMatchObject({ interval: INTERVAL_MS, distanceFilter: 0 });
});

it('does not use Google Play services', async () => {
  const { options } = await startTracker();

  expect(options.forceLocationManager).toBe(true);
});

it('logs a position error', async () => {
  const { emitError } = await startTracker();

  emitError(NO_PROVIDER_ERROR);

  expect(console.warn).toHaveBeenCalledWith(
    'Location error 2: No location provider available.',
  );
});

it('restarts a failed watch on the next foreground', async () => {
  const { emitError } = await startTracker();
  emitError(NO_PROVIDER_ERROR);

  setAppState('active');

  expect(Geolocation.clearWatch.mock.calls).toEqual([[0]]);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

it('keeps a working watch on the next foreground', async () => {
  await startTracker();

  setAppState('active');

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

it('does not restart a failed watch after tracking stops', async () => {
  const { tracker, emitError } = await startTracker();
  emitError(NO_PROVIDER_ERROR);
  await tracker.stopTracking();

  setAppState('active');

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

it('replaces the watch when the interval changes', async () => {
  const { tracker } = await startTracker();

  await tracker.startTracking(300_000, onPosition);

  expect(Geolocation.clearWatch.mock.calls).toEqual([[0]]);
  expect(Geolocation.watchPosition.mock.lastCall[2].interval).toBe(300_000);
});

it('keeps the foreground service when the interval changes', async () => {
  const { tracker } = await startTracker();

  await tracker.startTracking(300_000, onPosition);

  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

it('clears the watch when tracking stops', async () => {
  const { tracker } = await startTracker();

  await tracker.stopTracking();

  expect(Geolocation.clearWatch.mock.calls).toEqual([[0]]);
});

it.each([
  [1, 'android'],
  [0, 'ios'],
])('starts %i foreground services on %s', async (expectedCount, platform) => {
  await startTracker(platform);

  expect(notifee.displayNotification).toHaveBeenCalledTimes(expectedCount);
});

it('stops the foreground service when tracking stops', async () => {
  const { tracker } = await startTracker();

  await tracker.stopTracking();

  expect(notifee.stopForegroundService).toHaveBeenCalled();
});

it("opens the app's page in the system settings", async () => {
  await createLocationTracker().openPermissionSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
