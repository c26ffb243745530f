import type { Usage, UsageTotals } from '@tabard/contract';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import { lockActiveDevice } from '../devices/lockDevices';
import { listAssignedPolicies } from '../policies/listAssignedPolicies';
import { getUsage } from './getUsage';
import { saveUsageSamples } from './saveUsageSamples';

export function setDeviceUsage(
  { db, clock }: ServerContext,
  { orgId, timeZone }: Session,
  deviceId: string,
  totals: UsageTotals,
): Promise<Usage> {
  const now = clock.now();
  return db.transaction().execute(async transaction => {
    await lockActiveDevice(transaction, orgId, deviceId);
    const policies = await listAssignedPolicies(transaction, [deviceId]);
    const usage = await getUsage(
      transaction,
      deviceId,
      policies,
      timeZone,
      now,
    );
    const sample = { ...usage, ...totals, device_id: deviceId };
    await saveUsageSamples(transaction, [sample], 'admin', now);
    return getUsage(transaction, deviceId, policies, timeZone, now);
  });
}
