import type { UsageReport } from '@tabard/contract';
import type { AgentSession } from '../auth/Session';
import type { DatabaseTransaction } from '../db/database';
import { listUsagePeriods } from './listUsagePeriods';
import { saveUsageSamples } from './saveUsageSamples';

/** Ignores a report for another period, which the tablet measured before it learned of the current one. */
export async function recordReportedUsage(
  transaction: DatabaseTransaction,
  { deviceId, timeZone }: AgentSession,
  report: UsageReport,
  now: Date,
): Promise<void> {
  const [period] = await listUsagePeriods(
    transaction,
    [deviceId],
    timeZone,
    now,
  );
  if (period?.period_start === report.period_start) {
    await saveUsageSamples(
      transaction,
      [{ ...period, ...report }],
      'device',
      now,
    );
  }
}
