import {
  CHANGED_SECRET_VALUE,
  type AuditChange,
  type AuditSubject,
} from '@tabard/contract';
import type { Database } from '../db/database';

const SECRET_FIELD_PATTERN = /(^|\.)(password|shared_secret)$/;

/** Returns `[path, text]` for each value in `value` that is neither null nor empty. */
function flattenValue(path: string, value: unknown): [string, string][] {
  if (value === null || value === undefined) {
    return [];
  }
  if (typeof value === 'object' && !Array.isArray(value)) {
    return Object.entries(value).flatMap(([key, nestedValue]) =>
      flattenValue(path === '' ? key : `${path}.${key}`, nestedValue),
    );
  }
  const text = Array.isArray(value) ? value.join(', ') : String(value);
  return text === '' ? [] : [[path, text]];
}

/**
 * Compares two JSON records. `oldRecord` is null for a creation, and `newRecord` for a deletion.
 * The values of a field named `password` or `shared_secret` are left out.
 */
export function listChanges(
  oldRecord: object | null,
  newRecord: object | null,
): AuditChange[] {
  const oldValues = new Map(flattenValue('', oldRecord));
  const newValues = new Map(flattenValue('', newRecord));
  return [...new Set([...newValues.keys(), ...oldValues.keys()])]
    .filter(field => oldValues.get(field) !== newValues.get(field))
    .map(field =>
      SECRET_FIELD_PATTERN.test(field)
        ? { field, old_value: null, new_value: CHANGED_SECRET_VALUE }
        : {
            field,
            old_value: oldValues.get(field) ?? null,
            new_value: newValues.get(field) ?? null,
          },
    );
}

/** Names a single device, and counts several. */
export async function getDevicesSubject(
  db: Database,
  deviceIds: readonly string[],
): Promise<AuditSubject> {
  if (deviceIds.length !== 1) {
    const name = `${deviceIds.length.toLocaleString('en-US')} devices`;
    return { type: 'device', id: null, name };
  }
  const device = await db
    .selectFrom('devices')
    .select(['id', 'name'])
    .where('id', 'in', deviceIds)
    .executeTakeFirstOrThrow();
  return { type: 'device', ...device };
}
