import type { Account, PasswordChange } from '@tabard/contract';
import type { ServerContext } from '../context';
import { createInvalidInputError } from '../http/ApiError';
import { hashPassword, verifyPassword } from './passwords';
import type { Session } from './Session';
import { revokeMemberSessions } from './sessions';

export async function getAccount(
  { agentDb }: ServerContext,
  session: Session,
): Promise<Account> {
  const { name, time_zone, ...member } = await agentDb
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.org_id')
    .select([
      'user_id',
      'org_id',
      'email',
      'display_name',
      'role',
      'name',
      'time_zone',
    ])
    .where('user_id', '=', session.userId)
    .executeTakeFirstOrThrow();
  return {
    ...member,
    enrollment_id: session.enrollmentId,
    organisation: { id: member.org_id, name, time_zone },
  };
}

/** Returns the stored hash that `current_password` matches, or null when `new_password` is already set. */
async function findHashToReplace(
  { agentDb, failureLimiter }: ServerContext,
  userId: string,
  change: PasswordChange,
): Promise<string | null> {
  const { password_hash: passwordHash } = await agentDb
    .selectFrom('members')
    .select('password_hash')
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  const limits = [
    { key: `password-change:${userId}:${passwordHash}`, maxFailures: 10 },
  ];
  await failureLimiter.assertBelowLimits(limits);
  const isCurrent = await verifyPassword(passwordHash, change.current_password);
  const isAccepted =
    isCurrent || (await verifyPassword(passwordHash, change.new_password));
  if (!isAccepted) {
    await failureLimiter.recordFailure(limits);
  }
  // Concurrent attempts all pass the first check.
  await failureLimiter.assertBelowLimits(limits);
  if (!isAccepted) {
    throw createInvalidInputError({
      current_password: 'This is not your current password',
    });
  }
  return isCurrent ? passwordHash : null;
}

/** Returns false when the stored hash is no longer `oldHash`. */
function replacePasswordHash(
  { db, clock }: ServerContext,
  { id: sessionId, userId }: Session,
  oldHash: string,
  newHash: string,
): Promise<boolean> {
  return db.transaction().execute(async transaction => {
    const member = await transaction
      .updateTable('members')
      .set({ password_hash: newHash })
      .where('user_id', '=', userId)
      .where('password_hash', '=', oldHash)
      .returning('user_id')
      .executeTakeFirst();
    if (member) {
      await revokeMemberSessions(transaction, userId, clock.now(), sessionId);
    }
    return member !== undefined;
  });
}

/**
 * Ends the member's other sessions, because the old password may have been known to someone else.
 * Repeating a change succeeds and does nothing.
 */
export async function changePassword(
  context: ServerContext,
  session: Session,
  change: PasswordChange,
): Promise<void> {
  const oldHash = await findHashToReplace(context, session.userId, change);
  if (oldHash === null) {
    return;
  }
  const newHash = await hashPassword(change.new_password);
  if (!(await replacePasswordHash(context, session, oldHash, newHash))) {
    // A reset or a repeat of this request committed meanwhile, so `change` is verified again.
    await changePassword(context, session, change);
  }
}
