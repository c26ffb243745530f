import notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import { handleNotificationEvent } from '../src/native/notificationPresses';
import { flushPromises } from './support/flushPromises';

jest.mock('../App', () => ({ App: 'App' }));
jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));
jest.mock('react-native-file-viewer', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

let appName, services, backgroundHandler, foregroundHandler, serviceRunner;

beforeAll(() => {
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation();
  jest.requireActual('../index');

  const [registeredName, getRoot] = registerComponent.mock.lastCall;
  const renderRoot = getRoot();
  appName = registeredName;
  services = renderRoot().props.services;
  [backgroundHandler] = notifee.onBackgroundEvent.mock.lastCall;
  [foregroundHandler] = notifee.onForegroundEvent.mock.lastCall;
  [serviceRunner] = notifee.registerForegroundService.mock.lastCall;
});

it('registers the component name that the native projects start', () => {
  expect(appName).toBe('Tabard');
});

it('gives the app a key-value store backed by AsyncStorage', async () => {
  await services.keyValueStore.setItem('appearance', 'dark');

  const AsyncStorage = jest.requireMock(
    '@react-native-async-storage/async-storage',
  ).default;
  expect(await AsyncStorage.getItem('appearance')).toBe('dark');
});

it('handles notification events in the foreground and the background', () => {
  expect(foregroundHandler).toBe(handleNotificationEvent);
  expect(backgroundHandler).toBe(handleNotificationEvent);
});

it('registers a foreground service that does not end by itself', async () => {
  const onSettled = jest.fn();

  serviceRunner().finally(onSettled);
  await flushPromises();

  expect(onSettled).not.toHaveBeenCalled();
});
