import { cancelActionItems } from '../actions/cancelActionItems';
import { cancelOpenCommands } from '../commands/finishCommands';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { incrementSyncVersion } from '../devices/incrementSyncVersion';

/** Ends each device's open enrollment, with the commands and action items that were meant for it. */
export async function closeEnrollments(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('enrollments')
    .set({ ended_at: now })
    .where(matchAnyId('device_id', deviceIds))
    .where('ended_at', 'is', null)
    .execute();
  await cancelOpenCommands(transaction, deviceIds, now);
  await cancelActionItems(transaction, deviceIds, now);
  await incrementSyncVersion(transaction, deviceIds);
}
