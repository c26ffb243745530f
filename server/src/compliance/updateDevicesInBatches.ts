import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { lockDevices } from '../devices/lockDevices';

const BATCH_SIZE = 1000;

/** Runs `updateDevices` on locked batches, one transaction each, so that a job delays no check-in for long. */
export async function updateDevicesInBatches(
  { db, clock }: ServerContext,
  deviceIds: readonly string[],
  updateDevices: (
    transaction: DatabaseTransaction,
    batchIds: readonly string[],
    now: Date,
  ) => Promise<unknown>,
): Promise<void> {
  for (let offset = 0; offset < deviceIds.length; offset += BATCH_SIZE) {
    const batchIds = deviceIds.slice(offset, offset + BATCH_SIZE);
    await db.transaction().execute(async transaction => {
      await lockDevices(transaction, batchIds);
      await updateDevices(transaction, batchIds, clock.now());
    });
  }
}
