import { createEnrollmentClosedError } from '../auth/authenticateToken';
import type { AgentSession } from '../auth/Session';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import type { DeviceRow } from './facts';
import { lockDevice } from './locks';
import { reconcileDevices } from './reconcileDevices';
import { listStaleDeviceIds } from './reconciliationQueue';

interface AgentWrite {
  transaction: DatabaseTransaction;
  device: DeviceRow;
  now: Date;
}

/**
 * Runs a tablet's request with its device locked and up to date. Throws 410 when the enrollment was
 * closed after the request was authenticated.
 */
export function runAgentWrite<Result>(
  { agentDb, clock }: ServerContext,
  { orgId, deviceId, enrollmentId }: AgentSession,
  applyWrite: (write: AgentWrite) => Promise<Result>,
): Promise<Result> {
  return agentDb.transaction().execute(async transaction => {
    let device = await lockDevice(transaction, orgId, deviceId);
    const now = clock.now();
    const staleIds = await listStaleDeviceIds(transaction, [deviceId], now);
    if (staleIds.length > 0) {
      await reconcileDevices(transaction, staleIds, now);
      // Reconciliation can complete a forced retirement.
      device = await lockDevice(transaction, orgId, deviceId);
    }
    if (device.enrollment_id !== enrollmentId) {
      throw createEnrollmentClosedError();
    }
    return applyWrite({ transaction, device, now });
  });
}
