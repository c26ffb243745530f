import type {
  AssetState,
  AssetStateChange,
  AssetStateResult,
  AuditChange,
  AuditSubject,
  BulkAssetResult,
  BulkAssetUpdate,
} from '@tabard/contract';
import { sql } from 'kysely';
import {
  runAdminWrite,
  type Actor,
  type AdminWrite,
} from '../audit/adminWrite';
import { getDevicesSubject, listChanges } from '../audit/describeWrite';
import type { ServerContext } from '../context';
import { matchAnyId } from '../db/expressions';
import { listTargetDeviceIds } from '../deviceFilter/deviceTarget';
import { queueReconciliation } from '../deviceState/reconciliationQueue';
import { ApiError } from '../http/ApiError';
import { lockRegister } from './storedAssets';

interface ChangedAsset {
  id: string;
  name: string;
  device_id: string | null;
  old_state: AssetState;
}

/** Sets the state of the assets whose `idColumn` is among `ids`. Returns those that had another. */
async function updateStates(
  write: AdminWrite,
  idColumn: 'id' | 'device_id',
  ids: readonly string[],
  state: AssetState,
): Promise<ChangedAsset[]> {
  // The update then reads the state and devices that a concurrent enrollment has left.
  await sql`
    SELECT count(*) FROM (
      SELECT FROM assets WHERE ${matchAnyId(idColumn, ids)} ORDER BY id FOR NO KEY UPDATE
    ) AS locked
  `.execute(write.transaction);
  const { rows } = await sql<ChangedAsset>`
    WITH changed AS (
      UPDATE assets SET asset_state = ${state}
      FROM assets AS old
      WHERE old.id = assets.id AND ${matchAnyId(`old.${idColumn}`, ids)} AND old.asset_state <> ${state}
      RETURNING assets.id, assets.name, assets.device_id, old.asset_state AS old_state
    ), events AS (
      INSERT INTO device_events (device_id, type, field, old_value, new_value, actor_user_id, created_at)
      SELECT device_id, 'field_changed', 'asset_state', old_state, ${state}, ${write.userId}, ${write.now}
      FROM (
        SELECT device_id, old_state FROM changed WHERE device_id IS NOT NULL
        UNION ALL
        SELECT earlier_devices.device_id, old_state FROM changed JOIN earlier_devices ON asset_id = changed.id
      ) AS changed_devices
    )
    SELECT * FROM changed
  `.execute(write.transaction);
  await queueReconciliation(
    write,
    rows.flatMap(row => row.device_id ?? []),
  );
  return rows;
}

/** Sets the state of the active devices' assets, under `lockRegister`. Returns those that had another. */
export function setAssetStates(
  write: AdminWrite,
  deviceIds: readonly string[],
  state: AssetState,
): Promise<ChangedAsset[]> {
  return updateStates(write, 'device_id', deviceIds, state);
}

/** It has an old value only when all of `assets` had the same state. */
function describeStateChange(
  assets: readonly ChangedAsset[],
  asset_state: AssetState,
): AuditChange[] {
  const oldState = assets[0]?.old_state;
  const isShared = assets.every(asset => asset.old_state === oldState);
  return listChanges(isShared ? { asset_state: oldState } : null, {
    asset_state,
  });
}

export function changeAssetStates(
  context: ServerContext,
  actor: Actor,
  { asset_state, request_id: requestId, ...target }: AssetStateChange,
): Promise<AssetStateResult> {
  return runAdminWrite(
    context,
    actor,
    { action: 'asset.set_state', requestId },
    async write => {
      await lockRegister(write.transaction, actor.orgId);
      const deviceIds = await listTargetDeviceIds(
        write.transaction,
        actor.orgId,
        target,
        write.now,
      );
      const assets = await setAssetStates(write, deviceIds, asset_state);
      return {
        result: {
          device_count: deviceIds.length,
          changed_count: assets.length,
        },
        subject: await getDevicesSubject(
          write.transaction,
          assets.flatMap(asset => asset.device_id ?? []),
        ),
        changes: describeStateChange(assets, asset_state),
        isUnchanged: assets.length === 0,
      };
    },
  );
}

/** Throws 404 unless every id names an asset of the organisation. */
async function assertAssetsExist(
  { transaction, orgId }: AdminWrite,
  assetIds: readonly string[],
): Promise<void> {
  const { assetCount } = await transaction
    .selectFrom('assets')
    .select(eb => eb.fn.countAll<number>().as('assetCount'))
    .where('org_id', '=', orgId)
    .where(matchAnyId('id', assetIds))
    .executeTakeFirstOrThrow();
  if (assetCount < new Set(assetIds).size) {
    throw new ApiError(
      'not_found',
      'A selected asset no longer exists, so nothing was changed. Cancel the selection and choose again.',
    );
  }
}

/** Names a single asset, and counts several. */
function getAssetsSubject(assets: readonly ChangedAsset[]): AuditSubject {
  const [firstAsset] = assets;
  if (firstAsset && assets.length === 1) {
    return { type: 'asset', id: firstAsset.id, name: firstAsset.name };
  }
  const name = `${assets.length.toLocaleString('en-US')} assets`;
  return { type: 'asset', id: null, name };
}

/** Unlike a device target, `asset_ids` can name assets that never enrolled or whose device is retired. */
export function updateAssets(
  context: ServerContext,
  actor: Actor,
  { asset_ids, asset_state, request_id: requestId }: BulkAssetUpdate,
): Promise<BulkAssetResult> {
  const request = { action: 'asset.set_state', requestId } as const;
  return runAdminWrite(context, actor, request, async write => {
    await lockRegister(write.transaction, actor.orgId);
    await assertAssetsExist(write, asset_ids);
    const assets = await updateStates(write, 'id', asset_ids, asset_state);
    return {
      result: { changed_count: assets.length },
      subject: getAssetsSubject(assets),
      changes: describeStateChange(assets, asset_state),
      relatedIds: assets.flatMap(({ id, device_id }) =>
        device_id ? [id, device_id] : [id],
      ),
      isUnchanged: assets.length === 0,
    };
  });
}
