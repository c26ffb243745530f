import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { recordDeviceEvent } from '../devices/recordDeviceEvents';
import { createNotFoundError } from '../http/ApiError';

/**
 * Blocks edits and deletion of `policyIds` until the transaction ends, so that an edit sees every
 * assignment. Call it before locking devices. Throws 404 for an unknown or foreign id.
 */
export async function lockPolicies(
  transaction: DatabaseTransaction,
  orgId: string,
  policyIds: readonly string[],
): Promise<void> {
  const policies = await transaction
    .selectFrom('policies')
    .select('id')
    .where('org_id', '=', orgId)
    .where(matchAnyId('id', policyIds))
    .orderBy('id')
    .forShare()
    .execute();
  if (policies.length < new Set(policyIds).size) {
    throw createNotFoundError('Policy');
  }
}

interface ChangedAssignments {
  type: 'policy_assigned' | 'policy_unassigned';
  policyId: string;
  rows: { device_id: string }[];
}

async function recordAssignmentEvents(
  transaction: DatabaseTransaction,
  { type, policyId, rows }: ChangedAssignments,
  actorUserId: string | null,
  now: Date,
): Promise<void> {
  const { name } = await transaction
    .selectFrom('policies')
    .select('name')
    .where('id', '=', policyId)
    .executeTakeFirstOrThrow();
  await recordDeviceEvent(
    transaction,
    rows.map(row => row.device_id),
    { type, subject: name },
    actorUserId,
    now,
  );
}

/** Returns the number of new assignments. The caller reconciles action items and recomputes compliance. */
export async function assignPolicies(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  policyIds: readonly string[],
  actorUserId: string | null,
  now: Date,
): Promise<number> {
  let addedCount = 0;
  for (const policyId of policyIds) {
    const { rows } = await sql<{ device_id: string }>`
      INSERT INTO policy_assignments (device_id, policy_id, assigned_at)
      SELECT unnest(${deviceIds}::uuid[]), ${policyId}, ${now}
      ON CONFLICT DO NOTHING
      RETURNING device_id
    `.execute(transaction);
    await recordAssignmentEvents(
      transaction,
      { type: 'policy_assigned', policyId, rows },
      actorUserId,
      now,
    );
    addedCount += rows.length;
  }
  return addedCount;
}

/** Returns the number of removed assignments. The caller reconciles action items and recomputes compliance. */
export async function unassignPolicies(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  policyIds: readonly string[],
  actorUserId: string,
  now: Date,
): Promise<number> {
  let removedCount = 0;
  for (const policyId of policyIds) {
    const rows = await transaction
      .deleteFrom('policy_assignments')
      .where(matchAnyId('device_id', deviceIds))
      .where('policy_id', '=', policyId)
      .returning('device_id')
      .execute();
    await recordAssignmentEvents(
      transaction,
      { type: 'policy_unassigned', policyId, rows },
      actorUserId,
      now,
    );
    removedCount += rows.length;
  }
  return removedCount;
}
