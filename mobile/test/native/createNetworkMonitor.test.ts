import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../src/native/createNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitConnectionState(isConnected) {
  const [netInfoListener] = NetInfo.addEventListener.mock.lastCall;
  // Without the probe, isInternetReachable stays false on iPadOS.
  netInfoListener({ isConnected, isInternetReachable: false });
}

it('disables the reachability probe', () => {
  createNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as online %p', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  emitConnectionState(isConnected);

  expect(listener.mock.calls).toEqual([[expected]]);
});

it('does not repeat an unchanged state', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  [true, true, false, false, true].forEach(emitConnectionState);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('unsubscribes from NetInfo', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createNetworkMonitor().subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalled();
});
