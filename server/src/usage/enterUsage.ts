import type { Usage, UsageEntry } from '@tabard/contract';
import { runAdminWrite, type Actor } from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import type { ServerContext } from '../context';
import { getDeviceView } from '../deviceState/deviceView';
import { lockActiveDevice } from '../deviceState/locks';
import { queueSuppliedUsage } from '../deviceState/reconciliationQueue';

/** Replaces the device's totals for its current period. */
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
      await queueSuppliedUsage(write, [{ id: deviceId, ...totals }], 'admin');
      return {
        result: null,
        subject: { type: 'device', id: deviceId, name },
        changes: listChanges({ home_mb, roaming_mb }, totals),
      };
    },
  );
  return (await getDeviceView(context.db, deviceId)).usage;
}
