import type { FieldChange } from '@tabard/contract';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';

/**
 * An inventory request collects every change that is reported while it is open. Most arrive with
 * the check-in that delivers it, so the check-in that acks it would by itself show none.
 */
export async function appendInventoryResult(
  transaction: DatabaseTransaction,
  deviceId: string,
  changes: readonly FieldChange[],
): Promise<void> {
  await transaction
    .updateTable('commands')
    .set({
      result: sql`jsonb_build_object('changes', (result -> 'changes') || ${JSON.stringify(changes)}::jsonb)`,
    })
    .where('device_id', '=', deviceId)
    .where('type', '=', 'inventory')
    .where('done_at', 'is', null)
    .execute();
}
