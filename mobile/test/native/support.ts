import { AppState, Platform } from 'react-native';

afterEach(() => {
  jest.clearAllMocks();
});

export function setPlatform(platform) {
  Platform.OS = platform;
}

export function changeAppState(state) {
  AppState.currentState = state;
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    listener(state);
  }
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

export function captureWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation();
}
