import { isDeepStrictEqual } from 'node:util';
import type { ImportPreview } from '@tabard/contract';
import { sql } from 'kysely';
import { runAdminWrite, type AdminWrite } from '../../audit/adminWrite';
import { revokeMemberSessions } from '../../auth/sessions';
import type { ServerContext } from '../../context';
import { insertRows, updateRows } from '../../db/bulkWrites';
import { isConstraintViolation } from '../../db/errors';
import { matchAnyId } from '../../db/expressions';
import { queueReconciliation } from '../../deviceState/reconciliationQueue';
import { ApiError } from '../../http/ApiError';
import {
  assertActiveAdminExists,
  lockMembership,
} from '../../members/lastAdmin';
import { ImportReport } from '../ImportReport';
import type { ImportRequest } from '../ImportRequest';
import { splitIntoBatches } from '../batches';
import { listAccessChanges } from './accessChanges';
import { openMemberFile } from './memberRows';
import { generatePasswords, type MemberWithPassword } from './passwords';
import {
  planMembers,
  STORED_MEMBER_COLUMNS,
  type MemberChange,
} from './planMembers';

function createConcurrentChangeError(): ApiError {
  return new ApiError(
    'target_changed',
    'Nothing was imported, because one of the members was added or changed meanwhile. Run the import again',
  );
}

async function insertMembers(
  { transaction, orgId, now }: AdminWrite,
  members: readonly MemberWithPassword[],
): Promise<void> {
  const rows = members.map(({ password, ...columns }) => ({
    ...columns,
    org_id: orgId,
    created_at: now,
  }));
  await insertRows(transaction, 'members', rows).catch((error: unknown) => {
    throw isConstraintViolation(error, 'members_email_key')
      ? createConcurrentChangeError()
      : error;
  });
}

/** A device's search text holds its user's name. */
async function queueRenamedMembersDevices(
  write: AdminWrite,
  changes: readonly MemberChange[],
): Promise<void> {
  const userIds = changes
    .filter(
      ({ oldMember, newMember }) =>
        oldMember.display_name !== newMember.display_name,
    )
    .map(change => change.oldMember.user_id);
  await queueReconciliation(
    write,
    sql`SELECT id FROM devices WHERE ${matchAnyId('user_id', userIds)}`,
  );
}

async function updateMembers(
  { transaction, now }: AdminWrite,
  changes: readonly MemberChange[],
): Promise<void> {
  const userIds = changes.map(change => change.oldMember.user_id);
  const storedMembers = await transaction
    .selectFrom('members')
    .select(STORED_MEMBER_COLUMNS)
    .where(matchAnyId('user_id', userIds))
    .forNoKeyUpdate()
    .execute();
  const membersById = new Map(
    storedMembers.map(member => [member.user_id, member]),
  );
  // Generating passwords takes long enough for another admin to edit a member after the plan.
  if (
    changes.some(
      ({ oldMember }) =>
        !isDeepStrictEqual(oldMember, membersById.get(oldMember.user_id)),
    )
  ) {
    throw createConcurrentChangeError();
  }
  await updateRows(
    transaction,
    'members',
    ['user_id'],
    changes.map(change => change.newMember),
  );
  for (const { oldMember, newMember } of changes) {
    if (oldMember.is_active && !newMember.is_active) {
      await revokeMemberSessions(transaction, newMember.user_id, now);
    }
  }
}

/** Adds new members, and updates the name, role and active state of existing ones. */
export async function importMembers(
  context: ServerContext,
  request: ImportRequest,
): Promise<ImportPreview> {
  const { actor } = request;
  const report = new ImportReport(
    await openMemberFile(request.csvText),
    request,
  );
  const { additions, changes } = await planMembers(
    context.db,
    actor.orgId,
    report,
  );
  if (request.isDryRun) {
    return report.getPreview();
  }

  const newMembers = report.findRefusal()
    ? []
    : await generatePasswords(additions, request.reportProgress);
  const counts = await runAdminWrite(
    context,
    actor,
    { action: 'member.import', requestId: request.request_id },
    async write => {
      report.assertConfirmed();
      await lockMembership(write.transaction, actor.orgId);
      for (const members of splitIntoBatches(newMembers)) {
        await insertMembers(write, members);
      }
      for (const batch of splitIntoBatches(changes)) {
        await updateMembers(write, batch);
      }
      await queueRenamedMembersDevices(write, changes);
      await assertActiveAdminExists(write.transaction, actor.orgId);
      if (newMembers.length > 0) {
        await request.savePasswords(
          newMembers.map(({ email, display_name, password }) => ({
            email,
            display_name,
            password,
          })),
          write,
        );
      }
      const outcome = report.getWriteOutcome('member');
      return {
        ...outcome,
        changes: [
          ...(outcome.changes ?? []),
          ...listAccessChanges({ additions, changes }),
        ],
        relatedIds: [
          ...additions.map(member => member.user_id),
          ...changes.map(change => change.oldMember.user_id),
        ],
      };
    },
  );
  return report.getPreview(counts);
}
