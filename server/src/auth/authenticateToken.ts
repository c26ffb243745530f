import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { AgentSession, Session } from './Session';
import { hashToken } from './tokens';

export function createEnrollmentClosedError(): ApiError {
  return new ApiError('enrollment_closed', 'This tablet is no longer enrolled');
}

export async function authenticateToken(
  { db, clock }: ServerContext,
  tokenType: 'access' | 'refresh',
  token: string,
): Promise<Session> {
  const row = await db
    .selectFrom('session_details')
    .selectAll()
    .where(`${tokenType}_token_hash`, '=', hashToken(token))
    .executeTakeFirst();
  // 410 takes precedence over 401, so that a tablet with expired or revoked tokens still clears itself.
  if (row?.is_enrollment_closed) {
    throw createEnrollmentClosedError();
  }
  if (
    !row ||
    row.is_revoked ||
    new Date(row[`${tokenType}_expires_at`]) <= clock.now()
  ) {
    throw new ApiError(
      'unauthorized',
      'Your session has ended. Sign in again.',
    );
  }
  return {
    id: row.id,
    userId: row.user_id,
    orgId: row.org_id,
    role: row.role,
    timeZone: row.time_zone,
    enrollmentId: row.enrollment_id,
    deviceId: row.device_id,
  };
}

export function requireEnrollment(session: Session): AgentSession {
  const { enrollmentId, deviceId } = session;
  if (enrollmentId === null || deviceId === null) {
    throw new ApiError('not_enrolled', 'Enroll this tablet first');
  }
  return { ...session, enrollmentId, deviceId };
}
