import type { TokenPair } from '@tabard/contract';
import { logOut } from '../api/auth';
import { createApiClient } from '../api/client';
import { logError } from '../utils/logError';

/** Not awaited, because signing out must work offline. Unrevoked tokens expire on the server. */
export function revokeTokens(
  serverUrl: string,
  tokens: TokenPair,
  timeoutMs: number,
): void {
  logOut(createApiClient({ serverUrl, tokens, timeoutMs })).catch(logError);
}
