import { sql } from 'kysely';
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

/** Every column is null for an unknown token. */
interface TokenRow extends Session {
  isValid: boolean | null;
  isEnrollmentClosed: boolean | null;
}

export function createEnrollmentClosedError(): ApiError {
  return new ApiError('enrollment_closed', 'This tablet is no longer enrolled');
}

/** Returns one row per token, in order. */
async function findTokens(
  db: Database,
  tokenType: TokenType,
  tokens: readonly string[],
  now: Date,
): Promise<TokenRow[]> {
  // LIMIT keeps the subquery a look-up per token, whatever the table's statistics.
  const { rows } = await sql<TokenRow>`
    SELECT session.*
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
  `.execute(db);
  return rows;
}

function getSessionOrError(row: TokenRow): Session | ApiError {
  // 410 takes precedence over 401, so that a tablet with expired or revoked tokens still clears itself.
  if (row.isEnrollmentClosed) {
    return createEnrollmentClosedError();
  }
  if (!row.isValid) {
    return new ApiError(
      'unauthorized',
      'Your session has ended. Sign in again.',
    );
  }
  return row;
}

/** The tokens of concurrent requests are looked up by one statement. */
export function createTokenAuthenticator(
  db: Database,
  clock: Clock,
): TokenAuthenticator {
  function createLoader(
    tokenType: TokenType,
  ): (token: string) => Promise<Session> {
    return createBatcher<string, Session>(async tokens => {
      const rows = await findTokens(db, tokenType, tokens, clock.now());
      return rows.map(getSessionOrError);
    });
  }

  const loaders = {
    access: createLoader('access'),
    refresh: createLoader('refresh'),
  };
  return (tokenType, token) => loaders[tokenType](token);
}
