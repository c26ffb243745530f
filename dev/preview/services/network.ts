import type { NetworkMonitor } from '@tabard/mobile/src/services/NetworkMonitor';
import { FakeNetworkMonitor } from '@tabard/mobile/test/fakes/FakeNetworkMonitor';
import axios, { AxiosError } from 'axios';
import { getSettings, settingsStore } from '../tablet/settings';

/** Must run before the app creates its axios client, which copies the defaults. */
export function blockRequestsInAirplaneMode(): void {
  const sendRequest = axios.getAdapter('xhr');
  axios.defaults.adapter = async config => {
    if (getSettings().isAirplaneMode) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return sendRequest(config);
  };
}

export function createNetworkMonitor(): NetworkMonitor {
  const networkMonitor = new FakeNetworkMonitor();
  networkMonitor.setOnline(!getSettings().isAirplaneMode);
  settingsStore.subscribe(() => {
    const isOnline = !getSettings().isAirplaneMode;
    if (isOnline !== networkMonitor.isOnline) {
      networkMonitor.setOnline(isOnline);
    }
  });
  return networkMonitor;
}
