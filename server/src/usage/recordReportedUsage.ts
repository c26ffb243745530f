import type { Usage, UsageReport } from '@tabard/contract';
import type { DatabaseTransaction } from '../db/database';
import { saveUsageSamples } from './saveUsageSamples';

/**
 * Returns the updated usage, or null when the totals did not change. Ignores a report for another
 * period, which the tablet measured before it learned of the current one.
 */
export async function recordReportedUsage(
  transaction: DatabaseTransaction,
  deviceId: string,
  storedUsage: Usage,
  report: UsageReport | null,
  now: Date,
): Promise<Usage | null> {
  if (report === null || report.period_start !== storedUsage.period_start) {
    return null;
  }
  const usage = {
    ...storedUsage,
    ...report,
    source: 'device',
    recorded_at: now.toISOString(),
  } satisfies Usage;
  const changedDeviceIds = await saveUsageSamples(
    transaction,
    [{ ...usage, device_id: deviceId }],
    usage.source,
    now,
  );
  return changedDeviceIds.length > 0 ? usage : null;
}
