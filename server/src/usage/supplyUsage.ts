import type {
  Usage,
  UsageEntry,
  UsageSource,
  UsageTotals,
} from '@tabard/contract';
import { sql } from 'kysely';
import {
  runAdminWrite,
  type Actor,
  type AdminWrite,
} from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import type { ServerContext } from '../context';
import { selectRows } from '../db/bulkWrites';
import { getDeviceView } from '../deviceState/deviceView';
import { lockActiveDevice } from '../deviceState/locks';
import {
  matchStaleState,
  queueSuppliedUsage,
} from '../deviceState/reconciliationQueue';

/** Replaces the devices' totals for their current period. Returns the number of devices whose totals differ. */
export async function supplyUsage(
  write: AdminWrite,
  totalsByDeviceId: ReadonlyMap<string, UsageTotals>,
  source: Exclude<UsageSource, 'device'>,
): Promise<number> {
  const devices = [...totalsByDeviceId].map(
    ([id, { home_mb, roaming_mb }]) => ({ id, home_mb, roaming_mb }),
  );
  // A stale device's stored totals may be those of an ended period, or about to be replaced.
  const { rows: changedDevices } = await sql<UsageTotals & { id: string }>`
    SELECT id, supplied.home_mb, supplied.roaming_mb
    FROM ${selectRows('devices', devices)} AS supplied JOIN devices USING (id)
    WHERE (supplied.home_mb, supplied.roaming_mb) IS DISTINCT FROM (devices.home_mb, devices.roaming_mb)
      OR ${matchStaleState(write.now)}
  `.execute(write.transaction);
  await queueSuppliedUsage(write, changedDevices, source);
  return changedDevices.length;
}

export async function enterUsage(
  context: ServerContext,
  actor: Actor,
  deviceId: string,
  { request_id: requestId, ...totals }: UsageEntry,
): Promise<Usage> {
  await runAdminWrite(
    context,
    actor,
    { action: 'usage.update', requestId },
    async write => {
      const { name, home_mb, roaming_mb } = await lockActiveDevice(
        write.transaction,
        write.orgId,
        deviceId,
      );
      await supplyUsage(write, new Map([[deviceId, totals]]), 'admin');
      return {
        result: null,
        subject: { type: 'device', id: deviceId, name },
        changes: listChanges({ home_mb, roaming_mb }, totals),
      };
    },
  );
  return (await getDeviceView(context.db, deviceId)).usage;
}
