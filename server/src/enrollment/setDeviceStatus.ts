import type { DeviceStatus } from '@tabard/contract';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { incrementSyncVersion } from '../devices/incrementSyncVersion';
import { recordFieldChanges } from '../devices/recordDeviceEvents';

/** Sets `status` and records the change, on each of the locked devices that has another status. */
export async function setDeviceStatus(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  status: DeviceStatus,
  actorUserId: string,
  now: Date,
): Promise<void> {
  const changedDevices = await transaction
    .selectFrom('devices')
    .select(['id', 'status'])
    .where(matchAnyId('id', deviceIds))
    .where('status', '<>', status)
    .execute();
  const changedIds = changedDevices.map(device => device.id);
  await transaction
    .updateTable('devices')
    .set({ status })
    .where(matchAnyId('id', changedIds))
    .execute();
  await incrementSyncVersion(transaction, changedIds);
  await recordFieldChanges(
    transaction,
    changedDevices.map(device => ({
      device_id: device.id,
      field: 'status',
      old_value: device.status,
      new_value: status,
    })),
    actorUserId,
    now,
  );
}
