import type { Database } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { createNotFoundError } from '../http/ApiError';

/** Throws 404 unless every id names a device of the organisation, retired or not. */
export async function assertDevicesExist(
  db: Database,
  orgId: string,
  deviceIds: readonly string[],
): Promise<void> {
  const { deviceCount } = await db
    .selectFrom('devices')
    .select(eb => eb.fn.countAll<number>().as('deviceCount'))
    .where('org_id', '=', orgId)
    .where(matchAnyId('id', deviceIds))
    .executeTakeFirstOrThrow();
  if (deviceCount < new Set(deviceIds).size) {
    throw createNotFoundError('Device');
  }
}
