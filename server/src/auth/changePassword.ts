import type { PasswordChange } from '@tabard/contract';
import type { ServerContext } from '../context';
import { createInvalidInputError } from '../http/ApiError';
import { hashPassword, verifyPassword } from './passwords';
import type { Session } from './Session';
import { revokeMemberSessions } from './sessions';

/** Ends the member's other sessions, because the old password may have been known to someone else. */
export async function changePassword(
  { db, clock, failureLimiter }: ServerContext,
  session: Session,
  change: PasswordChange,
): Promise<void> {
  const limits = [
    { key: `password-change:${session.userId}`, maxFailures: 10 },
  ];
  await failureLimiter.assertBelowLimits(limits);
  const member = await db
    .selectFrom('members')
    .select('password_hash')
    .where('user_id', '=', session.userId)
    .executeTakeFirstOrThrow();
  if (!(await verifyPassword(member.password_hash, change.current_password))) {
    await failureLimiter.recordFailure(limits);
    throw createInvalidInputError({
      current_password: 'This is not your current password',
    });
  }
  const passwordHash = await hashPassword(change.new_password);
  await db.transaction().execute(async transaction => {
    await transaction
      .updateTable('members')
      .set({ password_hash: passwordHash })
      .where('user_id', '=', session.userId)
      .execute();
    await revokeMemberSessions(
      transaction,
      session.userId,
      clock.now(),
      session.id,
    );
  });
}
