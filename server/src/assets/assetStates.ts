import type {
  AssetState,
  AssetStateChange,
  AssetStateResult,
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
import { lockRegister } from './storedAssets';

/** Sets the state of the active devices' assets, in one statement. Returns the number that had another. */
export async function setAssetStates(
  write: AdminWrite,
  deviceIds: readonly string[],
  state: AssetState,
): Promise<number> {
  await lockRegister(write.transaction, write.orgId);
  const { rows } = await sql<{ device_id: string }>`
    WITH changed AS (
      UPDATE assets SET asset_state = ${state}
      FROM assets AS old
      WHERE old.id = assets.id AND ${matchAnyId('old.device_id', deviceIds)} AND old.asset_state <> ${state}
      RETURNING assets.id, assets.device_id, old.asset_state AS old_state
    ), events AS (
      INSERT INTO device_events (device_id, type, field, old_value, new_value, actor_user_id, created_at)
      SELECT device_assets.device_id, 'field_changed', 'asset_state', old_state, ${state}, ${write.userId}, ${write.now}
      FROM changed JOIN device_assets ON asset_id = changed.id
    )
    SELECT device_id FROM changed
  `.execute(write.transaction);
  await queueReconciliation(
    write,
    rows.map(row => row.device_id),
  );
  return rows.length;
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
      const deviceIds = await listTargetDeviceIds(
        write.transaction,
        actor.orgId,
        target,
        write.now,
      );
      const changedCount = await setAssetStates(write, deviceIds, asset_state);
      return {
        result: { device_count: deviceIds.length, changed_count: changedCount },
        subject: await getDevicesSubject(write.transaction, deviceIds),
        changes: listChanges(null, { asset_state }),
        isUnchanged: changedCount === 0,
      };
    },
  );
}
