import type { DeviceEvent, FieldChange, TrackedField } from '@tabard/contract';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';

type NewDeviceEvent = Pick<DeviceEvent, 'type'> &
  Partial<Pick<DeviceEvent, 'subject' | 'field' | 'old_value' | 'new_value'>>;

type FieldValues<Field extends TrackedField> = Record<
  Field,
  string | number | boolean | null
>;

/** Records the same event on each device. */
export async function recordDeviceEvent(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  event: NewDeviceEvent,
  actorUserId: string | null,
  now: Date,
): Promise<void> {
  await sql`
    INSERT INTO device_events (device_id, type, subject, field, old_value, new_value, actor_user_id, created_at)
    SELECT
      unnest(${deviceIds}::uuid[]), ${event.type}, ${event.subject ?? null}, ${event.field ?? null},
      ${event.old_value ?? null}, ${event.new_value ?? null}, ${actorUserId}, ${now}
  `.execute(transaction);
}

export function findFieldChanges<Field extends TrackedField>(
  fields: readonly Field[],
  oldValues: FieldValues<NoInfer<Field>>,
  newValues: FieldValues<NoInfer<Field>>,
): FieldChange[] {
  return fields
    .filter(field => oldValues[field] !== newValues[field])
    .map(field => ({
      field,
      old_value: oldValues[field]?.toString() ?? null,
      new_value: newValues[field]?.toString() ?? null,
    }));
}

/** Every change of a tracked field must be recorded, because the `as_of` export replays them. */
export async function recordFieldChanges(
  transaction: DatabaseTransaction,
  changes: readonly (FieldChange & { device_id: string })[],
  actorUserId: string | null,
  now: Date,
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  await sql`
    INSERT INTO device_events (device_id, type, field, old_value, new_value, actor_user_id, created_at)
    SELECT device_id, 'field_changed', field, old_value, new_value, ${actorUserId}, ${now}
    FROM json_to_recordset(${JSON.stringify(changes)})
      AS changes (device_id uuid, field text, old_value text, new_value text)
  `.execute(transaction);
}
