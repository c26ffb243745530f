import {
  BYTES_PER_MEGABYTE,
  inventorySchema,
  type Inventory,
  type Usage,
  type UsageReport,
} from '@tabard/contract';
import dayjs from 'dayjs';
import { createStore } from 'zustand';
import type { Services } from '../services/Services';
import type { UsageAccess } from '../services/UsageCounter';
import { logError } from '../utils/logError';
import type { ReadonlyStore } from '../utils/ReadonlyStore';
import type { DeviceCache } from './deviceCache';

type UsagePeriod = Pick<
  Usage,
  'period_start' | 'period_starts_at' | 'period_ends_at'
>;

type MeasuredUsage = UsagePeriod &
  UsageReport &
  Pick<Usage, 'source' | 'recorded_at'>;

/** What the tablet measures for a check-in. A failed reading never fails the check-in. */
export interface DeviceReadings {
  inventory: ReadonlyStore<Inventory | null>;
  /** Null until it has been read. */
  usageAccess: ReadonlyStore<UsageAccess | null>;
  /** Null where the tablet cannot measure it. */
  usage: ReadonlyStore<MeasuredUsage | null>;
  readInventory(): Promise<Inventory>;
  readUsage(): Promise<UsageReport | null>;
}

/** Continues the server's monthly periods, so that a tablet that cannot check in still resets its totals. */
function getCurrentPeriod(period: UsagePeriod, nowMs: number): UsagePeriod {
  const { period_start, period_starts_at, period_ends_at } = period;
  if (nowMs < Date.parse(period_ends_at)) {
    return { period_start, period_starts_at, period_ends_at };
  }
  const nextStart = dayjs(period_start).add(1, 'month');
  const nextPeriod = {
    period_start: nextStart.format('YYYY-MM-DD'),
    period_starts_at: period_ends_at,
    period_ends_at: dayjs(period_ends_at)
      .add(24 * nextStart.daysInMonth(), 'hour')
      .toISOString(),
  };
  return getCurrentPeriod(nextPeriod, nowMs);
}

/** Rounds down so that no threshold is crossed early, but not to 0, because any use reaches a limit of 0. */
function convertToMegabytes(byteCount: number): number {
  return byteCount > 0
    ? Math.max(1, Math.floor(byteCount / BYTES_PER_MEGABYTE))
    : 0;
}

export function createDeviceReadings(
  { inventoryCollector, usageCounter }: Services,
  cache: DeviceCache,
): DeviceReadings {
  const inventory = createStore<Inventory | null>(() => null);
  const usageAccess = createStore<UsageAccess | null>(() => null);
  const usage = createStore<MeasuredUsage | null>(() => null);

  async function readInventory(): Promise<Inventory> {
    try {
      inventory.setState(await inventoryCollector.collectInventory());
    } catch (error) {
      logError(error);
    }
    return inventorySchema.parse(
      inventory.getState() ?? cache.view.getState()?.device ?? {},
    );
  }

  async function measureUsage(): Promise<MeasuredUsage | null> {
    usageAccess.setState(await usageCounter.getAccess());
    const serverUsage = cache.view.getState()?.usage;
    if (!serverUsage || usageAccess.getState() !== 'granted') {
      return null;
    }
    const clockOffsetMs = cache.getClockOffsetMs();
    const nowMs = Date.now() + clockOffsetMs;
    const period = getCurrentPeriod(serverUsage, nowMs);
    const { homeBytes, roamingBytes } = await usageCounter.readUsageSince(
      Date.parse(period.period_starts_at) - clockOffsetMs,
    );
    return {
      ...period,
      home_mb: convertToMegabytes(homeBytes),
      roaming_mb: convertToMegabytes(roamingBytes),
      source: 'device',
      recorded_at: new Date(nowMs).toISOString(),
    };
  }

  async function readUsage(): Promise<UsageReport | null> {
    const measuredUsage = (await measureUsage().catch(logError)) ?? null;
    usage.setState(measuredUsage);
    if (measuredUsage === null) {
      return null;
    }
    const { period_start, home_mb, roaming_mb } = measuredUsage;
    return { period_start, home_mb, roaming_mb };
  }

  return { inventory, usageAccess, usage, readInventory, readUsage };
}
