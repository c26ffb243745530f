import type { Compliance } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { NEXT_SYNC_VERSION } from '../devices/incrementSyncVersion';
import { updateRolloutStates } from '../policies/updateRolloutStates';
import { selectExpectedReasons } from './expectedReasons';

/** An aggregate over the `code` column of one device's open reasons. */
export const COMPLIANCE_OF_REASONS = sql<Compliance>`CASE
  WHEN bool_or(code <> 'action_pending') THEN 'noncompliant'
  WHEN bool_or(code = 'action_pending') THEN 'pending'
  ELSE 'compliant'
END`;

/**
 * Join these rows with FULL JOIN, which is never planned as a nested loop. A bulk transaction
 * outgrows the table's statistics, and a nested loop would then be quadratic.
 */
function selectOpenReasonRows(
  deviceIds: readonly string[],
): RawBuilder<unknown> {
  return sql`
    SELECT id, device_id, code, action_item_id, message
    FROM compliance_reasons
    WHERE ${matchAnyId('device_id', deviceIds)} AND resolved_at IS NULL
  `;
}

/** Opens the reasons that began and resolves those that ended. Returns the ids of their devices. */
async function reconcileReasons(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<string[]> {
  const { rows } = await sql<{ device_id: string }>`
    WITH expected_reasons AS (${selectExpectedReasons(deviceIds, now)}),
    open_reasons AS (${selectOpenReasonRows(deviceIds)}),
    differences AS (
      SELECT
        open_reasons.id AS obsolete_reason_id,
        coalesce(expected_reasons.device_id, open_reasons.device_id) AS device_id,
        expected_reasons.code, expected_reasons.action_item_id, expected_reasons.message, remediation, started_at
      FROM expected_reasons
      FULL JOIN open_reasons
        ON open_reasons.device_id = expected_reasons.device_id
        AND open_reasons.message = expected_reasons.message
        AND open_reasons.action_item_id IS NOT DISTINCT FROM expected_reasons.action_item_id
      WHERE expected_reasons.device_id IS NULL OR open_reasons.id IS NULL
      ORDER BY device_id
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
    )
    SELECT DISTINCT device_id FROM differences
  `.execute(transaction);
  return rows.map(row => row.device_id);
}

async function updateDeviceCompliance(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
): Promise<void> {
  await sql`
    WITH results AS MATERIALIZED (
      SELECT device_id, ${COMPLIANCE_OF_REASONS} AS compliance
      FROM unnest(${deviceIds}::uuid[]) AS device_id
      FULL JOIN (${selectOpenReasonRows(deviceIds)}) AS open_reasons USING (device_id)
      GROUP BY device_id
    )
    UPDATE devices SET compliance = results.compliance, sync_version = ${NEXT_SYNC_VERSION}
    FROM results
    WHERE devices.id = results.device_id
  `.execute(transaction);
}

/**
 * Updates the reasons, compliance and rollout states of the locked devices. Increments
 * `sync_version` of each device whose reasons changed, and returns the ids of those devices.
 */
export async function recomputeCompliance(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<string[]> {
  const changedDeviceIds = await reconcileReasons(transaction, deviceIds, now);
  if (changedDeviceIds.length > 0) {
    await updateDeviceCompliance(transaction, changedDeviceIds);
  }
  await updateRolloutStates(transaction, deviceIds, now);
  return changedDeviceIds;
}
