import type { DeviceTarget } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { ApiError, createNotFoundError } from '../http/ApiError';
import { matchDeviceFilter } from './matchDeviceFilter';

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

/** The condition on `devices` for a target, which has no retired devices. */
export function matchDeviceTarget(
  orgId: string,
  target: DeviceTarget,
  now: Date,
): RawBuilder<boolean> {
  const conditions = [
    matchDeviceFilter(orgId, target.filter ?? {}, now),
    sql`status <> 'retired'`,
  ];
  if (target.device_ids) {
    conditions.push(matchAnyId('id', target.device_ids));
  }
  if (target.excluded_device_ids) {
    conditions.push(sql`NOT (${matchAnyId('id', target.excluded_device_ids)})`);
  }
  return sql`${sql.join(conditions, sql` AND `)}`;
}

/**
 * Returns the sorted ids of the target's devices. Throws 404 for an unknown or foreign id in
 * `device_ids`, and 409 when their number is not `expected_device_count`.
 */
export async function listTargetDeviceIds(
  db: Database,
  orgId: string,
  target: DeviceTarget,
  now: Date,
): Promise<string[]> {
  await assertDevicesExist(db, orgId, target.device_ids ?? []);
  const { deviceIds } = await db
    .selectFrom('devices')
    .select(
      sql<string[]>`coalesce(json_agg(id ORDER BY id), '[]')`.as('deviceIds'),
    )
    .where(matchDeviceTarget(orgId, target, now))
    .executeTakeFirstOrThrow();

  const expectedCount = target.expected_device_count ?? deviceIds.length;
  if (deviceIds.length !== expectedCount) {
    throw new ApiError(
      'target_changed',
      `The number of matching devices changed from ${expectedCount.toLocaleString('en-US')} to ${deviceIds.length.toLocaleString('en-US')}, so nothing was done. Check the selection and try again.`,
    );
  }
  return deviceIds;
}
