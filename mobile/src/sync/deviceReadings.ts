import {
  BYTES_PER_MEGABYTE,
  inventorySchema,
  type Inventory,
  type UsageReport,
} from '@tabard/contract';
import type { Services } from '../services/Services';
import type { UsageAccess } from '../services/UsageCounter';
import { createStore, type ReadonlyStore } from '../utils/createStore';
import { logError } from '../utils/logError';
import type { DeviceCache } from './deviceCache';

/** What the tablet measures for a check-in. A failed reading never fails the check-in. */
export interface DeviceReadings {
  inventory: ReadonlyStore<Inventory | null>;
  usageAccess: ReadonlyStore<UsageAccess>;
  readInventory(): Promise<Inventory>;
  readUsage(): Promise<UsageReport | null>;
}

export function createDeviceReadings(
  { inventoryCollector, usageCounter }: Services,
  cache: DeviceCache,
): DeviceReadings {
  const inventory = createStore<Inventory | null>(
    cache.view.getState()?.device ?? null,
  );
  const usageAccess = createStore<UsageAccess>('unsupported');

  async function readInventory(): Promise<Inventory> {
    await inventoryCollector
      .collectInventory()
      .then(inventory.setState, logError);
    return inventorySchema.parse(inventory.getState() ?? {});
  }

  async function readUsage(): Promise<UsageReport | null> {
    try {
      usageAccess.setState(await usageCounter.getAccess());
      const period = cache.view.getState()?.usage;
      if (!period || usageAccess.getState() !== 'granted') {
        return null;
      }
      const startMs =
        Date.parse(period.period_starts_at) - cache.getClockOffsetMs();
      const { homeBytes, roamingBytes } =
        await usageCounter.readUsageSince(startMs);
      return {
        period_start: period.period_start,
        home_mb: convertToMegabytes(homeBytes),
        roaming_mb: convertToMegabytes(roamingBytes),
      };
    } catch (error) {
      logError(error);
      return null;
    }
  }

  return { inventory, usageAccess, readInventory, readUsage };
}

/** Rounds down so that no threshold is crossed early, but not to 0, because any use reaches a limit of 0. */
function convertToMegabytes(byteCount: number): number {
  return byteCount > 0
    ? Math.max(1, Math.floor(byteCount / BYTES_PER_MEGABYTE))
    : 0;
}
