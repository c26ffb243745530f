import type { AssetFields, ImportPreview } from '@tabard/contract';
import { saveAssetChanges, type AssetChange } from '../../assets/assetChanges';
import {
  loadAssets,
  lockAssets,
  lockRegister,
} from '../../assets/storedAssets';
import { runAdminWrite } from '../../audit/adminWrite';
import type { ServerContext } from '../../context';
import { insertRows } from '../../db/bulkWrites';
import {
  RECONCILIATION_JOB,
  reconcileStaleDevices,
} from '../../deviceState/reconciliationQueue';
import { ImportReport } from '../ImportReport';
import type { ImportRequest } from '../ImportRequest';
import { buildAssetRowSchema, openAssetFile } from './assetRows';
import {
  createDuplicateFinder,
  matchRows,
  type MatchedRow,
} from './matchAssets';
import { planRow } from './planAssets';

/** An import that changes at most this many devices is applied to them before its response. */
const MAX_IMMEDIATE_DEVICE_COUNT = 1000;

interface BatchPlan {
  additions: AssetFields[];
  changes: AssetChange[];
}

/** The returned function adds the rows of one batch to `report`, and returns what the accepted ones would write. */
function createBatchPlanner(
  report: ImportReport,
): (rows: MatchedRow[]) => BatchPlan {
  const findEarlierLine = createDuplicateFinder();
  return rows => {
    const batchPlan: BatchPlan = { additions: [], changes: [] };
    for (const row of rows) {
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
      }
    }
    return batchPlan;
  };
}

/** Adds and updates assets in one transaction, and holds one batch of rows in memory at a time. */
export async function importAssets(
  context: ServerContext,
  request: ImportRequest,
): Promise<ImportPreview> {
  const { db } = context;
  const { orgId } = request.actor;
  const file = await openAssetFile(request.csvText);
  const rowSchema = buildAssetRowSchema(file.header, request.date_order);
  const report = new ImportReport(file, request);
  const planBatch = createBatchPlanner(report);
  if (request.isDryRun) {
    for await (const rows of report.readBatches(rowSchema)) {
      planBatch(await matchRows(db, orgId, rows, ids => loadAssets(db, ids)));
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
      for await (const rows of report.readBatches(
        rowSchema,
        'Importing rows',
      )) {
        const { additions, changes } = planBatch(
          await matchRows(transaction, orgId, rows, ids =>
            lockAssets(transaction, ids),
          ),
        );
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
      write.afterCommit(() =>
        deviceIds.length > MAX_IMMEDIATE_DEVICE_COUNT
          ? context.requestJob(RECONCILIATION_JOB.name)
          : reconcileStaleDevices(context, deviceIds),
      );
      return report.getWriteOutcome('asset');
    },
  );
  return report.getPreview(counts);
}
