import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';

/** The step is random, so that a database restored from a backup does not reissue a version that a tablet holds. */
export const NEXT_SYNC_VERSION = sql<number>`sync_version + 1 + (random() * 1e9)::bigint`;

/** Makes each device's next check-in return its full view. The caller has locked the rows. */
export async function incrementSyncVersion(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
): Promise<void> {
  await transaction
    .updateTable('devices')
    .set({ sync_version: NEXT_SYNC_VERSION })
    .where(matchAnyId('id', deviceIds))
    .execute();
}
