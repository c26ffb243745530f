import type { DeviceWarning, WarningCode } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import { listDerivedWarnings } from '../deviceState/deriveState';

const LOW_STORAGE_PERCENT = 10;

const LOW_STORAGE_WARNING: DeviceWarning = {
  code: 'storage_low',
  message: `Less than ${LOW_STORAGE_PERCENT}% of the storage is free`,
  remediation:
    'Ask the user to remove apps and files that they no longer need.',
};

/** A condition on `devices`. Free storage changes without a reconciliation, so its warning is not stored. */
export function matchWarning(code: WarningCode): RawBuilder<boolean> {
  return code === 'storage_low'
    ? sql`(devices.status <> 'retired' AND devices.storage_free_mb::bigint * 100 < devices.storage_total_mb::bigint * ${LOW_STORAGE_PERCENT})`
    : sql`${code} = ANY(devices.warning_codes)`;
}

export async function listDeviceWarnings(
  db: Database,
  deviceId: string,
  now: Date,
): Promise<DeviceWarning[]> {
  const warnings = await listDerivedWarnings(db, deviceId, now);
  const { isStorageLow } = await db
    .selectFrom('devices')
    .select(matchWarning('storage_low').as('isStorageLow'))
    .where('id', '=', deviceId)
    .executeTakeFirstOrThrow();
  return isStorageLow ? [...warnings, LOW_STORAGE_WARNING] : warnings;
}
