import { runAdminWrite } from '../audit/adminWrite';
import { getDevicesSubject } from '../audit/describeWrite';
import type { ServerContext } from '../context';
import { supplyUsage } from '../usage/supplyUsage';
import type { ImportRequest } from './ImportRequest';
import { readUsageRows, type UsageRow } from './readUsageRows';

interface UsageImportResult {
  rows: UsageRow[];
  /** 0 in a dry run. */
  changedCount: number;
}

/** Replaces each listed device's totals for its current period, for all rows or none. */
export async function importUsage(
  context: ServerContext,
  { organisation, csvBytes, isDryRun, reportProgress }: ImportRequest,
): Promise<UsageImportResult> {
  reportProgress('Checking rows');
  const rowsByDeviceId = await readUsageRows(
    context.db,
    organisation.id,
    csvBytes,
  );
  const rows = [...rowsByDeviceId.values()];
  if (isDryRun) {
    return { rows, changedCount: 0 };
  }

  reportProgress(`Saving rows: ${rows.length}`);
  const actor = { orgId: organisation.id, userId: null };
  const changedCount = await runAdminWrite(
    context,
    actor,
    { action: 'usage.import' },
    async write => ({
      result: await supplyUsage(write, rowsByDeviceId, 'import'),
      subject: await getDevicesSubject(write.transaction, [
        ...rowsByDeviceId.keys(),
      ]),
    }),
  );
  return { rows, changedCount };
}
