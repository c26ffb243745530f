import { BYTES_PER_MEGABYTE } from '@tabard/contract';
import type { UsageCounter } from '@tabard/mobile/src/services/UsageCounter';
import { recordHandOff } from '../tablet/handOffs';
import { getSettings } from '../tablet/settings';

const MILLISECONDS_PER_DAY = 86_400_000;

export const usageCounter: UsageCounter = {
  async getAccess() {
    const { platform, isUsageAccessAllowed } = getSettings();
    if (platform === 'ios') {
      return 'unsupported';
    }
    return isUsageAccessAllowed ? 'granted' : 'denied';
  },
  openAccessSettings: async () => recordHandOff('Open usage access settings'),
  async readUsageSince(startMs) {
    const { isUsageAccessAllowed, homeUsageMb, roamingUsageMb, usageAgeDays } =
      getSettings();
    if (!isUsageAccessAllowed) {
      throw new Error('Usage access is not granted');
    }
    if (Date.now() - usageAgeDays * MILLISECONDS_PER_DAY < startMs) {
      return { homeBytes: 0, roamingBytes: 0 };
    }
    return {
      homeBytes: homeUsageMb * BYTES_PER_MEGABYTE,
      roamingBytes: roamingUsageMb * BYTES_PER_MEGABYTE,
    };
  },
};
