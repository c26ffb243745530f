import { sql } from 'kysely';
import { isUnexpired } from '../certificates/validity';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';

/** Stores, on each assignment, the worst state among the items that its policy delivers. */
export async function updateRolloutStates(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<void> {
  // The FULL JOIN rules out a nested loop, as in reconcileActionItems.
  await sql`
    WITH assignments AS MATERIALIZED (
      SELECT device_id, policy_id, rollout_state, devices.status, devices.platform
      FROM policy_assignments
      JOIN devices ON devices.id = policy_assignments.device_id
      WHERE ${matchAnyId('device_id', deviceIds)}
    ),
    delivered_payloads AS MATERIALIZED (
      SELECT policy_id, ARRAY(
        SELECT payload_id FROM policy_payloads
        WHERE policy_id = assignments.policy_id AND ${isUnexpired('policy_payloads', now)}
      ) AS payload_ids
      FROM assignments
      GROUP BY policy_id
    ),
    open_items AS (
      SELECT
        device_id,
        array_agg(payload_id) AS open_payload_ids,
        array_agg(payload_id) FILTER (WHERE state = 'failed') AS failed_payload_ids
      FROM action_items
      WHERE ${matchAnyId('device_id', deviceIds)} AND state NOT IN ('installed', 'cancelled')
      GROUP BY device_id
    ),
    expected_states AS MATERIALIZED (
      SELECT device_id, policy_id, rollout_state AS stored_state, CASE
        WHEN status = 'retired' THEN NULL
        WHEN payload_ids && failed_payload_ids THEN 'failed'
        WHEN payload_ids && open_payload_ids OR platform IS NULL THEN 'pending'
        ELSE 'installed'
      END AS expected_state
      FROM assignments
      JOIN delivered_payloads USING (policy_id)
      FULL JOIN open_items USING (device_id)
    )
    UPDATE policy_assignments SET rollout_state = expected_state
    FROM expected_states
    WHERE policy_assignments.device_id = expected_states.device_id
      AND policy_assignments.policy_id = expected_states.policy_id
      AND expected_state IS DISTINCT FROM stored_state
  `.execute(transaction);
}
