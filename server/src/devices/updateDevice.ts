import type { DeviceDetail, DeviceUpdate } from '@tabard/contract';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { isConstraintViolation } from '../db/isConstraintViolation';
import { ApiError, createNotFoundError } from '../http/ApiError';
import { getDeviceDetail } from './getDeviceDetail';
import { incrementSyncVersion } from './incrementSyncVersion';
import { findFieldChanges, recordFieldChanges } from './recordDeviceEvents';

const ASSET_FIELDS = ['name', 'asset_tag', 'notes'] as const;

async function saveAssetFields(
  transaction: DatabaseTransaction,
  session: Session,
  deviceId: string,
  update: DeviceUpdate,
  now: Date,
): Promise<void> {
  const oldValues = await transaction
    .selectFrom('devices')
    .select([...ASSET_FIELDS, 'custom_name'])
    .where('id', '=', deviceId)
    .where('org_id', '=', session.orgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Device'));
  const {
    name = oldValues.custom_name,
    asset_tag = oldValues.asset_tag,
    notes = oldValues.notes,
  } = update;
  const newValues = await transaction
    .updateTable('devices')
    .set({
      custom_name: name || null,
      asset_tag: asset_tag || null,
      notes: notes || null,
    })
    .where('id', '=', deviceId)
    .returning(ASSET_FIELDS)
    .executeTakeFirstOrThrow();

  const changes = findFieldChanges(ASSET_FIELDS, oldValues, newValues);
  await recordFieldChanges(
    transaction,
    changes.map(change => ({ ...change, device_id: deviceId })),
    session.userId,
    now,
  );
  // Notes are not part of the tablet's view.
  if (changes.some(change => change.field !== 'notes')) {
    await incrementSyncVersion(transaction, [deviceId]);
  }
}

export async function updateDevice(
  context: ServerContext,
  session: Session,
  deviceId: string,
  update: DeviceUpdate,
): Promise<DeviceDetail> {
  const now = context.clock.now();
  try {
    await context.db
      .transaction()
      .execute(transaction =>
        saveAssetFields(transaction, session, deviceId, update, now),
      );
  } catch (error) {
    if (isConstraintViolation(error, 'devices_asset_tag_key')) {
      const message = 'Another device already has this asset tag';
      throw new ApiError('conflict', message, { asset_tag: message });
    }
    throw error;
  }
  return getDeviceDetail(context, session, deviceId);
}
