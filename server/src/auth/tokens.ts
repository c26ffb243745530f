import { hash, randomBytes } from 'node:crypto';
import type { TokenPair } from '@tabard/contract';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../time';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

interface ExpiryColumns {
  access_expires_at: Date;
  refresh_expires_at: Date;
}

function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function createTokenPair(
  refreshToken: string = generateToken(),
): TokenPair {
  return {
    access_token: generateToken(),
    refresh_token: refreshToken,
    expires_in: ACCESS_TOKEN_LIFETIME_MS / 1000,
  };
}

export function getExpiryColumns(now: Date): ExpiryColumns {
  return {
    access_expires_at: addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS),
    refresh_expires_at: addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS),
  };
}
