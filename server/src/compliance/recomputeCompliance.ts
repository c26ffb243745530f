import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { updateRolloutStates } from '../policies/updateRolloutStates';
import { selectExpectedReasons } from './expectedReasons';

/** Opens the reasons that began and resolves those that ended. Returns the ids of their devices. */
async function reconcileReasons(
  tx: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<string[]> {
  // A FULL JOIN is never planned as a nested loop, so stale statistics cannot make this quadratic.
  const { rows } = await sql<{ device_id: string }>`
    WITH expected_reasons AS (${selectExpectedReasons(deviceIds, now)}),
    open_reasons AS (
      SELECT id, device_id, action_item_id, message
      FROM compliance_reasons
      WHERE ${matchAnyId('device_id', deviceIds)} AND resolved_at IS NULL
    ),
    differences AS (
      SELECT
        open_reasons.id AS obsolete_reason_id,
        coalesce(expected_reasons.device_id, open_reasons.device_id) AS device_id,
        code, expected_reasons.action_item_id, expected_reasons.message, remediation, started_at
      FROM expected_reasons
      FULL JOIN open_reasons
        ON open_reasons.device_id = expected_reasons.device_id
        AND open_reasons.message = expected_reasons.message
        AND open_reasons.action_item_id IS NOT DISTINCT FROM expected_reasons.action_item_id
      WHERE expected_reasons.device_id IS NULL OR open_reasons.id IS NULL
    ),
    resolved_reasons AS (
      UPDATE compliance_reasons SET resolved_at = ${now}
      FROM differences
      WHERE compliance_reasons.device_id = differences.device_id
        AND compliance_reasons.id = differences.obsolete_reason_id
    ),
    inserted_reasons AS (
      INSERT INTO compliance_reasons (device_id, code, action_item_id, message, remediation, started_at)
      SELECT device_id, code, action_item_id, message, remediation, started_at
      FROM differences
      WHERE obsolete_reason_id IS NULL
      ORDER BY device_id
    )
    SELECT DISTINCT device_id FROM differences
  `.execute(tx);
  return rows.map(row => row.device_id);
}

async function updateDeviceCompliance(
  tx: DatabaseTransaction,
  deviceIds: readonly string[],
): Promise<void> {
  await sql`
    UPDATE devices SET
      sync_version = sync_version + 1,
      compliance = (
        SELECT CASE
          WHEN bool_or(code <> 'action_pending') THEN 'noncompliant'
          WHEN count(*) > 0 THEN 'pending'
          ELSE 'compliant'
        END
        FROM compliance_reasons
        WHERE device_id = devices.id AND resolved_at IS NULL
      )
    WHERE ${matchAnyId('id', deviceIds)}
  `.execute(tx);
}

/**
 * Updates the reasons, compliance and rollout states of the locked devices. Increments
 * `sync_version` of each device whose reasons changed.
 */
export async function recomputeCompliance(
  tx: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<void> {
  const changedDeviceIds = await reconcileReasons(tx, deviceIds, now);
  if (changedDeviceIds.length > 0) {
    await updateDeviceCompliance(tx, changedDeviceIds);
  }
  await updateRolloutStates(tx, deviceIds, now);
}
