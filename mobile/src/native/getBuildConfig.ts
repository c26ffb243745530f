import DeviceInfo from 'react-native-device-info';
import appConfig from '../../app.json';
import type { BuildConfig } from '../services/Services';

// The iOS simulator shares the host's loopback interface, and `npm run android` forwards this port.
const DEVELOPMENT_SERVER_URL = 'http://127.0.0.1:8080';
const REQUEST_TIMEOUT_MS = 30_000;

export function getBuildConfig(): BuildConfig {
  return {
    appVersion: DeviceInfo.getVersion(),
    defaultServerUrl: __DEV__
      ? DEVELOPMENT_SERVER_URL
      : appConfig.defaultServerUrl,
    isHttpAllowed: __DEV__,
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
  };
}
