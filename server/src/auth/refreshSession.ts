import { setTimeout } from 'node:timers/promises';
import type { TokenPair } from '@tabard/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { createBatcher } from '../db/batching';
import { createTokenPair, getExpiryColumns, hashToken } from './tokens';

const LOCK_RETRY_DELAY_MS = 200;

interface Refresh {
  sessionId: string;
  accessToken: string;
}

/** Returns whether each refresh was saved. A locked session is skipped, so that it delays no other. */
async function saveRefreshes(
  { agentDb, clock }: ServerContext,
  refreshes: readonly Refresh[],
): Promise<boolean[]> {
  const expiry = getExpiryColumns(clock.now());
  const { rows } = await sql<{ index: number }>`
    UPDATE sessions SET
      access_token_hash = refresh.token_hash,
      access_expires_at = ${expiry.access_expires_at},
      refresh_expires_at = ${expiry.refresh_expires_at}
    FROM unnest(
      ${refreshes.map(refresh => refresh.sessionId)}::uuid[],
      ${refreshes.map(refresh => hashToken(refresh.accessToken))}::bytea[]
    ) WITH ORDINALITY AS refresh (session_id, token_hash, ordinal)
    WHERE sessions.id = (
      SELECT id FROM sessions WHERE id = refresh.session_id FOR UPDATE SKIP LOCKED
    )
    RETURNING refresh.ordinal - 1 AS index
  `.execute(agentDb);
  const savedIndexes = new Set(rows.map(row => row.index));
  return refreshes.map((_refresh, index) => savedIndexes.has(index));
}

/** The refresh token is not rotated, so that a lost response cannot sign the tablet out. */
export function createSessionRefresher(
  context: ServerContext,
): (refreshToken: string) => Promise<TokenPair> {
  const saveRefresh = createBatcher((refreshes: readonly Refresh[]) =>
    saveRefreshes(context, refreshes),
  );
  return async refreshToken => {
    const tokens = createTokenPair(refreshToken);
    while (true) {
      const session = await context.authenticateToken('refresh', refreshToken);
      context.limitRequestRate(session);
      const isSaved = await saveRefresh({
        sessionId: session.id,
        accessToken: tokens.access_token,
      });
      if (isSaved) {
        return tokens;
      }
      await setTimeout(LOCK_RETRY_DELAY_MS);
    }
  };
}
