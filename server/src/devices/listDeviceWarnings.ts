import {
  warningCodeSchema,
  type DeviceWarning,
  type WarningCode,
} from '@tabard/contract';
import type { Database } from '../db/database';
import { DAY_MS } from '../time';
import {
  LOW_STORAGE_PERCENT,
  matchCertificateWarning,
  matchWarning,
  type CertificateWarningCode,
} from './matchWarning';

const REMEDIATIONS: Record<WarningCode, string> = {
  certificate_expiring:
    'Add a renewed certificate and put it in the policy before this one expires.',
  certificate_expired:
    'Add a renewed certificate and replace the expired one in the policy.',
  storage_low:
    'Ask the user to remove apps and files that they no longer need.',
  no_policy_assigned: 'Assign a policy to give this tablet its company setup.',
};

function describeExpiry(expiresAt: string, now: Date): string {
  const remainingDays = Math.ceil(
    (Date.parse(expiresAt) - now.getTime()) / DAY_MS,
  );
  if (remainingDays <= 0) {
    return 'has expired';
  }
  return remainingDays === 1
    ? 'expires within a day'
    : `expires in ${remainingDays} days`;
}

async function listCertificateMessages(
  db: Database,
  deviceId: string,
  code: CertificateWarningCode,
  now: Date,
): Promise<string[]> {
  const certificates = await db
    .selectFrom('policy_assignments')
    .innerJoin(
      'policy_certificates',
      'policy_certificates.policy_id',
      'policy_assignments.policy_id',
    )
    .innerJoin('certificates', 'certificates.id', 'certificate_id')
    .select(['name', 'expires_at'])
    .distinct()
    .where('device_id', '=', deviceId)
    .where(matchCertificateWarning(code, now))
    .orderBy('expires_at')
    .execute();
  return certificates.map(
    ({ name, expires_at }) =>
      `Certificate '${name}' ${describeExpiry(expires_at, now)}`,
  );
}

async function listWarningMessages(
  db: Database,
  deviceId: string,
  code: WarningCode,
  now: Date,
): Promise<string[]> {
  switch (code) {
    case 'certificate_expiring':
    case 'certificate_expired':
      return listCertificateMessages(db, deviceId, code, now);
    case 'storage_low':
      return [`Less than ${LOW_STORAGE_PERCENT}% of the storage is free`];
    case 'no_policy_assigned':
      return ['No policy is assigned'];
  }
}

/** A certificate warning appears once for each certificate that causes it. */
export async function listDeviceWarnings(
  db: Database,
  deviceId: string,
  now: Date,
): Promise<DeviceWarning[]> {
  const codes = warningCodeSchema.options;
  const hasWarning = await db
    .selectFrom('devices')
    .select(codes.map(code => matchWarning(code, now).as(code)))
    .where('id', '=', deviceId)
    .executeTakeFirstOrThrow();

  const warnings: DeviceWarning[] = [];
  for (const code of codes.filter(candidate => hasWarning[candidate])) {
    for (const message of await listWarningMessages(db, deviceId, code, now)) {
      warnings.push({ code, message, remediation: REMEDIATIONS[code] });
    }
  }
  return warnings;
}
