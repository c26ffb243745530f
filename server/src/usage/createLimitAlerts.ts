import { getUsageLevel, type Usage } from '@tabard/contract';
import { createAlerts, type NewAlert } from '../alerts/createAlerts';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import type { UsagePeriod } from './listUsagePeriods';

const LIMITS = [
  {
    totalField: 'home_mb',
    limitField: 'home_limit_mb',
    title: 'Home data limit reached',
  },
  {
    totalField: 'roaming_mb',
    limitField: 'roaming_limit_mb',
    title: 'Roaming data limit reached',
  },
] as const;

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

type DeviceUsage = UsagePeriod & Pick<Usage, 'home_mb' | 'roaming_mb'>;

interface ReachedLimit {
  title: string;
  amountText: string;
  deduplicationKey: string;
}

function listReachedLimits(usage: DeviceUsage): ReachedLimit[] {
  return LIMITS.flatMap(({ totalField, limitField, title }) => {
    const usedMb = usage[totalField];
    const limitMb = usage[limitField];
    if (
      usedMb === null ||
      limitMb === null ||
      getUsageLevel(usedMb, limitMb) !== 'limit_reached'
    ) {
      return [];
    }
    return {
      title,
      amountText: `${NUMBER_FORMAT.format(usedMb)} MB of ${NUMBER_FORMAT.format(limitMb)} MB`,
      deduplicationKey: `${limitField}:${usage.device_id}:${usage.period_start}`,
    };
  });
}

/** Alerts the admins once per device, limit and period. Runs no query unless a limit is reached. */
export async function createLimitAlerts(
  transaction: DatabaseTransaction,
  usages: readonly DeviceUsage[],
  now: Date,
): Promise<void> {
  const limitsByDeviceId = new Map(
    usages
      .map(usage => [usage.device_id, listReachedLimits(usage)] as const)
      .filter(([, limits]) => limits.length > 0),
  );
  if (limitsByDeviceId.size === 0) {
    return;
  }
  const devices = await transaction
    .selectFrom('devices')
    .select(['id', 'org_id', 'name'])
    .where(matchAnyId('id', [...limitsByDeviceId.keys()]))
    .execute();
  const alerts = devices.flatMap(device =>
    (limitsByDeviceId.get(device.id) ?? []).map((limit): NewAlert => ({
      org_id: device.org_id,
      type: 'limit_reached',
      title: limit.title,
      body: `${device.name} has used ${limit.amountText} in this period.`,
      device_id: device.id,
      deduplication_key: limit.deduplicationKey,
    })),
  );
  await createAlerts(transaction, alerts, now);
}
