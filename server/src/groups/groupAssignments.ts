import type { GroupAssignment, GroupAssignmentResult } from '@tabard/contract';
import { sql } from 'kysely';
import {
  runAdminWrite,
  type Actor,
  type AdminWrite,
} from '../audit/adminWrite';
import { getDevicesSubject, listChanges } from '../audit/describeWrite';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { listTargetDeviceIds } from '../deviceFilter/deviceTarget';
import { lockAssignments } from '../deviceState/locks';
import { queueReconciliation } from '../deviceState/reconciliationQueue';
import { createNotFoundError } from '../http/ApiError';

interface GroupChange {
  device_id: string;
  old_group_name: string | null;
}

/** Throws 404 for an unknown or foreign id. */
export async function getGroupName(
  db: Database,
  orgId: string,
  groupId: string,
): Promise<string> {
  const { name } = await db
    .selectFrom('groups')
    .select('name')
    .where('org_id', '=', orgId)
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Group'));
  return name;
}

/** Moves the devices that are not in `groupId` yet, records that in their history, and returns them. */
export async function setDeviceGroup(
  {
    transaction,
    userId,
    now,
  }: Pick<AdminWrite, 'transaction' | 'userId' | 'now'>,
  deviceIds: readonly string[],
  groupId: string | null,
): Promise<GroupChange[]> {
  const { rows: changes } = await sql<GroupChange>`
    INSERT INTO device_events (device_id, type, field, subject, old_value, new_value, actor_user_id, created_at)
    SELECT device_id, 'field_changed', 'group', group_id, groups.name,
      (SELECT name FROM groups WHERE id = ${groupId}), ${userId}, ${now}
    FROM unnest(${deviceIds}::uuid[]) AS target (device_id)
    LEFT JOIN group_assignments USING (device_id)
    LEFT JOIN groups ON groups.id = group_id
    WHERE group_id IS DISTINCT FROM ${groupId}
    RETURNING device_id, old_value AS old_group_name
  `.execute(transaction);
  const changedIds = changes.map(change => change.device_id);
  if (groupId === null) {
    await transaction
      .deleteFrom('group_assignments')
      .where(matchAnyId('device_id', changedIds))
      .execute();
  } else {
    await sql`
      INSERT INTO group_assignments (device_id, group_id, assigned_at, assigned_by)
      SELECT unnest(${changedIds}::uuid[]), ${groupId}, ${now}, ${userId}
      ON CONFLICT (device_id) DO UPDATE
      SET group_id = excluded.group_id, assigned_at = excluded.assigned_at, assigned_by = excluded.assigned_by
    `.execute(transaction);
  }
  return changes;
}

export function assignGroup(
  context: ServerContext,
  actor: Actor,
  { group_id: groupId, request_id: requestId, ...target }: GroupAssignment,
): Promise<GroupAssignmentResult> {
  return runAdminWrite(
    context,
    actor,
    { action: 'group.assign', requestId },
    async write => {
      const { transaction, orgId, now } = write;
      await lockAssignments(transaction, orgId);
      const groupName =
        groupId && (await getGroupName(transaction, orgId, groupId));
      const deviceIds = await listTargetDeviceIds(
        transaction,
        orgId,
        target,
        now,
      );
      const changes = await setDeviceGroup(write, deviceIds, groupId);
      const changedIds = changes.map(change => change.device_id);
      await queueReconciliation(write, changedIds);
      const oldGroupNames = new Set(
        changes.flatMap(change => change.old_group_name ?? []),
      );
      return {
        result: {
          device_count: deviceIds.length,
          changed_device_count: changes.length,
        },
        subject: await getDevicesSubject(transaction, changedIds),
        changes: listChanges(
          { group: [...oldGroupNames].sort() },
          { group: groupName },
        ),
        relatedIds: groupId ? [groupId] : [],
        isUnchanged: changes.length === 0,
      };
    },
  );
}
