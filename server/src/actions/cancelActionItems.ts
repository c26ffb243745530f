import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';

/** Cancels the devices' current items: all of them, or only those for `payloadIds`. */
export async function cancelActionItems(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
  payloadIds?: readonly string[],
): Promise<void> {
  let update = transaction
    .updateTable('action_items')
    .set({ state: 'cancelled', updated_at: now })
    .where(matchAnyId('device_id', deviceIds))
    .where('state', '<>', 'cancelled');
  if (payloadIds) {
    update = update.where(matchAnyId('payload_id', payloadIds));
  }
  await update.execute();
}
