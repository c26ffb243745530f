import { sql } from 'kysely';
import { isUnexpired } from '../certificates/validity';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';

/** Stores, on each assignment, the worst state among the items that its policy delivers. */
export async function updateRolloutStates(
  tx: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<void> {
  await sql`
    WITH expected_states AS MATERIALIZED (
      SELECT device_id, policy_id, rollout_state AS stored_state, (
        SELECT CASE
          WHEN devices.status = 'retired' THEN NULL
          WHEN bool_or(action_items.state = 'failed') THEN 'failed'
          WHEN bool_or(action_items.state <> 'installed') OR devices.platform IS NULL THEN 'pending'
          ELSE 'installed'
        END
        FROM action_items
        JOIN policy_payloads USING (payload_id)
        WHERE action_items.device_id = devices.id
          AND action_items.state <> 'cancelled'
          AND policy_payloads.policy_id = policy_assignments.policy_id
          AND ${isUnexpired('policy_payloads', now)}
      ) AS expected_state
      FROM policy_assignments
      JOIN devices ON devices.id = policy_assignments.device_id
      WHERE ${matchAnyId('policy_assignments.device_id', deviceIds)}
    )
    UPDATE policy_assignments SET rollout_state = expected_state
    FROM expected_states
    WHERE policy_assignments.device_id = expected_states.device_id
      AND policy_assignments.policy_id = expected_states.policy_id
      AND expected_state IS DISTINCT FROM stored_state
  `.execute(tx);
}
