import type { ActionItem } from '@tabard/contract';
import type { DatabaseTransaction } from '../db/database';
import { incrementSyncVersion } from '../devices/incrementSyncVersion';
import { recordDeviceEvent } from '../devices/recordDeviceEvents';

/** Stores the state that `item` carries, and records an install result as a device event. */
export async function saveActionState(
  transaction: DatabaseTransaction,
  deviceId: string,
  item: ActionItem,
  actorUserId: string | null,
  now: Date,
): Promise<void> {
  const { state, failure_reason, confirmed_by } = item;
  await transaction
    .updateTable('action_items')
    .set({ state, failure_reason, confirmed_by, updated_at: now })
    .where('id', '=', item.id)
    .execute();
  await incrementSyncVersion(transaction, [deviceId]);
  if (state === 'installed' || state === 'failed') {
    await recordDeviceEvent(
      transaction,
      [deviceId],
      {
        type: `payload_${state}`,
        subject: item.payload.name,
        new_value: confirmed_by ?? failure_reason,
      },
      actorUserId,
      now,
    );
  }
}
