import type { TokenPair } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../db/database';
import { createNotFoundError } from '../http/ApiError';
import type { ScheduledJob } from '../jobs/startJobs';
import { addMilliseconds, MINUTE_MS } from '../time';
import { createEnrollmentClosedError } from './authenticateToken';
import {
  createTooManyRequestsError,
  MAX_REQUESTS_PER_MINUTE,
} from './requestLimits';
import type { Session } from './Session';
import { createTokenPair, getExpiryColumns, hashToken } from './tokens';

/** Per owner. A whole site can share one account and sign in on its tablets before enrolling them. */
export const MAX_STORED_SESSIONS = 1000;

/** Sessions are limited per enrollment or, until they have one, per member. */
interface SessionOwner {
  userId: string;
  enrollmentId: string | null;
}

function matchOwner({
  userId,
  enrollmentId,
}: SessionOwner): RawBuilder<boolean> {
  return enrollmentId === null
    ? sql`(user_id = ${userId} AND enrollment_id IS NULL)`
    : sql`enrollment_id = ${enrollmentId}`;
}

/** Throws 404 when no enrollment matches `columns`, and 410 when it is closed. */
export async function assertEnrollmentOpen(
  db: Database,
  columns: { id: string; user_id?: string },
): Promise<void> {
  const enrollment = await db
    .selectFrom('enrollments')
    .select(['user_id', 'ended_at'])
    .where('id', '=', columns.id)
    .executeTakeFirst();
  if (
    !enrollment ||
    (columns.user_id && columns.user_id !== enrollment.user_id)
  ) {
    throw createNotFoundError('Enrollment');
  }
  if (enrollment.ended_at !== null) {
    throw createEnrollmentClosedError();
  }
}

/** Makes `sessionId` the one live session of the enrollment. */
export async function bindSession(
  transaction: DatabaseTransaction,
  sessionId: string,
  enrollmentId: string,
  now: Date,
): Promise<void> {
  // Without the lock, two concurrent calls would not see each other's session.
  await transaction
    .selectFrom('enrollments')
    .select('id')
    .where('id', '=', enrollmentId)
    .forNoKeyUpdate()
    .execute();
  await sql`
    WITH bound_session AS (
      UPDATE sessions SET enrollment_id = ${enrollmentId} WHERE id = ${sessionId}
    )
    UPDATE sessions SET revoked_at = ${now}
    WHERE enrollment_id = ${enrollmentId} AND revoked_at IS NULL AND id <> ${sessionId}
  `.execute(transaction);
}

/** Throws 429 when `owner` has signed in `MAX_REQUESTS_PER_MINUTE` times within the last minute. */
export async function limitSignInRate(
  db: Database,
  owner: SessionOwner,
  now: Date,
): Promise<void> {
  const { sessionCount } = await db
    .selectFrom('sessions')
    .select(db.fn.countAll<number>().as('sessionCount'))
    .where(matchOwner(owner))
    .where('created_at', '>', addMilliseconds(now, -MINUTE_MS).toISOString())
    .executeTakeFirstOrThrow();
  if (sessionCount >= MAX_REQUESTS_PER_MINUTE) {
    throw createTooManyRequestsError();
  }
}

/** Keeps the live sessions before the revoked ones, and of those the most recently used. */
async function deleteSurplusSessions(
  transaction: DatabaseTransaction,
  owner: SessionOwner,
): Promise<void> {
  await sql`
    DELETE FROM sessions WHERE id = ANY(ARRAY(
      SELECT id FROM sessions WHERE ${matchOwner(owner)}
      ORDER BY revoked_at DESC NULLS FIRST, refresh_expires_at DESC
      OFFSET ${MAX_STORED_SESSIONS}
    ))
  `.execute(transaction);
}

export async function createSession(
  transaction: DatabaseTransaction,
  owner: SessionOwner,
  now: Date,
): Promise<TokenPair> {
  const tokens = createTokenPair();
  const session = await transaction
    .insertInto('sessions')
    .values({
      user_id: owner.userId,
      access_token_hash: hashToken(tokens.access_token),
      refresh_token_hash: hashToken(tokens.refresh_token),
      ...getExpiryColumns(now),
      created_at: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (owner.enrollmentId !== null) {
    await bindSession(transaction, session.id, owner.enrollmentId, now);
  }
  await deleteSurplusSessions(transaction, owner);
  return tokens;
}

export async function revokeSession(
  { agentDb, clock }: ServerContext,
  session: Session,
): Promise<void> {
  await agentDb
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

export const SESSION_RETENTION_JOB: ScheduledJob = {
  name: 'delete-expired-sessions',
  cron: '0 * * * *',
  run: deleteExpiredSessions,
};
