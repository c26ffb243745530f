import type { AssetFields, AssetInput } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import { closeAlerts } from '../alerts/alerts';
import type { AdminWrite } from '../audit/adminWrite';
import { insertRows, selectRows, updateRows } from '../db/bulkWrites';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import {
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

type DeviceFields = AssetFields & { device_id: string };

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

function unnestTrackedValues(table: string): RawBuilder<string | null> {
  const values = TRACKED_FIELDS.map(field => `${table}.${field}::text`);
  return sql.raw(`unnest(ARRAY[${values.join(', ')}])`);
}

/** Queues `devices`, and records where their fields differ from the stored ones. It must precede the update. */
async function recordNewFields(
  { transaction, userId, now }: AssetWrite,
  devices: readonly DeviceFields[],
): Promise<void> {
  await sql`
    WITH new_rows AS (
      SELECT * FROM ${selectRows('device_assets', devices)}
    ), entries AS (
      INSERT INTO reconciliation_queue (device_id, is_search_text_stale) SELECT device_id, true FROM new_rows
    ), comparisons (device_id, field, old_value, new_value) AS (
      SELECT new_rows.device_id, unnest(${TRACKED_FIELDS}::text[]),
        ${unnestTrackedValues('old_rows')}, ${unnestTrackedValues('new_rows')}
      FROM new_rows, LATERAL (SELECT * FROM device_assets WHERE device_id = new_rows.device_id LIMIT 1) AS old_rows
    )
    INSERT INTO device_events (device_id, type, field, old_value, new_value, actor_user_id, created_at)
    SELECT device_id, 'field_changed', field, old_value, new_value, ${userId}, ${now}
    FROM comparisons WHERE old_value IS DISTINCT FROM new_value
  `.execute(transaction);
}

/** Each device of the change's assets, with the fields that it will have. */
function listDeviceFields({
  asset,
  fields,
  source,
}: AssetChange): DeviceFields[] {
  const devices = listDeviceIds(asset).map(device_id => ({
    device_id,
    ...fields,
  }));
  if (source) {
    const movedIds = listMovedDeviceIds(source, asset);
    for (const device_id of listDeviceIds(source)) {
      devices.push({
        device_id,
        ...(movedIds.includes(device_id) ? fields : source),
      });
    }
  }
  return devices;
}

function listLinkEvents(
  { asset, source }: AssetChange,
  actor_user_id: string | null,
): NewDeviceEvent[] {
  const movedIds = source ? listMovedDeviceIds(source, asset) : [];
  return movedIds.map(device_id => ({
    device_id,
    type: 'asset_linked',
    subject: asset.name,
    actor_user_id,
  }));
}

/** Gives an earlier device of `asset` a blank asset of its own. */
export async function detachEarlierDevice(
  write: AssetWrite,
  deviceId: string,
  asset: StoredAsset,
): Promise<void> {
  const { transaction, orgId } = write;
  await recordNewFields(write, [{ device_id: deviceId, ...BLANK_FIELDS }]);
  await transaction
    .deleteFrom('earlier_devices')
    .where('device_id', '=', deviceId)
    .where('asset_id', '=', asset.id)
    .execute();
  await transaction
    .insertInto('assets')
    .values({ org_id: orgId, device_id: deviceId })
    .execute();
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
 * Saves changes to locked assets. Records each change in the history of the asset's
 * devices, queues those devices, and returns their ids for the caller to reconcile.
 */
export async function saveAssetChanges(
  write: AssetWrite,
  changes: readonly AssetChange[],
): Promise<string[]> {
  if (changes.length === 0) {
    return [];
  }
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
  await recordDeviceEvents(
    transaction,
    changes.flatMap(change => listLinkEvents(change, userId)),
    now,
  );
  const devices = changes.flatMap(listDeviceFields);
  await recordNewFields(write, devices);
  await saveLinks(transaction, changes);
  await updateRows(
    transaction,
    'assets',
    ['id'],
    changes.map(({ asset, fields }) => ({ id: asset.id, ...fields })),
  );
  return devices.map(device => device.device_id);
}
