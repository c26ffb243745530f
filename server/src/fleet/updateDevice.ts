import type { DeviceDetail, DeviceUpdate } from '@tabard/contract';
import {
  runAdminWrite,
  type AdminWrite,
  type WriteOutcome,
} from '../audit/adminWrite';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import { isConstraintViolation } from '../db/errors';
import {
  findFieldChanges,
  recordDeviceEvents,
} from '../deviceState/deviceEvents';
import { lockDevice } from '../deviceState/locks';
import { queueReconciliation } from '../deviceState/reconciliationQueue';
import { ApiError } from '../http/ApiError';
import { getDeviceDetail } from './getDeviceDetail';

const ASSET_FIELDS = ['name', 'asset_tag', 'notes'] as const;

async function saveAssetFields(
  write: AdminWrite,
  deviceId: string,
  update: DeviceUpdate,
): Promise<WriteOutcome<null>> {
  const { transaction, orgId, userId, now } = write;
  const oldValues = await lockDevice(transaction, orgId, deviceId);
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
  await recordDeviceEvents(
    transaction,
    changes.map(change => ({
      ...change,
      type: 'field_changed',
      device_id: deviceId,
      actor_user_id: userId,
    })),
    now,
  );
  // Notes are not part of the tablet's view.
  if (changes.some(change => change.field !== 'notes')) {
    await queueReconciliation(write, [deviceId]);
  }
  return {
    result: null,
    subject: { type: 'device', id: deviceId, name: newValues.name },
    changes,
  };
}

export async function updateDevice(
  context: ServerContext,
  session: Session,
  deviceId: string,
  update: DeviceUpdate,
): Promise<DeviceDetail> {
  try {
    await runAdminWrite(context, session, { action: 'device.update' }, write =>
      saveAssetFields(write, deviceId, update),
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
