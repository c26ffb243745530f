import type { EnrollRequest } from '@tabard/contract';
import { sql } from 'kysely';
import { createAlerts, type NewAlert } from '../alerts/alerts';
import {
  applyInput,
  BLANK_FIELDS,
  clearClaimedTags,
  detachEarlierDevice,
  planLink,
  saveAssetChanges,
  type AssetWrite,
} from '../assets/assetChanges';
import { describeAsset } from '../assets/editAssets';
import {
  ASSET_FIELDS,
  canLink,
  lockAssetByValue,
  lockDeviceAsset,
  lockRegister,
  type StoredAsset,
} from '../assets/storedAssets';
import type { DatabaseTransaction } from '../db/database';
import { findFieldChanges } from '../deviceState/deviceEvents';
import { ApiError } from '../http/ApiError';

interface EnrollmentWrite extends AssetWrite {
  displayName: string;
}

/** Rolls the enrollment back, so its catcher must raise `alert`. */
export class LostDeviceError extends ApiError {
  constructor(readonly alert: NewAlert) {
    super(
      'forbidden',
      'This tablet was reported lost, so it cannot be enrolled. Ask your IT administrator to mark it as found.',
    );
  }
}

function createLostDeviceError(
  { orgId, userId, displayName, now }: EnrollmentWrite,
  deviceId: string,
  asset: StoredAsset,
): LostDeviceError {
  const utcDate = now.toISOString().slice(0, 10);
  return new LostDeviceError({
    org_id: orgId,
    device_id: deviceId,
    type: 'lost_device_enrollment',
    title: 'Lost tablet tried to enroll',
    body: `${displayName} tried to enroll ${asset.device?.name}, which is reported lost. It was refused.`,
    deduplication_key: `lost_device_enrollment:${deviceId}:${userId}:${utcDate}`,
  });
}

function describeUnlinkedTag(
  asset: StoredAsset,
  target: StoredAsset | undefined,
): string {
  if (!target) {
    return 'is not in the register';
  }
  return canLink(asset, target)
    ? 'is not the tag of its asset'
    : `belongs to ${describeAsset(target)}`;
}

/**
 * A known device that enters a tag other than its own locks two existing assets, in an order that
 * could deadlock with another write to both. Only such an enrollment waits for the register.
 */
export async function lockRegisterForTagClaim(
  transaction: DatabaseTransaction,
  orgId: string,
  { serial, asset_tag: tag }: EnrollRequest,
): Promise<void> {
  if (!tag) {
    return;
  }
  const { rows } = await sql`
    SELECT FROM device_assets
    WHERE device_id = (SELECT id FROM devices WHERE org_id = ${orgId} AND upper(serial) = upper(${serial}))
      AND upper(asset_tag) IS DISTINCT FROM upper(${tag})
  `.execute(transaction);
  if (rows.length > 0) {
    await lockRegister(transaction, orgId);
  }
}

/** A tag is easy to guess, so it links only a device without a record of its own, and only to a free asset. */
async function claimTag(
  write: EnrollmentWrite,
  deviceId: string,
  asset: StoredAsset,
  tag: string,
): Promise<void> {
  const { transaction, orgId, displayName, now } = write;
  const target = await lockAssetByValue(transaction, orgId, 'asset_tag', tag);
  if (target?.id === asset.id) {
    await clearClaimedTags(write, [asset]);
    return;
  }
  const isBlank =
    findFieldChanges(ASSET_FIELDS, asset, BLANK_FIELDS).length === 0;
  if (target && isBlank && canLink(asset, target)) {
    await saveAssetChanges(write, [planLink(asset, target)]);
    return;
  }
  await transaction
    .updateTable('assets')
    .set({ claimed_asset_tag: tag })
    .where('id', '=', asset.id)
    .execute();
  const alert: NewAlert = {
    org_id: orgId,
    device_id: deviceId,
    type: 'asset_tag_unlinked',
    title: 'Asset tag not linked',
    body: `${displayName} enrolled ${asset.device?.name} with the tag '${tag}', which ${describeUnlinkedTag(asset, target)}.`,
  };
  await createAlerts(transaction, [alert], now);
}

/** Puts the locked device's asset in use, and links the one with `enteredTag` where that is safe. */
export async function enrollAsset(
  write: EnrollmentWrite,
  deviceId: string,
  enteredTag: string | null,
): Promise<void> {
  const { transaction } = write;
  let asset = await lockDeviceAsset(transaction, deviceId);
  let tag = enteredTag;
  if (asset.asset_state === 'lost') {
    throw createLostDeviceError(write, deviceId, asset);
  }
  if (asset.device?.id !== deviceId) {
    // A later device took the asset over, so this one claims it like a new device.
    tag ??= asset.asset_tag;
    await detachEarlierDevice(write, deviceId, asset);
    asset = await lockDeviceAsset(transaction, deviceId);
  } else if (asset.asset_state !== 'in_use') {
    const fields = applyInput(asset, { asset_state: 'in_use' });
    await saveAssetChanges(write, [{ asset, fields }]);
    asset = { ...asset, ...fields };
  }
  if (tag !== null) {
    await claimTag(write, deviceId, asset, tag);
  }
}
