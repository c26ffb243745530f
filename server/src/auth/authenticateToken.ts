import { sql, type RawBuilder } from 'kysely';
import { createBatcher } from '../db/batching';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import type { Clock } from '../time';
import type { Session } from './Session';
import { hashToken } from './tokens';

type TokenType = 'access' | 'refresh';

/** Rejects with 401 or 410 unless `token` is valid. */
export type TokenAuthenticator = (
  tokenType: TokenType,
  token: string,
) => Promise<Session>;

/** Both are null for an unknown token. */
export interface TokenStatus {
  isValid: boolean | null;
  isEnrollmentClosed: boolean | null;
}

export function createEnrollmentClosedError(): ApiError {
  return new ApiError('enrollment_closed', 'This tablet is no longer enrolled');
}

/** One row per token, in order. */
export function selectTokenSessions(
  tokenType: TokenType,
  tokens: readonly string[],
  now: Date,
): RawBuilder<Session & TokenStatus> {
  // LIMIT keeps the subquery a look-up per token, whatever the table's statistics.
  return sql`
    SELECT token.index, session.*
    FROM unnest(${tokens.map(hashToken)}::bytea[]) WITH ORDINALITY AS token (hash, index)
    LEFT JOIN LATERAL (
      SELECT id, user_id AS "userId", org_id AS "orgId", role, time_zone AS "timeZone",
        enrollment_id AS "enrollmentId", device_id AS "deviceId",
        is_enrollment_closed AS "isEnrollmentClosed",
        NOT is_revoked AND ${sql.ref(`${tokenType}_expires_at`)} > ${now} AS "isValid"
      FROM session_details
      WHERE ${sql.ref(`${tokenType}_token_hash`)} = token.hash
      LIMIT 1
    ) AS session ON true
    ORDER BY token.index
  `;
}

export function assertTokenValid(status: TokenStatus): void {
  // 410 takes precedence over 401, so that a tablet with expired or revoked tokens still clears itself.
  if (status.isEnrollmentClosed) {
    throw createEnrollmentClosedError();
  }
  if (!status.isValid) {
    throw new ApiError(
      'unauthorized',
      'Your session has ended. Sign in again.',
    );
  }
}

/** The tokens of concurrent requests are looked up by one statement. */
export function createTokenAuthenticator(
  db: Database,
  clock: Clock,
): TokenAuthenticator {
  function createLoader(
    tokenType: TokenType,
  ): (token: string) => Promise<Session & TokenStatus> {
    return createBatcher(async (tokens: readonly string[]) => {
      const query = selectTokenSessions(tokenType, tokens, clock.now());
      return (await query.execute(db)).rows;
    });
  }

  const loaders = {
    access: createLoader('access'),
    refresh: createLoader('refresh'),
  };
  return async (tokenType, token) => {
    const session = await loaders[tokenType](token);
    assertTokenValid(session);
    return session;
  };
}
