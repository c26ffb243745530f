import type { ActionItem } from '@tabard/contract';
import { isUnexpired } from '../certificates/validity';
import type { Database } from '../db/database';

/** Returns the device's current items. Certificates come first, because profiles may rely on them. */
export async function listActionItems(
  db: Database,
  deviceId: string,
  now: Date,
): Promise<ActionItem[]> {
  const rows = await db
    .selectFrom('action_items')
    .innerJoin('payloads', 'payloads.id', 'action_items.payload_id')
    .select([
      'action_items.id',
      'state',
      'failure_reason',
      'confirmed_by',
      'updated_at',
      'payload_id',
      'kind',
      'type',
      'platform',
      'name',
      'subject',
      'file_name',
      'sha256',
      'expires_at',
    ])
    .where('device_id', '=', deviceId)
    .where('state', '<>', 'cancelled')
    .where(isUnexpired('payloads', now))
    .orderBy('kind')
    .orderBy('name')
    .orderBy('payload_id')
    .execute();
  return rows.map(
    ({
      id,
      state,
      failure_reason,
      confirmed_by,
      updated_at,
      payload_id,
      ...payload
    }) => ({
      id,
      state,
      failure_reason,
      confirmed_by,
      updated_at,
      payload: { id: payload_id, ...payload },
    }),
  );
}
