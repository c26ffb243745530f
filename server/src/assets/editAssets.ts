import {
  UNIDENTIFIED_ASSET_MESSAGE,
  type Asset,
  type AssetFields,
  type AssetUpdate,
  type AuditChange,
  type NewAsset,
} from '@tabard/contract';
import {
  runAdminWrite,
  type Actor,
  type WriteOutcome,
} from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import type { ServerContext } from '../context';
import { findFieldChanges } from '../deviceState/deviceEvents';
import { queueReconciliation } from '../deviceState/reconciliationQueue';
import { ApiError, createInvalidInputError } from '../http/ApiError';
import { assertExpectedValues } from '../http/expectedValues';
import {
  applyInput,
  getNewAssetFields,
  saveAssetChanges,
  type AssetWrite,
} from './assetChanges';
import { getAsset } from './listAssets';
import {
  ASSET_FIELDS,
  getActiveDevice,
  listDeviceIds,
  lockAsset,
  lockAssetByValue,
  lockRegister,
  UNIQUE_FIELDS,
  type StoredAsset,
} from './storedAssets';

/** Names an asset, or its device, in a message about a conflict. */
export function describeAsset(asset: StoredAsset): string {
  const device = getActiveDevice(asset);
  if (device) {
    return `the device '${device.name}'`;
  }
  const assetText = `the ${asset.asset_state === 'lost' ? 'lost ' : ''}asset '${asset.name}'`;
  return asset.device
    ? `${assetText} of the retired device '${asset.device.name}'`
    : assetText;
}

/** Throws 409 when an asset outside `ownAssetIds` has the tag or hardware serial. */
export async function assertFieldsUnique(
  { transaction, orgId }: AssetWrite,
  fields: AssetFields,
  ownAssetIds: readonly string[],
): Promise<void> {
  for (const field of UNIQUE_FIELDS) {
    const value = fields[field];
    const holder =
      value && (await lockAssetByValue(transaction, orgId, field, value));
    if (holder && !ownAssetIds.includes(holder.id)) {
      const message = `This ${field.replace('_', ' ')} belongs to ${describeAsset(holder)}`;
      throw new ApiError('conflict', message, { [field]: message });
    }
  }
}

export async function createAsset(
  context: ServerContext,
  actor: Actor,
  input: NewAsset,
): Promise<Asset> {
  const request = {
    action: 'asset.create',
    requestId: input.request_id,
  } as const;
  const assetId = await runAdminWrite(context, actor, request, async write => {
    const fields = getNewAssetFields(input);
    await lockRegister(write.transaction, actor.orgId);
    await assertFieldsUnique(write, fields, []);
    const asset = await write.transaction
      .insertInto('assets')
      .values({ org_id: actor.orgId, ...fields })
      .returning(['id', 'name'])
      .executeTakeFirstOrThrow();
    return {
      result: asset.id,
      subject: { type: 'asset', ...asset },
      changes: listChanges(null, fields),
    };
  });
  return getAsset(context.db, actor.orgId, assetId);
}

function describeWrite(
  asset: StoredAsset,
  changes: AuditChange[],
): WriteOutcome<null> {
  return {
    result: null,
    subject: { type: 'asset', id: asset.id, name: asset.name },
    changes,
    relatedIds: listDeviceIds(asset),
    isUnchanged: changes.length === 0,
  };
}

export async function updateAsset(
  context: ServerContext,
  actor: Actor,
  assetId: string,
  update: AssetUpdate,
): Promise<Asset> {
  const request = {
    action: 'asset.update',
    requestId: update.request_id,
  } as const;
  await runAdminWrite(context, actor, request, async write => {
    await lockRegister(write.transaction, actor.orgId);
    const asset = await lockAsset(write.transaction, actor.orgId, assetId);
    const shownModel = asset.model ?? asset.device?.model ?? null;
    assertExpectedValues(
      { ...asset, model: shownModel },
      update,
      update.expected_values,
    );
    const fields = applyInput(
      asset,
      update.model === shownModel ? { ...update, model: undefined } : update,
    );
    if (!asset.device && !fields.asset_tag && !fields.hardware_serial) {
      throw createInvalidInputError({ asset_tag: UNIDENTIFIED_ASSET_MESSAGE });
    }
    await assertFieldsUnique(write, fields, [assetId]);
    await queueReconciliation(
      write,
      await saveAssetChanges(write, [{ asset, fields }]),
    );
    return describeWrite(asset, findFieldChanges(ASSET_FIELDS, asset, fields));
  });
  return getAsset(context.db, actor.orgId, assetId);
}

export async function deleteAsset(
  context: ServerContext,
  actor: Actor,
  assetId: string,
  requestId: string | undefined,
): Promise<void> {
  await runAdminWrite(
    context,
    actor,
    { action: 'asset.delete', requestId },
    async ({ transaction }) => {
      await lockRegister(transaction, actor.orgId);
      const asset = await lockAsset(transaction, actor.orgId, assetId);
      if (asset.device) {
        throw new ApiError(
          'conflict',
          `This asset cannot be deleted, because the device '${asset.device.name}' belongs to it`,
        );
      }
      await transaction
        .deleteFrom('assets')
        .where('id', '=', assetId)
        .execute();
      return describeWrite(asset, listChanges(applyInput(asset, {}), null));
    },
  );
}
