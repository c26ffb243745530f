import {
  notifyManager,
  onlineManager,
  timeoutManager,
} from '@tanstack/react-query';
import { resetAppState } from './support/appState';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Query results are published in a microtask, so that one `act` covers them.
notifyManager.setScheduler(callback => Promise.resolve().then(callback));

// Garbage collection timers outlive a test and would keep the Jest process open.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(() => {
  resetAppState();
  onlineManager.setOnline(true);
});
