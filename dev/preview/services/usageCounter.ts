import { BYTES_PER_MEGABYTE } from '@tabard/contract';
import type { UsageCounter } from '@tabard/mobile/src/services/UsageCounter';
import { recordHandOff } from '../tablet/handOffs';
import { getSettings } from '../tablet/settings';

export const usageCounter: UsageCounter = {
  async getAccess() {
    const { platform, isUsageAccessAllowed } = getSettings();
    if (platform === 'ios') {
      return 'unsupported';
    }
    return isUsageAccessAllowed ? 'granted' : 'denied';
  },
  openAccessSettings: async () => recordHandOff('Open usage access settings'),
  async readUsageSince() {
    const { homeUsageMb, roamingUsageMb } = getSettings();
    return {
      homeBytes: homeUsageMb * BYTES_PER_MEGABYTE,
      roamingBytes: roamingUsageMb * BYTES_PER_MEGABYTE,
    };
  },
};
