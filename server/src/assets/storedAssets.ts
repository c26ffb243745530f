import {
  assetFieldsSchema,
  type AssetFields,
  type Device,
} from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database, DatabaseTransaction } from '../db/database';
import { createNotFoundError } from '../http/ApiError';

export const ASSET_FIELDS = assetFieldsSchema.keyof().options;

/** No two assets of an organisation share a value of these, whatever its case. */
export const UNIQUE_FIELDS = ['asset_tag', 'hardware_serial'] as const;
export type UniqueField = (typeof UNIQUE_FIELDS)[number];

export interface StoredAsset extends AssetFields {
  id: string;
  name: string;
  claimed_asset_tag: string | null;
  /** The active device, or else the latest. */
  device: Pick<Device, 'id' | 'name' | 'status' | 'model'> | null;
  /** Newest first. */
  earlier_device_ids: string[];
}

export function getActiveDevice({
  device,
}: StoredAsset): StoredAsset['device'] {
  return device?.status === 'retired' ? null : device;
}

/** Newest first. */
export function listDeviceIds({
  device,
  earlier_device_ids,
}: StoredAsset): string[] {
  return device ? [device.id, ...earlier_device_ids] : [];
}

/** Whether the tag of `target` is enough to move the device of `source` to it. A retired device replaces no other. */
export function canLink(source: StoredAsset, target: StoredAsset): boolean {
  if (source.device === null || target.asset_state === 'lost') {
    return false;
  }
  return getActiveDevice(source)
    ? !getActiveDevice(target)
    : target.device === null;
}

/**
 * Every admin write to an organisation's assets takes this before any other lock, so that a check
 * for a duplicate holds until the commit. An enrollment takes it only to lock two existing assets.
 */
export async function lockRegister(
  transaction: DatabaseTransaction,
  orgId: string,
): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('assets'), hashtext(${orgId}))`.execute(
    transaction,
  );
}

/** The subquery hides the number of ids. For a few hundred, the planner would scan the whole table. */
function matchAssetIds(assetIds: readonly string[]): RawBuilder<boolean> {
  return sql`id = ANY(ARRAY(SELECT unnest(${assetIds}::uuid[])))`;
}

export async function loadAssets(
  db: Database,
  assetIds: readonly string[],
): Promise<StoredAsset[]> {
  const { rows } = await sql<StoredAsset>`
    SELECT id, name, claimed_asset_tag, ${sql.raw(ASSET_FIELDS.join(', '))},
      (
        SELECT json_build_object('id', id, 'name', name, 'status', status, 'model', model)
        FROM devices WHERE id = assets.device_id
      ) AS device,
      to_json(ARRAY(
        SELECT device_id FROM earlier_devices WHERE asset_id = assets.id
        ORDER BY (SELECT enrolled_at FROM devices WHERE id = device_id) DESC
      )) AS earlier_device_ids
    FROM assets WHERE ${matchAssetIds(assetIds)}
  `.execute(db);
  return rows;
}

/** Reads in a second statement, which sees the device of an enrollment that held a lock. */
async function lockAssets(
  transaction: DatabaseTransaction,
  assetIds: readonly string[],
): Promise<StoredAsset[]> {
  await transaction
    .selectFrom('assets')
    .select('id')
    .where(matchAssetIds(assetIds))
    .orderBy('id')
    .forUpdate()
    .execute();
  return loadAssets(transaction, assetIds);
}

/** Throws 404 for an unknown or foreign asset. */
export async function lockAsset(
  transaction: DatabaseTransaction,
  orgId: string,
  assetId: string,
): Promise<StoredAsset> {
  const rows = await transaction
    .selectFrom('assets')
    .select('id')
    .where('org_id', '=', orgId)
    .where('id', '=', assetId)
    .execute();
  const [asset] = await lockAssets(
    transaction,
    rows.map(row => row.id),
  );
  if (!asset) {
    throw createNotFoundError('Asset');
  }
  return asset;
}

export async function lockDeviceAsset(
  transaction: DatabaseTransaction,
  deviceId: string,
): Promise<StoredAsset> {
  const { asset_id } = await transaction
    .selectFrom('device_assets')
    .select('asset_id')
    .where('device_id', '=', deviceId)
    .executeTakeFirstOrThrow();
  const [asset] = await lockAssets(transaction, [asset_id]);
  // The import that held the lock may have moved the device to another asset.
  return asset && listDeviceIds(asset).includes(deviceId)
    ? asset
    : lockDeviceAsset(transaction, deviceId);
}

export async function lockAssetByValue(
  transaction: DatabaseTransaction,
  orgId: string,
  field: UniqueField,
  value: string,
): Promise<StoredAsset | undefined> {
  const rows = await transaction
    .selectFrom('assets')
    .select('id')
    .where('org_id', '=', orgId)
    .where(sql<boolean>`upper(${sql.ref(field)}) = upper(${value})`)
    .execute();
  const [asset] = await lockAssets(
    transaction,
    rows.map(row => row.id),
  );
  return asset;
}
