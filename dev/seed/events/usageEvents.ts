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

/** iPadOS cannot measure data use, so the admin imports the carrier's figures. */
async function importIpadUsage(company: DemoCompany): Promise<void> {
  const lines = ['asset_tag,home_mb,roaming_mb'];
  for (const { profile, isOnline } of company.listTablets()) {
    const { assetTag, usage, inventory } = profile;
    if (isOnline && usage && inventory.platform === 'ios') {
      lines.push(`${assetTag},${usage.home_mb},${usage.roaming_mb}`);
    }
  }
  await company.adminClient.post('/imports', {
    kind: 'usage',
    content_base64: btoa(lines.join('\n')),
  });
}

export const USAGE_EVENTS: DemoEvent[] = [
  { daysAgo: 14, run: increaseUsage },
  { daysAgo: 1, run: importIpadUsage },
];
