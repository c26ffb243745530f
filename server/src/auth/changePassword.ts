import type { PasswordChange } from '@tabard/contract';
import type { ServerContext } from '../context';
import { createInvalidInputError, type ApiError } from '../http/ApiError';
import { hashPassword, verifyPassword } from './passwords';
import type { Session } from './Session';
import { revokeMemberSessions } from './sessions';

function createWrongPasswordError(): ApiError {
  return createInvalidInputError({
    current_password: 'This is not your current password',
  });
}

/** Returns the stored hash that `password` matches. */
async function verifyCurrentPassword(
  { db, failureLimiter }: ServerContext,
  userId: string,
  password: string,
): Promise<string> {
  const limits = [{ key: `password-change:${userId}`, maxFailures: 10 }];
  await failureLimiter.assertBelowLimits(limits);
  const { password_hash: passwordHash } = await db
    .selectFrom('members')
    .select('password_hash')
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  const isCorrect = await verifyPassword(passwordHash, password);
  if (!isCorrect) {
    await failureLimiter.recordFailure(limits);
  }
  // Concurrent guesses all pass the first check.
  await failureLimiter.assertBelowLimits(limits);
  if (!isCorrect) {
    throw createWrongPasswordError();
  }
  return passwordHash;
}

/** Ends the member's other sessions, because the old password may have been known to someone else. */
export async function changePassword(
  context: ServerContext,
  { id: sessionId, userId }: Session,
  change: PasswordChange,
): Promise<void> {
  const { db, clock } = context;
  const oldHash = await verifyCurrentPassword(
    context,
    userId,
    change.current_password,
  );
  const newHash = await hashPassword(change.new_password);
  await db.transaction().execute(async transaction => {
    // Matching `oldHash` keeps this from overwriting a reset that committed meanwhile.
    await transaction
      .updateTable('members')
      .set({ password_hash: newHash })
      .where('user_id', '=', userId)
      .where('password_hash', '=', oldHash)
      .returning('user_id')
      .executeTakeFirstOrThrow(() => createWrongPasswordError());
    await revokeMemberSessions(transaction, userId, clock.now(), sessionId);
  });
}
