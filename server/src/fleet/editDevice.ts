import type {
  AssetInput,
  AssetLink,
  DeviceDetail,
  DeviceUpdate,
  AuditChange,
} from '@tabard/contract';
import {
  applyInput,
  clearClaimedTags,
  planLink,
  saveAssetChanges,
  type AssetChange,
} from '../assets/assetChanges';
import { assertFieldsUnique } from '../assets/editAssets';
import {
  ASSET_FIELDS,
  canLink,
  getActiveDevice,
  lockAsset,
  lockAssetByValue,
  lockDeviceAsset,
  lockRegister,
  type StoredAsset,
} from '../assets/storedAssets';
import {
  runAdminWrite,
  type Actor,
  type AdminWrite,
} from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import { issueRetirement } from '../commands/retirement';
import type { ServerContext } from '../context';
import {
  findFieldChanges,
  recordDeviceEvents,
} from '../deviceState/deviceEvents';
import type { DeviceRow } from '../deviceState/facts';
import {
  lockActiveDevice,
  lockAssignments,
  lockDevice,
  lockDevices,
} from '../deviceState/locks';
import { reconcileDevices } from '../deviceState/reconcileDevices';
import { queueReconciliation } from '../deviceState/reconciliationQueue';
import { assertDevicesExist } from '../deviceFilter/deviceTarget';
import { ApiError } from '../http/ApiError';
import { assertExpectedValues } from '../http/expectedValues';
import { getDeviceDetail } from './getDeviceDetail';

const DEVICE_FIELDS = ['name', 'notes'] as const;

async function saveDeviceFields(
  write: AdminWrite,
  device: DeviceRow,
  update: DeviceUpdate,
): Promise<AuditChange[]> {
  const { transaction, userId, now } = write;
  const { name = device.custom_name, notes = device.notes } = update;
  const newValues = await transaction
    .updateTable('devices')
    .set({ custom_name: name || null, notes: notes || null })
    .where('id', '=', device.id)
    .returning(DEVICE_FIELDS)
    .executeTakeFirstOrThrow();
  const changes = findFieldChanges(DEVICE_FIELDS, device, newValues);
  await recordDeviceEvents(
    transaction,
    changes.map(change => ({
      ...change,
      type: 'field_changed',
      device_id: device.id,
      actor_user_id: userId,
    })),
    now,
  );
  // Notes are not part of the tablet's view.
  if (newValues.name !== device.name) {
    await queueReconciliation(write, [device.id]);
  }
  return changes;
}

/** The tag of a free asset links the device to it. Any other tag is given to the device's own asset. */
async function planAssetChange(
  write: AdminWrite,
  device: DeviceRow,
  asset: StoredAsset,
  changedInput: AssetInput,
): Promise<AssetChange> {
  const target =
    changedInput.asset_tag &&
    (await lockAssetByValue(
      write.transaction,
      write.orgId,
      'asset_tag',
      changedInput.asset_tag,
    ));
  const isLink =
    target &&
    target.id !== asset.id &&
    asset.device?.id === device.id &&
    canLink(asset, target);
  const change = isLink ? planLink(asset, target) : { asset, fields: asset };
  return { ...change, fields: applyInput(change.fields, changedInput) };
}

async function saveAssetFields(
  write: AdminWrite,
  device: DeviceRow,
  asset: StoredAsset,
  input: AssetInput,
): Promise<AssetChange> {
  if (input.asset_tag !== undefined) {
    await clearClaimedTags(write, [asset]);
  }
  // A client that writes back the whole record must not clear the fields of the asset that it links to.
  const changes = findFieldChanges(
    ASSET_FIELDS,
    asset,
    applyInput(asset, input),
  );
  const changedInput = Object.fromEntries(
    changes.map(({ field, new_value }) => [field, new_value]),
  );
  const change = await planAssetChange(write, device, asset, changedInput);
  if (changes.length > 0) {
    await assertFieldsUnique(write, change.fields, [asset.id, change.asset.id]);
    await queueReconciliation(write, await saveAssetChanges(write, [change]));
  }
  return change;
}

export async function updateDevice(
  context: ServerContext,
  actor: Actor,
  deviceId: string,
  update: DeviceUpdate,
): Promise<DeviceDetail> {
  await runAdminWrite(
    context,
    actor,
    { action: 'device.update', requestId: update.request_id },
    async write => {
      const { transaction, orgId } = write;
      await lockRegister(transaction, orgId);
      const device = await lockDevice(transaction, orgId, deviceId);
      const asset = await lockDeviceAsset(transaction, deviceId);
      assertExpectedValues(
        { ...asset, name: device.name, notes: device.notes },
        update,
        update.expected_values,
      );
      const deviceChanges = await saveDeviceFields(write, device, update);
      const assetChange = await saveAssetFields(write, device, asset, update);
      const changes = [
        ...deviceChanges,
        ...findFieldChanges(ASSET_FIELDS, asset, assetChange.fields),
      ];
      return {
        result: null,
        subject: {
          type: 'device',
          id: deviceId,
          name: update.name || device.name,
        },
        changes,
        isUnchanged: changes.length === 0,
        relatedIds: [asset.id, assetChange.asset.id],
      };
    },
  );
  return getDeviceDetail(context, actor.orgId, deviceId);
}

/** Links a device to any asset, and retires the active device that the asset has. */
export async function linkAsset(
  context: ServerContext,
  actor: Actor,
  deviceId: string,
  link: AssetLink,
): Promise<DeviceDetail> {
  await runAdminWrite(
    context,
    actor,
    { action: 'asset.link', requestId: link.request_id },
    async write => {
      const { transaction, orgId, now } = write;
      const deviceIds = [deviceId, link.retire_device_id ?? deviceId];
      await assertDevicesExist(transaction, orgId, deviceIds);
      await lockRegister(transaction, orgId);
      await lockAssignments(transaction, orgId);
      await lockDevices(transaction, deviceIds);
      const target = await lockAsset(transaction, orgId, link.asset_id);
      const device = await lockActiveDevice(transaction, orgId, deviceId);
      const source = await lockDeviceAsset(transaction, deviceId);
      const oldDevice = getActiveDevice(target);
      if (source.id !== target.id) {
        if (oldDevice && oldDevice.id !== link.retire_device_id) {
          throw new ApiError(
            'target_changed',
            `Nothing was linked, because the active device '${oldDevice.name}' has this asset and would be retired.`,
          );
        }
        if (oldDevice) {
          await issueRetirement(write, [oldDevice.id], true);
          await reconcileDevices(transaction, [oldDevice.id], now);
        }
        await queueReconciliation(
          write,
          await saveAssetChanges(write, [planLink(source, target)]),
        );
      }
      return {
        result: null,
        subject: { type: 'asset', id: target.id, name: target.name },
        changes: [
          {
            field: 'device',
            old_value: target.device?.name ?? null,
            new_value: device.name,
          },
          ...listChanges(null, { retired_device: oldDevice?.name }),
        ],
        relatedIds: [deviceId, target.device?.id ?? deviceId],
        isUnchanged: source.id === target.id,
      };
    },
  );
  return getDeviceDetail(context, actor.orgId, deviceId);
}
