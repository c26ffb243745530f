import type { Member, MemberUpdate, NewMember } from '@tabard/contract';
import { sql, type Insertable } from 'kysely';
import {
  runAdminWrite,
  type Actor,
  type AdminWrite,
  type WriteOutcome,
} from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import { hashPassword } from '../auth/passwords';
import { revokeMemberSessions } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database, Tables } from '../db/database';
import { isConstraintViolation } from '../db/errors';
import { queueReconciliation } from '../deviceState/reconciliationQueue';
import { ApiError } from '../http/ApiError';
import { assertExpectedValues } from '../http/expectedValues';
import { assertActiveAdminExists, lockMembership } from './lastAdmin';
import { getMember, lockMember } from './readMembers';

function rethrowEmailConflict(error: unknown): never {
  const message = 'A member with this e-mail address already exists';
  throw isConstraintViolation(error, 'members_email_key')
    ? new ApiError('conflict', message, { email: message })
    : error;
}

/** Returns the new member's `user_id`. */
export async function insertMember(
  db: Database,
  columns: Insertable<Tables['members']>,
): Promise<string> {
  const member = await db
    .insertInto('members')
    .values(columns)
    .returning('user_id')
    .executeTakeFirstOrThrow()
    .catch(rethrowEmailConflict);
  return member.user_id;
}

export async function createMember(
  context: ServerContext,
  actor: Actor,
  { request_id: requestId, password, ...fields }: NewMember,
): Promise<Member> {
  const passwordHash = await hashPassword(password);
  const userId = await runAdminWrite(
    context,
    actor,
    { action: 'member.create', requestId },
    async ({ transaction, orgId, now }) => {
      const id = await insertMember(transaction, {
        ...fields,
        org_id: orgId,
        password_hash: passwordHash,
        created_at: now,
      });
      return {
        result: id,
        subject: { type: 'member', id, name: fields.display_name },
        changes: listChanges(null, fields),
      };
    },
  );
  return getMember(context.db, actor.orgId, userId);
}

async function applyMemberUpdate(
  write: AdminWrite,
  userId: string,
  { expected_values: expectedValues, password, ...fields }: MemberUpdate,
  passwordHash: string | undefined,
): Promise<WriteOutcome<null>> {
  const { transaction, orgId, now } = write;
  await lockMembership(transaction, orgId);
  const oldMember = await lockMember(transaction, orgId, userId);
  if (oldMember.is_erased) {
    throw new ApiError('conflict', 'An erased member cannot be changed');
  }
  assertExpectedValues(oldMember, fields, expectedValues);

  const newMember = { ...oldMember, ...fields };
  const { email, display_name, role, is_active } = newMember;
  await transaction
    .updateTable('members')
    .set({ email, display_name, role, is_active, password_hash: passwordHash })
    .where('user_id', '=', userId)
    .execute()
    .catch(rethrowEmailConflict);
  await assertActiveAdminExists(transaction, orgId);
  if (password !== undefined || !is_active) {
    await revokeMemberSessions(transaction, userId, now);
  }
  if (email !== oldMember.email || display_name !== oldMember.display_name) {
    await queueReconciliation(
      write,
      sql`SELECT id FROM devices WHERE user_id = ${userId}`,
    );
  }
  const changes = listChanges(oldMember, { ...newMember, password });
  return {
    result: null,
    subject: { type: 'member', id: userId, name: display_name },
    changes,
    isUnchanged: changes.length === 0,
  };
}

export async function updateMember(
  context: ServerContext,
  actor: Actor,
  userId: string,
  { request_id: requestId, ...update }: MemberUpdate,
): Promise<Member> {
  const passwordHash = update.password && (await hashPassword(update.password));
  await runAdminWrite(
    context,
    actor,
    { action: 'member.update', requestId },
    write => applyMemberUpdate(write, userId, update, passwordHash),
  );
  return getMember(context.db, actor.orgId, userId);
}
