import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import type { Session } from './Session';

export async function revokeSession(
  { db, clock }: ServerContext,
  session: Session,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ revoked_at: clock.now() })
    .where('id', '=', session.id)
    .execute();
}

export async function revokeMemberSessions(
  transaction: DatabaseTransaction,
  userId: string,
  now: Date,
  keptSessionId: string | null = null,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ revoked_at: now })
    .where('user_id', '=', userId)
    .where('revoked_at', 'is', null)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}

/** An enrollment's sessions are kept, so that a tablet that returns after their expiry still gets 410. */
export async function deleteExpiredSessions({
  db,
  clock,
}: ServerContext): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('enrollment_id', 'is', null)
    .where('refresh_expires_at', '<=', clock.now().toISOString())
    .execute();
}
