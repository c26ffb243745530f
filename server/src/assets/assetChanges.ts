import type { AssetFields, AssetInput } from '@tabard/contract';
import { closeAlerts } from '../alerts/alerts';
import type { AdminWrite } from '../audit/adminWrite';
import { insertRows, updateRows } from '../db/bulkWrites';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import {
  findFieldChanges,
  recordDeviceEvents,
  type NewDeviceEvent,
} from '../deviceState/deviceEvents';
import { ASSET_FIELDS, listDeviceIds, type StoredAsset } from './storedAssets';

/** An admin's write or an enrollment. */
export type AssetWrite = Pick<
  AdminWrite,
  'transaction' | 'orgId' | 'userId' | 'now'
>;

export interface AssetChange {
  asset: StoredAsset;
  fields: AssetFields;
  /** For a link: the asset whose device moves to `asset`. */
  source?: StoredAsset;
}

export const BLANK_FIELDS: AssetFields = {
  asset_tag: null,
  hardware_serial: null,
  model: null,
  purchase_date: null,
  warranty_end_date: null,
  cost_centre: null,
  phone_number: null,
  asset_state: 'in_use',
};

// In a device's history, `model` is the one that the tablet reports.
const TRACKED_FIELDS = ASSET_FIELDS.filter(field => field !== 'model');

/** An undefined value of `input` keeps the field, and an empty one clears it. */
export function applyInput(
  oldFields: AssetFields,
  input: AssetInput,
): AssetFields {
  const entries = ASSET_FIELDS.map(field => [
    field,
    input[field] === undefined ? oldFields[field] : input[field] || null,
  ]);
  return Object.fromEntries(entries);
}

export function getNewAssetFields(input: AssetInput): AssetFields {
  return applyInput({ ...BLANK_FIELDS, asset_state: 'in_stock' }, input);
}

/** Without a tag or serial of its own, `source` describes the same tablet as `target`. */
export function isSameTablet(
  source: StoredAsset,
  target: StoredAsset,
): boolean {
  return (
    source.asset_tag === null &&
    (source.hardware_serial === null || target.hardware_serial === null)
  );
}

/** Moves the device of `source` to `target`, with its state. The same tablet's other fields fill the empty ones. */
export function planLink(
  source: StoredAsset,
  target: StoredAsset,
): AssetChange {
  const fallback = isSameTablet(source, target) ? source : BLANK_FIELDS;
  const input = Object.fromEntries(
    ASSET_FIELDS.map(field => [field, target[field] ?? undefined]),
  );
  return {
    asset: target,
    source,
    fields: applyInput(fallback, { ...input, asset_state: source.asset_state }),
  };
}

function listMovedDeviceIds(
  source: StoredAsset,
  target: StoredAsset,
): string[] {
  const deviceIds = listDeviceIds(source);
  return isSameTablet(source, target) ? deviceIds : deviceIds.slice(0, 1);
}

async function saveLinks(
  transaction: DatabaseTransaction,
  changes: readonly AssetChange[],
): Promise<void> {
  const mergedIds: string[] = [];
  const sources: { id: string; deviceIds: string[] }[] = [];
  const targets: typeof sources = [];
  for (const { asset, source } of changes) {
    if (source) {
      targets.push({
        id: asset.id,
        deviceIds: [
          ...listMovedDeviceIds(source, asset),
          ...listDeviceIds(asset),
        ],
      });
      if (isSameTablet(source, asset)) {
        mergedIds.push(source.id);
      } else {
        sources.push({ id: source.id, deviceIds: source.earlier_device_ids });
      }
    }
  }
  if (targets.length === 0) {
    return;
  }

  const keptAssets = [...sources, ...targets];
  await transaction
    .deleteFrom('earlier_devices')
    .where(
      matchAnyId('asset_id', [
        ...mergedIds,
        ...keptAssets.map(asset => asset.id),
      ]),
    )
    .execute();
  await transaction
    .deleteFrom('assets')
    .where(matchAnyId('id', mergedIds))
    .execute();
  // device_id is unique, so a device leaves its source before it joins its target.
  for (const assets of [sources, targets]) {
    const rows = assets.map(({ id, deviceIds }) => ({
      id,
      device_id: deviceIds[0] ?? null,
    }));
    await updateRows(transaction, 'assets', ['id'], rows);
  }
  await insertRows(
    transaction,
    'earlier_devices',
    keptAssets.flatMap(({ id, deviceIds }) =>
      deviceIds.slice(1).map(device_id => ({ device_id, asset_id: id })),
    ),
  );
}

function listFieldEvents(
  device_id: string,
  oldFields: AssetFields,
  newFields: AssetFields,
  actor_user_id: string | null,
): NewDeviceEvent[] {
  return findFieldChanges(TRACKED_FIELDS, oldFields, newFields).map(change => ({
    device_id,
    type: 'field_changed',
    actor_user_id,
    ...change,
  }));
}

function listEvents(
  { asset, fields, source }: AssetChange,
  actor_user_id: string | null,
): NewDeviceEvent[] {
  const events = listDeviceIds(asset).flatMap(deviceId =>
    listFieldEvents(deviceId, asset, fields, actor_user_id),
  );
  if (source) {
    for (const device_id of listMovedDeviceIds(source, asset)) {
      events.push(
        { device_id, type: 'asset_linked', subject: asset.name, actor_user_id },
        ...listFieldEvents(device_id, source, fields, actor_user_id),
      );
    }
  }
  return events;
}

function queueSearchTextRefresh(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
): Promise<void> {
  return insertRows(
    transaction,
    'reconciliation_queue',
    deviceIds.map(device_id => ({ device_id, is_asset_changed: true })),
  );
}

/** Gives an earlier device of `asset` a blank asset of its own. */
export async function detachEarlierDevice(
  { transaction, orgId, userId, now }: AssetWrite,
  deviceId: string,
  asset: StoredAsset,
): Promise<void> {
  await transaction
    .deleteFrom('earlier_devices')
    .where('device_id', '=', deviceId)
    .execute();
  await transaction
    .insertInto('assets')
    .values({ org_id: orgId, device_id: deviceId })
    .execute();
  await recordDeviceEvents(
    transaction,
    listFieldEvents(deviceId, asset, BLANK_FIELDS, userId),
    now,
  );
  await queueSearchTextRefresh(transaction, [deviceId]);
}

/** Drops the tags that were entered when the assets' devices enrolled, with their alerts. */
export async function clearClaimedTags(
  { transaction, now }: AssetWrite,
  assets: readonly StoredAsset[],
): Promise<void> {
  const claimingAssets = assets.filter(
    asset => asset.claimed_asset_tag !== null,
  );
  if (claimingAssets.length > 0) {
    await updateRows(
      transaction,
      'assets',
      ['id'],
      claimingAssets.map(({ id }) => ({ id, claimed_asset_tag: null })),
    );
    await closeAlerts(
      transaction,
      'asset_tag_unlinked',
      claimingAssets.flatMap(listDeviceIds),
      now,
    );
  }
}

/**
 * Saves changes to locked assets. Records each change in the history of
 * the asset's devices, and returns the ids of those devices for the caller to reconcile.
 */
export async function saveAssetChanges(
  write: AssetWrite,
  changes: readonly AssetChange[],
): Promise<string[]> {
  const { transaction, userId, now } = write;
  await clearClaimedTags(
    write,
    changes.flatMap(({ asset, fields, source }) => {
      if (source) {
        return [source, asset];
      }
      return fields.asset_tag === asset.asset_tag ? [] : [asset];
    }),
  );
  await saveLinks(transaction, changes);
  await updateRows(
    transaction,
    'assets',
    ['id'],
    changes.map(({ asset, fields }) => ({ id: asset.id, ...fields })),
  );
  await recordDeviceEvents(
    transaction,
    changes.flatMap(change => listEvents(change, userId)),
    now,
  );
  const deviceIds = changes.flatMap(({ asset, source }) => [
    ...listDeviceIds(asset),
    ...(source ? listDeviceIds(source) : []),
  ]);
  await queueSearchTextRefresh(transaction, deviceIds);
  return deviceIds;
}
