import type { Group, GroupInput, Page, PageQuery } from '@tabard/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import {
  runAdminWrite,
  type Actor,
  type AdminWrite,
} from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import type { ServerContext } from '../context';
import type { Database, Tables } from '../db/database';
import { isConstraintViolation } from '../db/errors';
import { selectJsonArray } from '../db/jsonSelections';
import { listPageByName } from '../db/listPage';
import { lockAssignments } from '../deviceState/locks';
import { ApiError, createNotFoundError } from '../http/ApiError';
import { getGroupName, setDeviceGroup } from './groupAssignments';

function selectGroups(
  db: Database,
  orgId: string,
): SelectQueryBuilder<Tables, 'groups', Group> {
  const deviceCount = sql<number>`(
    SELECT count(*) FROM group_assignments
    WHERE group_id = groups.id
      AND device_id NOT IN (SELECT id FROM devices WHERE org_id = ${orgId} AND status = 'retired')
  )`;
  const policies = selectJsonArray<Group['policies'][number]>(sql`
    SELECT id, name FROM policy_scopes JOIN policies ON policies.id = policy_id
    WHERE group_id = groups.id ORDER BY name COLLATE natural_order
  `);
  return db
    .selectFrom('groups')
    .select([
      'id',
      'name',
      deviceCount.as('device_count'),
      policies.as('policies'),
    ])
    .where('org_id', '=', orgId);
}

function getGroup(
  db: Database,
  orgId: string,
  groupId: string,
): Promise<Group> {
  return selectGroups(db, orgId)
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Group'));
}

export function listGroups(
  db: Database,
  orgId: string,
  pageQuery: PageQuery,
): Promise<Page<Group>> {
  return listPageByName(selectGroups(db, orgId), pageQuery);
}

function rethrowDuplicateName(error: unknown): never {
  const message = 'A group with this name already exists';
  throw isConstraintViolation(error, 'groups_name_key')
    ? new ApiError('conflict', message, { name: message })
    : error;
}

export async function createGroup(
  context: ServerContext,
  actor: Actor,
  { name, request_id: requestId }: GroupInput,
): Promise<Group> {
  const groupId = await runAdminWrite(
    context,
    actor,
    { action: 'group.create', requestId },
    async ({ transaction, orgId }) => {
      const { id } = await transaction
        .insertInto('groups')
        .values({ org_id: orgId, name })
        .returning('id')
        .executeTakeFirstOrThrow()
        .catch(rethrowDuplicateName);
      return {
        result: id,
        subject: { type: 'group', id, name },
        changes: listChanges(null, { name }),
      };
    },
  );
  return getGroup(context.db, actor.orgId, groupId);
}

export async function renameGroup(
  context: ServerContext,
  actor: Actor,
  groupId: string,
  { name, request_id: requestId }: GroupInput,
): Promise<Group> {
  await runAdminWrite(
    context,
    actor,
    { action: 'group.update', requestId },
    async ({ transaction, orgId }) => {
      await lockAssignments(transaction, orgId);
      const oldName = await getGroupName(transaction, orgId, groupId);
      await transaction
        .updateTable('groups')
        .set({ name })
        .where('id', '=', groupId)
        .execute()
        .catch(rethrowDuplicateName);
      return {
        result: null,
        subject: { type: 'group', id: groupId, name },
        changes: listChanges({ name: oldName }, { name }),
        isUnchanged: name === oldName,
      };
    },
  );
  return getGroup(context.db, actor.orgId, groupId);
}

/** Without its group, a device or an active code would silently lose the group's policies. */
async function assertGroupUnused(
  { transaction, now }: AdminWrite,
  group: Group,
): Promise<void> {
  if (group.device_count > 0) {
    throw new ApiError(
      'conflict',
      'Group in use. Move its devices to another group first.',
    );
  }
  const activeCode = await transaction
    .selectFrom('enrollment_codes')
    .select('code')
    .where('group_id', '=', group.id)
    .where(sql`get_code_state(enrollment_codes, ${now})`, '=', 'active')
    .executeTakeFirst();
  if (activeCode) {
    throw new ApiError(
      'conflict',
      `Group in use. Revoke the enrollment code ${activeCode.code} first.`,
    );
  }
}

export async function deleteGroup(
  context: ServerContext,
  actor: Actor,
  groupId: string,
  requestId: string | undefined,
): Promise<void> {
  await runAdminWrite(
    context,
    actor,
    { action: 'group.delete', requestId },
    async write => {
      const { transaction, orgId } = write;
      await lockAssignments(transaction, orgId);
      const group = await getGroup(transaction, orgId, groupId);
      await assertGroupUnused(write, group);
      const retiredDevices = await transaction
        .selectFrom('group_assignments')
        .select('device_id')
        .where('group_id', '=', groupId)
        .execute();
      await setDeviceGroup(
        write,
        retiredDevices.map(row => row.device_id),
        null,
      );
      await transaction
        .deleteFrom('policy_scopes')
        .where('group_id', '=', groupId)
        .execute();
      await transaction
        .deleteFrom('groups')
        .where('id', '=', groupId)
        .execute();
      const { name, policies } = group;
      return {
        result: null,
        subject: { type: 'group', id: groupId, name },
        changes: listChanges(
          { name, policies: policies.map(policy => policy.name) },
          null,
        ),
        relatedIds: policies.map(policy => policy.id),
      };
    },
  );
}
