import type { DeviceEvent } from '@tabard/contract';
import { insertRows } from '../db/bulkWrites';
import type { DatabaseTransaction } from '../db/database';

export interface NewDeviceEvent
  extends
    Pick<DeviceEvent, 'type'>,
    Partial<
      Pick<DeviceEvent, 'subject' | 'field' | 'old_value' | 'new_value'>
    > {
  device_id: string;
  /** Null when the tablet reported the change. */
  actor_user_id: string | null;
}

type FieldValues<Field extends string> = Record<
  Field,
  string | number | boolean | null
>;

/** Every change of a tracked field must be recorded, because the `as_of` export replays them. */
export function recordDeviceEvents(
  transaction: DatabaseTransaction,
  events: readonly NewDeviceEvent[],
  now: Date,
): Promise<void> {
  const created_at = now.toISOString();
  return insertRows(
    transaction,
    'device_events',
    events.map(event => ({
      created_at,
      subject: null,
      field: null,
      old_value: null,
      new_value: null,
      ...event,
    })),
  );
}

export function findFieldChanges<Field extends string>(
  fields: readonly Field[],
  oldValues: FieldValues<NoInfer<Field>>,
  newValues: FieldValues<NoInfer<Field>>,
): { field: Field; old_value: string | null; new_value: string | null }[] {
  return fields
    .filter(field => oldValues[field] !== newValues[field])
    .map(field => ({
      field,
      old_value: oldValues[field]?.toString() ?? null,
      new_value: newValues[field]?.toString() ?? null,
    }));
}
