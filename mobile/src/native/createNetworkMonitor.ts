import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/NetworkMonitor';

/** Call once, before any other use of NetInfo: `configure` discards its listeners. */
export function createNetworkMonitor(): NetworkMonitor {
  NetInfo.configure({
    // The reachability probe requests a Google host on iPadOS.
    reachabilityShouldRun: () => false,
    shouldFetchWiFiSSID: true,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        // Null means undetermined, which must not block requests.
        const isOnline = isConnected !== false;
        // NetInfo also reports each refresh and each change of signal strength.
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
