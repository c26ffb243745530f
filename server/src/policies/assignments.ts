import type { AssignmentChange, AssignmentResult } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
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
    .orderBy(sql`name COLLATE natural_order`)
    .execute();
  if (policies.length < new Set(policyIds).size) {
    throw createNotFoundError('Policy');
  }
  return policies.map(policy => policy.name);
}

/** Returns the id of a device once for each assignment that `buildStatement` changed. */
async function applyToPolicies(
  write: AdminWrite,
  policyIds: string[],
  buildStatement: (policyId: string) => RawBuilder<{ device_id: string }>,
): Promise<string[]> {
  const deviceIdLists = [];
  for (const policyId of policyIds) {
    const { rows } = await buildStatement(policyId).execute(write.transaction);
    const deviceIds = rows.map(row => row.device_id);
    await queueReconciliation(write, deviceIds, policyId);
    deviceIdLists.push(deviceIds);
  }
  return deviceIdLists.flat();
}

async function saveAssignments(
  write: AdminWrite,
  deviceIds: string[],
  change: AssignmentChange,
): Promise<{ additions: string[]; removals: string[] }> {
  const removals = await applyToPolicies(
    write,
    change.remove_policy_ids,
    policyId => sql`
      DELETE FROM policy_assignments WHERE policy_id = ${policyId} AND ${matchAnyId('device_id', deviceIds)}
      RETURNING device_id
    `,
  );
  const additions = await applyToPolicies(
    write,
    change.add_policy_ids,
    policyId => sql`
      INSERT INTO policy_assignments (device_id, policy_id, assigned_at, assigned_by)
      SELECT unnest(${deviceIds}::uuid[]), ${policyId}, ${write.now}, ${write.userId}
      ON CONFLICT DO NOTHING
      RETURNING device_id
    `,
  );
  return { additions, removals };
}

export function changeAssignments(
  context: ServerContext,
  actor: Actor,
  change: AssignmentChange,
): Promise<AssignmentResult> {
  const { add_policy_ids: addedIds, remove_policy_ids: removedIds } = change;
  return runAdminWrite(
    context,
    actor,
    { action: 'policy.assign', requestId: change.request_id },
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
        change,
        now,
      );
      const { additions, removals } = await saveAssignments(
        write,
        deviceIds,
        change,
      );
      const changedIds = [...new Set([...removals, ...additions])];
      return {
        result: {
          device_count: deviceIds.length,
          changed_device_count: changedIds.length,
          added_count: additions.length,
          removed_count: removals.length,
        },
        subject: await getDevicesSubject(transaction, changedIds),
        changes: listChanges(
          { policies: removedNames },
          { policies: addedNames },
        ),
        relatedIds: [...addedIds, ...removedIds],
        isUnchanged: changedIds.length === 0,
      };
    },
  );
}
