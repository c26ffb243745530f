import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';

/** Makes each device's next check-in return its full view. The caller has locked the rows. */
export async function incrementSyncVersion(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
): Promise<void> {
  await transaction
    .updateTable('devices')
    .set(eb => ({ sync_version: eb('sync_version', '+', 1) }))
    .where(matchAnyId('id', deviceIds))
    .execute();
}
