import { reconcileActionItems } from '../actions/reconcileActionItems';
import { recomputeCompliance } from '../compliance/recomputeCompliance';
import type { DatabaseTransaction } from '../db/database';
import { incrementSyncVersion } from '../devices/incrementSyncVersion';

/** Updates the locked devices after a change to their policies or to what those deliver. */
export async function applyPolicies(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<void> {
  await reconcileActionItems(transaction, deviceIds, now);
  const incrementedIds = new Set(
    await recomputeCompliance(transaction, deviceIds, now),
  );
  await incrementSyncVersion(
    transaction,
    deviceIds.filter(id => !incrementedIds.has(id)),
  );
}
