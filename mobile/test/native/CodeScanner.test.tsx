import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import { CodeScanner } from '../../src/native/CodeScanner';
import { setAppState } from '../support/appState';
import { flushPromises } from '../support/flushPromises';
import { silenceWarnings } from '../support/silenceWarnings';
import { setPlatform } from './setPlatform';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
  useCodeScanner: codeScanner => codeScanner,
}));

const SCREEN_SIZE = { width: 1180, height: 820, scale: 2, fontScale: 1 };
const onCodeScanned = jest.fn();
const onUnavailable = jest.fn();
const requestPermission = jest.fn();

async function renderScanner({
  cameraPositions = ['back', 'front'],
  hasPermission = true,
  windowWidth = SCREEN_SIZE.width,
} = {}) {
  Dimensions.set({
    screen: SCREEN_SIZE,
    window: { ...SCREEN_SIZE, width: windowWidth },
  });
  useCameraDevice.mockImplementation(position =>
    cameraPositions.includes(position) ? { position } : undefined,
  );
  useCameraPermission.mockReturnValue({ hasPermission, requestPermission });
  render(
    <CodeScanner onCodeScanned={onCodeScanned} onUnavailable={onUnavailable} />,
  );
  await flushPromises();
}

function getCameraProps() {
  return screen.root.props;
}

silenceWarnings();
afterEach(() => jest.clearAllMocks());

it('delivers the text of each readable code', async () => {
  await renderScanner();

  getCameraProps().codeScanner.onCodeScanned([
    { value: undefined },
    { value: 'tabard://enroll' },
  ]);

  expect(onCodeScanned.mock.calls).toEqual([['tabard://enroll']]);
});

it.each([
  ['back', ['back', 'front']],
  ['front', ['front']],
])('uses the %s camera among %j', async (position, cameraPositions) => {
  await renderScanner({ cameraPositions });

  expect(getCameraProps()).toMatchObject({
    device: { position },
    isActive: true,
  });
});

it('reports a missing camera without asking for permission', async () => {
  await renderScanner({ cameraPositions: [], hasPermission: false });

  expect(onUnavailable.mock.calls).toEqual([['no_camera']]);
  expect(requestPermission).not.toHaveBeenCalled();
});

it('reports a denied permission', async () => {
  requestPermission.mockResolvedValue(false);

  await renderScanner({ hasPermission: false });

  expect(onUnavailable.mock.calls).toEqual([['permission_denied']]);
});

it('reports nothing when the user grants permission', async () => {
  requestPermission.mockResolvedValue(true);

  await renderScanner({ hasPermission: false });

  expect(onUnavailable).not.toHaveBeenCalled();
});

it('does not ask again when its callbacks change', async () => {
  requestPermission.mockResolvedValue(false);
  await renderScanner({ hasPermission: false });

  screen.rerender(
    <CodeScanner onCodeScanned={jest.fn()} onUnavailable={jest.fn()} />,
  );

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('reports a camera that fails to start', async () => {
  await renderScanner();

  getCameraProps().onError(new Error('device/camera-already-in-use'));

  expect(onUnavailable.mock.calls).toEqual([['no_camera']]);
});

it.each([
  ['ios', [['not_full_screen']]],
  ['android', []],
])('in split view on %s, reports %j', async (platform, expectedCalls) => {
  setPlatform(platform);

  await renderScanner({ windowWidth: 585 });

  expect(onUnavailable.mock.calls).toEqual(expectedCalls);
});

it('releases the camera in the background', async () => {
  await renderScanner();

  act(() => setAppState('background'));

  expect(getCameraProps().isActive).toBe(false);
});
