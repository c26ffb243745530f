import { Linking } from 'react-native';
import NativeDataUsage from '../../specs/NativeDataUsage';
import type { UsageCounter } from '../services/UsageCounter';

export const usageCounter: UsageCounter = {
  async getAccess() {
    if (!NativeDataUsage) {
      return 'unsupported';
    }
    return (await NativeDataUsage.hasUsageAccess()) ? 'granted' : 'denied';
  },

  openAccessSettings: () =>
    Linking.sendIntent('android.settings.USAGE_ACCESS_SETTINGS'),

  async readUsageSince(startMs) {
    if (!NativeDataUsage) {
      throw new Error('The DataUsage module exists only on Android');
    }
    return NativeDataUsage.readMobileUsage(startMs);
  },
};
