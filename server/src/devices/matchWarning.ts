import type { WarningCode } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import { CERTIFICATE_EXPIRY_WARNING_MS } from '../certificates/validity';
import { addMilliseconds } from '../time';

export const LOW_STORAGE_PERCENT = 10;

export type CertificateWarningCode = Extract<
  WarningCode,
  `certificate_${string}`
>;

/** A condition on `certificates`. */
export function matchCertificateWarning(
  code: CertificateWarningCode,
  now: Date,
): RawBuilder<boolean> {
  return code === 'certificate_expired'
    ? sql`certificates.expires_at <= ${now}`
    : sql`certificates.expires_at > ${now}
        AND certificates.expires_at <= ${addMilliseconds(now, CERTIFICATE_EXPIRY_WARNING_MS)}`;
}

function matchWarningCause(code: WarningCode, now: Date): RawBuilder<boolean> {
  switch (code) {
    case 'certificate_expiring':
    case 'certificate_expired':
      return sql`EXISTS (
        SELECT FROM policy_assignments
        JOIN policy_certificates USING (policy_id)
        JOIN certificates ON certificates.id = certificate_id
        WHERE device_id = devices.id AND ${matchCertificateWarning(code, now)}
      )`;
    case 'storage_low':
      return sql`devices.storage_free_mb::bigint * 100 < devices.storage_total_mb::bigint * ${LOW_STORAGE_PERCENT}`;
    case 'no_policy_assigned':
      return sql`NOT EXISTS (SELECT FROM policy_assignments WHERE device_id = devices.id)`;
  }
}

/** A condition on `devices`. Retired devices have no warnings. */
export function matchWarning(
  code: WarningCode,
  now: Date,
): RawBuilder<boolean> {
  return sql`(devices.status <> 'retired' AND ${matchWarningCause(code, now)})`;
}
