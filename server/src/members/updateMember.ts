import type { Member, MemberUpdate } from '@tabard/contract';
import type { Updateable } from 'kysely';
import { hashPassword } from '../auth/passwords';
import { revokeMemberSessions } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { DatabaseTransaction, Tables } from '../db/database';
import { isConstraintViolation } from '../db/isConstraintViolation';
import { createEmailConflictError } from './insertMember';
import { assertActiveAdminExists, lockMembership } from './lastAdmin';
import { getMember } from './selectMembers';

async function updateMemberRow(
  transaction: DatabaseTransaction,
  userId: string,
  columns: Updateable<Tables['members']>,
): Promise<void> {
  try {
    await transaction
      .updateTable('members')
      .set(columns)
      .where('user_id', '=', userId)
      .execute();
  } catch (error) {
    throw isConstraintViolation(error, 'members_email_key')
      ? createEmailConflictError()
      : error;
  }
}

export async function updateMember(
  { db, clock }: ServerContext,
  orgId: string,
  userId: string,
  update: MemberUpdate,
): Promise<Member> {
  const member = await getMember(db, orgId, userId);
  if (Object.keys(update).length === 0) {
    return member;
  }
  const { password, ...fields } = update;
  const passwordHash =
    password === undefined ? undefined : await hashPassword(password);
  return db.transaction().execute(async transaction => {
    await lockMembership(transaction, orgId);
    await updateMemberRow(transaction, userId, {
      ...fields,
      password_hash: passwordHash,
    });
    await assertActiveAdminExists(transaction, orgId);
    if (password !== undefined || fields.is_active === false) {
      await revokeMemberSessions(transaction, userId, clock.now());
    }
    return getMember(transaction, orgId, userId);
  });
}
