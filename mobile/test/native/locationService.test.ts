import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { createLocationService } from '../../src/native/locationService';
import { setAppState } from '../support/appState';
import { flushPromises } from '../support/flushPromises';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

afterEach(() => jest.clearAllMocks());

it('starts a foreground service of the location type', async () => {
  await createLocationService().setEnabled(true);

  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(notification.android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    ],
  });
});

it('does not start from the background', async () => {
  setAppState('background');

  await createLocationService().setEnabled(true);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('performs a deferred start on the next foreground', async () => {
  setAppState('background');
  await createLocationService().setEnabled(true);

  setAppState('active');
  await flushPromises();

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

it('drops a deferred start once it is disabled', async () => {
  setAppState('background');
  const service = createLocationService();
  await service.setEnabled(true);
  await service.setEnabled(false);

  setAppState('active');
  await flushPromises();

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('stops only after a start in progress has finished', async () => {
  let finishStart;
  notifee.displayNotification.mockReturnValueOnce(
    new Promise(resolve => (finishStart = resolve)),
  );
  const service = createLocationService();
  service.setEnabled(true);
  await flushPromises();

  const stop = service.setEnabled(false);
  await flushPromises();
  const stopCountDuringStart = notifee.stopForegroundService.mock.calls.length;
  finishStart();
  await stop;

  expect(stopCountDuringStart).toBe(0);
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('still stops after a failed start', async () => {
  notifee.displayNotification.mockRejectedValueOnce(
    new Error('Start not allowed'),
  );
  const service = createLocationService();
  await expect(service.setEnabled(true)).rejects.toThrow('Start not allowed');

  await service.setEnabled(false);

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});
