import type { DeviceTarget } from '@tabard/contract';
import type { Expression, Selectable, SqlBool } from 'kysely';
import { createEnrollmentClosedError } from '../auth/authenticateToken';
import type { AgentSession } from '../auth/Session';
import type { DatabaseTransaction, Tables } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { ApiError, createNotFoundError } from '../http/ApiError';
import { matchDeviceTarget } from './matchDeviceTarget';

/** Locks in id order, so that concurrent bulk actions cannot deadlock. */
async function lockMatchingDevices(
  transaction: DatabaseTransaction,
  conditions: Expression<SqlBool>[],
): Promise<string[]> {
  const devices = await transaction
    .selectFrom('devices')
    .select('id')
    .where(eb => eb.and(conditions))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return devices.map(device => device.id);
}

export async function lockDevices(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
): Promise<void> {
  await lockMatchingDevices(transaction, [matchAnyId('id', deviceIds)]);
}

/** Returns the ids of the target's devices that are not retired. */
export async function lockTargetDevices(
  transaction: DatabaseTransaction,
  orgId: string,
  target: DeviceTarget,
  now: Date,
): Promise<string[]> {
  const conditions = await matchDeviceTarget(transaction, orgId, target, now);
  return lockMatchingDevices(transaction, conditions);
}

/** Throws 404 for an unknown or foreign device, and 409 for a retired one. */
export async function lockActiveDevice(
  transaction: DatabaseTransaction,
  orgId: string,
  deviceId: string,
): Promise<void> {
  const { status } = await transaction
    .selectFrom('devices')
    .select('status')
    .where('org_id', '=', orgId)
    .where('id', '=', deviceId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Device'));
  if (status === 'retired') {
    throw new ApiError('conflict', 'This device is retired');
  }
}

/**
 * Throws 410 when the enrollment was closed after the request was authenticated.
 * The enrollment row is locked too, because PostgreSQL re-reads only locked rows after a lock wait.
 */
export function lockAgentDevice(
  transaction: DatabaseTransaction,
  session: AgentSession,
): Promise<Selectable<Tables['devices']>> {
  return transaction
    .selectFrom(['devices', 'enrollments'])
    .selectAll('devices')
    .where('devices.id', '=', session.deviceId)
    .where('enrollments.id', '=', session.enrollmentId)
    .where('enrollments.ended_at', 'is', null)
    .forNoKeyUpdate(['devices', 'enrollments'])
    .executeTakeFirstOrThrow(() => createEnrollmentClosedError());
}
