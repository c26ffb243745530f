import type { UsageTotals } from '@tabard/contract';
import type { DemoCompany } from '../DemoCompany';
import type { DemoEvent } from './DemoEvent';

const HIGH_USAGE_BY_TABLET: Record<string, UsageTotals> = {
  'Van 01': { home_mb: 2310, roaming_mb: 215 },
  'Van 03': { home_mb: 3460, roaming_mb: 40 },
  'Van 08': { home_mb: 4870, roaming_mb: 0 },
  'Sales 01': { home_mb: 3920, roaming_mb: 2260 },
  'Sales 07': { home_mb: 8640, roaming_mb: 310 },
};

function increaseUsage(company: DemoCompany): void {
  for (const [tabletName, usage] of Object.entries(HIGH_USAGE_BY_TABLET)) {
    company.getTablet(tabletName).profile.usage = usage;
  }
}

/** iPadOS cannot measure data use, so the admin enters the carrier's figures. */
async function enterIpadUsage(company: DemoCompany): Promise<void> {
  for (const { profile, isOnline } of company.listTablets()) {
    if (isOnline && profile.usage && profile.inventory.platform === 'ios') {
      await company.adminClient.put(
        `${company.getDeviceUrl(profile.name)}/usage`,
        profile.usage,
      );
    }
  }
}

export const USAGE_EVENTS: DemoEvent[] = [
  { daysAgo: 14, run: increaseUsage },
  { daysAgo: 1, run: enterIpadUsage },
];
