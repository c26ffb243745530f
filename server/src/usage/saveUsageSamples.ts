import type { UsageSource, UsageTotals } from '@tabard/contract';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import { incrementSyncVersion } from '../devices/incrementSyncVersion';
import { createLimitAlerts } from './createLimitAlerts';
import type { UsagePeriod } from './listUsagePeriods';

export type UsageSample = UsagePeriod & UsageTotals;

/** Replaces the period totals of locked devices. Returns the ids of those whose totals changed. */
export async function saveUsageSamples(
  transaction: DatabaseTransaction,
  samples: readonly UsageSample[],
  source: UsageSource,
  now: Date,
): Promise<string[]> {
  const { rows } = await sql<{ device_id: string }>`
    INSERT INTO usage_samples AS stored (device_id, period_start, home_mb, roaming_mb, source, recorded_at)
    SELECT device_id, period_start, home_mb, roaming_mb, ${source}, ${now}
    FROM json_populate_recordset(NULL::usage_samples, ${JSON.stringify(samples)})
    ON CONFLICT (device_id, period_start) DO UPDATE
    SET (home_mb, roaming_mb, source, recorded_at) =
      (excluded.home_mb, excluded.roaming_mb, excluded.source, excluded.recorded_at)
    WHERE (stored.home_mb, stored.roaming_mb) <> (excluded.home_mb, excluded.roaming_mb)
    RETURNING device_id
  `.execute(transaction);
  const changedDeviceIds = rows.map(row => row.device_id);
  await incrementSyncVersion(transaction, changedDeviceIds);
  await createLimitAlerts(transaction, samples, now);
  return changedDeviceIds;
}
