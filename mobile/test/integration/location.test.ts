import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { actAndFlush } from '../support/actAndFlush';
import { setAppState } from '../support/appState';
import { buildAssignedPolicy } from '../support/builders';
import { flushPromises } from '../support/flushPromises';
import { pressButton } from '../support/interactions';
import { returnToApp } from '../support/returnToApp';
import { enrollTablet, PLATFORMS } from './NativeTablet';

jest.useFakeTimers();

async function turnOnLocation(platform) {
  const tablet = await enrollTablet(platform);
  tablet.server.state.view.policies = [
    buildAssignedPolicy({ location_interval_min: 10 }),
  ];
  await returnToApp();
  await pressButton('Turn on location');
  return tablet;
}

function emitPosition() {
  return actAndFlush(() =>
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords: { latitude: 53.79, longitude: -1.55, accuracy: 18 },
      timestamp: Date.now(),
    }),
  );
}

function listUploadedLocations(server) {
  return server
    .getRequests('POST /checkin')
    .flatMap(({ body }) => body.locations ?? []);
}

it.each(PLATFORMS)(
  'on %s, uploads a background position only after the return to the app',
  async platform => {
    const { server } = await turnOnLocation(platform);
    await actAndFlush(() => setAppState('background'));
    await emitPosition();
    expect(listUploadedLocations(server)).toEqual([]);

    await returnToApp();

    expect(listUploadedLocations(server)).toMatchObject([
      { lat: 53.79, lng: -1.55 },
    ]);
  },
);

it('keeps recording after Android unmounts the swiped-away app', async () => {
  const tablet = await turnOnLocation('android');
  screen.unmount();
  await flushPromises();

  await emitPosition();
  await tablet.mountRoot();

  expect(listUploadedLocations(tablet.server)).toHaveLength(1);
});

it("does not end the task of Android's foreground service", async () => {
  const tablet = await turnOnLocation('android');
  const onSettled = jest.fn();

  tablet
    .runHeadlessTask('app.notifee.foreground-service-headless-task', {})
    .finally(onSettled);
  await flushPromises();

  expect(tablet.system.isForegroundServiceRunning).toBe(true);
  expect(onSettled).not.toHaveBeenCalled();
});

it("stops Android's foreground service when the policy is removed", async () => {
  const { server, system } = await turnOnLocation('android');
  server.state.view.policies = [];

  await returnToApp();

  expect(system).toMatchObject({
    isObservingLocation: false,
    isForegroundServiceRunning: false,
  });
});

it('shows the battery warning, and no prompt, after "Allow Once" expired on an iPad', async () => {
  const tablet = await turnOnLocation('ios');
  tablet.system.locationPermission = 'denied';

  await tablet.restartApp();

  expect(screen.getByText(/can drain the battery/)).toBeOnTheScreen();
  expect(tablet.system.locationPromptCount).toBe(1);
});
