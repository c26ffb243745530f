import type { AssetFields, ImportPreview } from '@tabard/contract';
import { saveAssetChanges, type AssetChange } from '../../assets/assetChanges';
import { lockRegister } from '../../assets/storedAssets';
import { runAdminWrite } from '../../audit/adminWrite';
import type { ServerContext } from '../../context';
import { insertRows } from '../../db/bulkWrites';
import type { Database } from '../../db/database';
import {
  MAX_IMMEDIATE_DEVICE_COUNT,
  reconcileAfterCommit,
} from '../../deviceState/reconciliationQueue';
import { readAhead } from '../batches';
import type { ValidRow } from '../csv/csvFile';
import { ImportReport } from '../ImportReport';
import type { ImportRequest } from '../ImportRequest';
import {
  buildAssetRowSchema,
  openAssetFile,
  type AssetRowFields,
} from './assetRows';
import { createDuplicateFinder, matchRows } from './matchAssets';
import { planRow } from './planAssets';

interface BatchPlan {
  additions: AssetFields[];
  changes: AssetChange[];
}

/** Adds each batch's rows to `report`, and yields what the accepted ones would write. No plan depends on an earlier one's writes. */
async function* planBatches(
  db: Database,
  orgId: string,
  report: ImportReport,
  batches: AsyncIterable<ValidRow<AssetRowFields>[]>,
): AsyncGenerator<BatchPlan, void> {
  const findEarlierLine = createDuplicateFinder();
  // The retired devices that this file's links replace, whether or not those are written yet.
  const replacedDeviceIds = new Set<string | null>();
  for await (const rows of batches) {
    const batchPlan: BatchPlan = { additions: [], changes: [] };
    for (const row of await matchRows(db, orgId, rows)) {
      row.isEarlierDevice ||= replacedDeviceIds.has(row.deviceId);
      const earlierLineNumber = row.isEarlierDevice
        ? undefined
        : findEarlierLine(row);
      if (earlierLineNumber) {
        report.addRow(row, 'refused', [
          `the tag or serial of ${JSON.stringify(row.name)} is already on line ${earlierLineNumber}`,
        ]);
        continue;
      }
      const plan = planRow(row);
      report.addRow(row, plan.outcome, plan.details);
      if (plan.outcome === 'added') {
        batchPlan.additions.push(plan.fields);
      } else if (plan.outcome === 'changed') {
        batchPlan.changes.push(plan.change);
        if (plan.change.source && plan.change.asset.device) {
          replacedDeviceIds.add(plan.change.asset.device.id);
        }
      }
    }
    yield batchPlan;
  }
}

/** Adds and updates assets in one transaction, a batch of rows at a time. */
export async function importAssets(
  context: ServerContext,
  request: ImportRequest,
): Promise<ImportPreview> {
  const { db } = context;
  const { orgId } = request.actor;
  const file = await openAssetFile(request.csvText);
  const rowSchema = buildAssetRowSchema(file.header, request.date_order);
  const report = new ImportReport(file, request);
  if (request.isDryRun) {
    const plans = planBatches(db, orgId, report, report.readBatches(rowSchema));
    while (!(await plans.next()).done) {
      // Planning fills the report.
    }
    return report.getPreview();
  }

  const counts = await runAdminWrite(
    context,
    request.actor,
    { action: 'asset.import', requestId: request.request_id },
    async write => {
      const { transaction } = write;
      const deviceIds: string[] = [];
      await lockRegister(transaction, orgId);
      const batches = report.readBatches(rowSchema, 'Importing rows');
      const plans = planBatches(transaction, orgId, report, batches);
      for await (const { additions, changes } of readAhead(plans)) {
        await insertRows(
          transaction,
          'assets',
          additions.map(fields => ({ org_id: orgId, ...fields })),
        );
        const queuedIds = await saveAssetChanges(write, changes);
        if (deviceIds.length <= MAX_IMMEDIATE_DEVICE_COUNT) {
          deviceIds.push(...queuedIds);
        }
      }
      report.assertConfirmed();
      reconcileAfterCommit(write, deviceIds);
      return report.getWriteOutcome('asset');
    },
  );
  return report.getPreview(counts);
}
