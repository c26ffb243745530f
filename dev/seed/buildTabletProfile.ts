import { hash } from 'node:crypto';
import type { Inventory, UsageTotals } from '@tabard/contract';
import { createInventory, type TabletModel } from '../simulation/tabletModels';
import { getRandomInteger } from './random';
import type { Team } from './teams';

export interface TabletProfile {
  name: string;
  serial: string;
  assetTag: string;
  inventory: Inventory;
  /** The totals that the current usage period reaches. Null without mobile data. */
  usage: UsageTotals | null;
}

export function formatTabletName(team: Team, index: number): string {
  return `${team.name} ${String(index + 1).padStart(2, '0')}`;
}

/** Apps get a UUID from iPadOS and 16 hexadecimal digits from Android instead of the hardware serial. */
function generatePlatformId(name: string, { platform }: TabletModel): string {
  const digits = hash('sha256', name);
  return platform === 'android'
    ? digits.slice(0, 16)
    : digits
        .toUpperCase()
        .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

export function buildTabletProfile(
  team: Team,
  index: number,
  model: TabletModel,
  assetTag: string,
): TabletProfile {
  const name = formatTabletName(team, index);
  const hasMobileData = team.wifiSsid === null;
  const freePercent = getRandomInteger(`${name} storage`, 24, 78);
  return {
    name,
    serial: generatePlatformId(name, model),
    assetTag,
    inventory: {
      ...createInventory(model),
      name,
      storage_free_mb: (model.storage_total_mb * freePercent) / 100,
      connection_type: hasMobileData ? 'cellular' : 'wifi',
      wifi_ssid: team.wifiSsid,
      ip: `10.${getRandomInteger(team.name, 20, 90)}.4.${20 + index}`,
      ...(!hasMobileData && { carrier: null }),
    },
    usage: hasMobileData
      ? { home_mb: getRandomInteger(`${name} usage`, 700, 2900), roaming_mb: 0 }
      : null,
  };
}
