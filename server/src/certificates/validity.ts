import type { Certificate } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import { DAY_MS } from '../time';

export const CERTIFICATE_EXPIRY_WARNING_MS = 30 * DAY_MS;

export function getValidity(
  expiresAt: string,
  now: Date,
): Certificate['validity'] {
  const remainingMs = Date.parse(expiresAt) - now.getTime();
  if (remainingMs <= 0) {
    return 'expired';
  }
  return remainingMs <= CERTIFICATE_EXPIRY_WARNING_MS ? 'expiring' : 'valid';
}

/** False for the payload of an expired certificate. A profile never expires. */
export function isUnexpired(
  table: 'payloads' | 'policy_payloads',
  now: Date,
): RawBuilder<boolean> {
  return sql<boolean>`coalesce(${sql.table(table)}.expires_at > ${now}, true)`;
}
