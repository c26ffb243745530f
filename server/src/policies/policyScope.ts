import type { Policy, PolicyScope } from '@tabard/contract';
import { sql } from 'kysely';
import {
  runAdminWrite,
  type Actor,
  type AdminWrite,
} from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import type { ServerContext } from '../context';
import { matchAnyId } from '../db/expressions';
import { lockAssignments } from '../deviceState/locks';
import { queueReconciliation } from '../deviceState/reconciliationQueue';
import { createNotFoundError } from '../http/ApiError';
import { getPolicy, SCOPE_SELECTIONS } from './readPolicies';

type StoredScope = Pick<Policy, 'name' | 'includes_all_devices' | 'groups'>;

function getScope(
  { transaction, orgId }: AdminWrite,
  policyId: string,
): Promise<StoredScope> {
  return transaction
    .selectFrom('policies')
    .select(['name', ...SCOPE_SELECTIONS])
    .where('org_id', '=', orgId)
    .where('id', '=', policyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Policy'));
}

/** A row that stays keeps its `assigned_at`. Skips an unknown or foreign group. */
async function saveScope(
  { transaction, orgId, userId, now }: AdminWrite,
  policyId: string,
  { includes_all_devices, group_ids }: PolicyScope,
): Promise<void> {
  await sql`
    DELETE FROM policy_scopes WHERE policy_id = ${policyId} AND NOT CASE
      WHEN group_id IS NULL THEN ${includes_all_devices} ELSE ${matchAnyId('group_id', group_ids)}
    END
  `.execute(transaction);
  await sql`
    INSERT INTO policy_scopes (policy_id, org_id, group_id, assigned_at, assigned_by)
    SELECT ${policyId}, ${orgId}, id, ${now}, ${userId} FROM (
      SELECT id FROM groups WHERE org_id = ${orgId} AND ${matchAnyId('id', group_ids)}
      UNION ALL
      SELECT NULL WHERE ${includes_all_devices}
    ) AS scopes
    ON CONFLICT DO NOTHING
  `.execute(transaction);
}

/** The groups that only one of the scopes has. */
function listChangedGroupIds(
  oldScope: StoredScope,
  newScope: StoredScope,
): string[] {
  const oldIds = oldScope.groups.map(group => group.id);
  const newIds = newScope.groups.map(group => group.id);
  return [
    ...oldIds.filter(id => !newIds.includes(id)),
    ...newIds.filter(id => !oldIds.includes(id)),
  ];
}

function getAuditFields({ includes_all_devices, groups }: StoredScope): object {
  return { includes_all_devices, groups: groups.map(group => group.name) };
}

/** An assignment, not an edit: the policy's version stays. */
export async function setPolicyScope(
  context: ServerContext,
  actor: Actor,
  policyId: string,
  scope: PolicyScope,
): Promise<Policy> {
  await runAdminWrite(
    context,
    actor,
    { action: 'policy.set_scope', requestId: scope.request_id },
    async write => {
      await lockAssignments(write.transaction, write.orgId);
      const oldScope = await getScope(write, policyId);
      await saveScope(write, policyId, scope);
      const newScope = await getScope(write, policyId);
      if (newScope.groups.length < new Set(scope.group_ids).size) {
        throw createNotFoundError('Group');
      }
      const changedGroupIds = listChangedGroupIds(oldScope, newScope);
      const deviceCondition =
        oldScope.includes_all_devices === newScope.includes_all_devices
          ? sql`id IN (SELECT device_id FROM group_assignments WHERE ${matchAnyId('group_id', changedGroupIds)})`
          : sql`true`;
      await queueReconciliation(
        write,
        sql`SELECT id FROM devices WHERE org_id = ${write.orgId} AND status <> 'retired' AND ${deviceCondition}`,
        policyId,
      );
      const changes = listChanges(
        getAuditFields(oldScope),
        getAuditFields(newScope),
      );
      return {
        result: null,
        subject: { type: 'policy', id: policyId, name: newScope.name },
        changes,
        relatedIds: changedGroupIds,
        isUnchanged: changes.length === 0,
      };
    },
  );
  return getPolicy(context, actor.orgId, policyId);
}
