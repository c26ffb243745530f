import type { AssignmentChange, AssignmentResult } from '@tabard/contract';
import { sql } from 'kysely';
import {
  runAdminWrite,
  type Actor,
  type AdminWrite,
} from '../audit/adminWrite';
import { getDevicesSubject, listChanges } from '../audit/describeWrite';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { listTargetDeviceIds } from '../deviceFilter/deviceTarget';
import { lockAssignments } from '../deviceState/locks';
import { queueReconciliation } from '../deviceState/reconciliationQueue';
import { createNotFoundError } from '../http/ApiError';

/** Throws 404 for an unknown or foreign id. */
export async function listPolicyNames(
  transaction: DatabaseTransaction,
  orgId: string,
  policyIds: readonly string[],
): Promise<string[]> {
  const policies = await transaction
    .selectFrom('policies')
    .select('name')
    .where('org_id', '=', orgId)
    .where(matchAnyId('id', policyIds))
    .orderBy('name')
    .execute();
  if (policies.length < new Set(policyIds).size) {
    throw createNotFoundError('Policy');
  }
  return policies.map(policy => policy.name);
}

/** Returns the number of new assignments. */
async function assignPolicies(
  write: AdminWrite,
  deviceIds: string[],
  policyIds: string[],
): Promise<number> {
  let addedCount = 0;
  for (const policyId of policyIds) {
    const insertion = sql`
      INSERT INTO policy_assignments (device_id, policy_id, assigned_at, assigned_by)
      SELECT unnest(${deviceIds}::uuid[]), ${policyId}, ${write.now}, ${write.userId}
      ON CONFLICT DO NOTHING
      RETURNING device_id
    `;
    addedCount += await queueReconciliation(write, insertion, policyId);
  }
  return addedCount;
}

/** Returns the number of removed assignments. */
async function unassignPolicies(
  write: AdminWrite,
  deviceIds: string[],
  policyIds: string[],
): Promise<number> {
  let removedCount = 0;
  for (const policyId of policyIds) {
    const deletion = sql`
      DELETE FROM policy_assignments WHERE policy_id = ${policyId} AND ${matchAnyId('device_id', deviceIds)}
      RETURNING device_id
    `;
    removedCount += await queueReconciliation(write, deletion, policyId);
  }
  return removedCount;
}

export function changeAssignments(
  context: ServerContext,
  actor: Actor,
  {
    add_policy_ids: addedIds,
    remove_policy_ids: removedIds,
    ...target
  }: AssignmentChange,
): Promise<AssignmentResult> {
  return runAdminWrite(
    context,
    actor,
    { action: 'policy.assign' },
    async write => {
      const { transaction, orgId, now } = write;
      await lockAssignments(transaction, orgId);
      const addedNames = await listPolicyNames(transaction, orgId, addedIds);
      const removedNames = await listPolicyNames(
        transaction,
        orgId,
        removedIds,
      );
      const deviceIds = await listTargetDeviceIds(
        transaction,
        orgId,
        target,
        now,
      );
      return {
        result: {
          device_count: deviceIds.length,
          removed_count: await unassignPolicies(write, deviceIds, removedIds),
          added_count: await assignPolicies(write, deviceIds, addedIds),
        },
        subject: await getDevicesSubject(transaction, deviceIds),
        changes: listChanges(
          { policies: removedNames },
          { policies: addedNames },
        ),
        relatedIds: [...addedIds, ...removedIds],
      };
    },
  );
}
