import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { ApiError, createNotFoundError } from '../http/ApiError';
import type { DeviceRow } from './facts';

/** Locks in id order, so that two callers cannot deadlock. */
export async function lockDevices(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
): Promise<void> {
  await transaction
    .selectFrom('devices')
    .select('id')
    .where(matchAnyId('id', deviceIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Throws 404 for an unknown or foreign device. */
export function lockDevice(
  transaction: DatabaseTransaction,
  orgId: string,
  deviceId: string,
): Promise<DeviceRow> {
  return transaction
    .selectFrom('devices')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('id', '=', deviceId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Device'));
}

/** Also throws 409 for a retired device. */
export async function lockActiveDevice(
  transaction: DatabaseTransaction,
  orgId: string,
  deviceId: string,
): Promise<DeviceRow> {
  const device = await lockDevice(transaction, orgId, deviceId);
  if (device.status === 'retired') {
    throw new ApiError('conflict', 'This device is retired');
  }
  return device;
}

/**
 * Every write to an organisation's policies, scopes, groups or assignments takes this first, so
 * that it sees the devices that the previous one added, and queues them. So does a retirement.
 * An enrollment takes it `shared`, because enrollments do not affect each other.
 */
export async function lockAssignments(
  transaction: DatabaseTransaction,
  orgId: string,
  mode: 'exclusive' | 'shared' = 'exclusive',
): Promise<void> {
  const lockFunction =
    mode === 'shared'
      ? sql`pg_advisory_xact_lock_shared`
      : sql`pg_advisory_xact_lock`;
  await sql`SELECT ${lockFunction}(hashtext('assignments'), hashtext(${orgId}))`.execute(
    transaction,
  );
}
