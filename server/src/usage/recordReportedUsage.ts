import type { UsageReport } from '@tabard/contract';
import type { AgentSession } from '../auth/Session';
import type { DatabaseTransaction } from '../db/database';
import { listAssignedPolicies } from '../policies/listAssignedPolicies';
import { getUsage } from './getUsage';
import { saveUsageSamples } from './saveUsageSamples';

/**
 * Returns whether the totals changed. Ignores a report for another period, which the tablet
 * measured before it learned of the current one.
 */
export async function recordReportedUsage(
  transaction: DatabaseTransaction,
  { deviceId, timeZone }: AgentSession,
  report: UsageReport,
  now: Date,
): Promise<boolean> {
  const policies = await listAssignedPolicies(transaction, [deviceId]);
  const usage = await getUsage(transaction, deviceId, policies, timeZone, now);
  if (usage.period_start !== report.period_start) {
    return false;
  }
  const changedDeviceIds = await saveUsageSamples(
    transaction,
    [{ ...usage, ...report, device_id: deviceId }],
    'device',
    now,
  );
  return changedDeviceIds.length > 0;
}
