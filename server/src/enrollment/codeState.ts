import type { EnrollmentCode } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';

/** The state of an `enrollment_codes` row. Only an `active` code enrolls a device. */
export function selectCodeState(
  now: Date,
): RawBuilder<EnrollmentCode['state']> {
  return sql`CASE
    WHEN enrollment_codes.revoked THEN 'revoked'
    WHEN enrollment_codes.used >= enrollment_codes.max_uses THEN 'used_up'
    WHEN enrollment_codes.expires_at < ${now} THEN 'expired'
    ELSE 'active'
  END`;
}
