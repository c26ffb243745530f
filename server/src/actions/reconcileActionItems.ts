import { sql } from 'kysely';
import { isUnexpired } from '../certificates/validity';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';

/**
 * Gives each device one current item for each payload that its policies deliver, and cancels its
 * other items. The caller has locked `deviceIds` and recomputes their compliance afterwards.
 */
export async function reconcileActionItems(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<void> {
  // A FULL JOIN is never planned as a nested loop, so stale statistics cannot make this quadratic.
  // ORDER BY makes the writes follow the index on device_id.
  await sql`
    WITH expected_items AS (
      SELECT DISTINCT policy_assignments.device_id, policy_payloads.payload_id, policy_payloads.expires_at
      FROM policy_assignments
      JOIN devices ON devices.id = policy_assignments.device_id
      JOIN policy_payloads USING (policy_id, platform)
      WHERE ${matchAnyId('policy_assignments.device_id', deviceIds)}
        AND devices.status <> 'retired'
        AND ${isUnexpired('policy_payloads', now)}
    ),
    current_items AS (
      SELECT id, device_id, payload_id
      FROM action_items
      WHERE ${matchAnyId('device_id', deviceIds)} AND state <> 'cancelled'
    ),
    differences AS (
      SELECT current_items.id AS obsolete_item_id, device_id, payload_id, expires_at
      FROM expected_items
      FULL JOIN current_items USING (device_id, payload_id)
      WHERE expected_items.device_id IS NULL OR current_items.id IS NULL
      ORDER BY device_id
    ),
    cancelled_items AS (
      UPDATE action_items SET state = 'cancelled', updated_at = ${now}
      FROM differences
      WHERE action_items.id = differences.obsolete_item_id
    )
    INSERT INTO action_items (device_id, payload_id, payload_expires_at, updated_at)
    SELECT device_id, payload_id, expires_at, ${now}
    FROM differences
    WHERE obsolete_item_id IS NULL
  `.execute(transaction);
}
