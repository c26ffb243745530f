import type { ServerContext } from '../context';
import { lockDevices } from '../devices/lockDevices';
import { listUsagePeriods } from '../usage/listUsagePeriods';
import { saveUsageSamples } from '../usage/saveUsageSamples';
import type { ImportRequest } from './ImportRequest';
import { readUsageRows, type UsageRow } from './readUsageRows';

interface UsageImportResult {
  rows: UsageRow[];
  /** 0 in a dry run. */
  changedCount: number;
}

/** Replaces each listed device's totals for its current period, for all rows or none. */
export async function importUsage(
  { db, clock }: ServerContext,
  { organisation, csvBytes, isDryRun, reportProgress }: ImportRequest,
): Promise<UsageImportResult> {
  reportProgress('Checking rows');
  const rowsByDeviceId = await readUsageRows(db, organisation.id, csvBytes);
  const rows = [...rowsByDeviceId.values()];
  if (isDryRun) {
    return { rows, changedCount: 0 };
  }

  reportProgress(`Saving rows: ${rows.length}`);
  const changedDeviceIds = await db.transaction().execute(async transaction => {
    const deviceIds = [...rowsByDeviceId.keys()];
    await lockDevices(transaction, deviceIds);
    const now = clock.now();
    const periods = await listUsagePeriods(
      transaction,
      deviceIds,
      organisation.time_zone,
      now,
    );
    const samples = periods.flatMap(period => {
      const row = rowsByDeviceId.get(period.device_id);
      return row ? { ...period, ...row } : [];
    });
    return saveUsageSamples(transaction, samples, 'import', now);
  });
  return { rows, changedCount: changedDeviceIds.length };
}
