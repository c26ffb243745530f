import type { DeviceTarget } from '@tabard/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { assertDevicesExist } from './assertDevicesExist';
import { matchDeviceFilter } from './matchDeviceFilter';

/** The conditions on `devices` that select a bulk action's devices. Throws 404 for an unknown or foreign id in `device_ids`. */
export async function matchDeviceTarget(
  db: Database,
  orgId: string,
  {
    device_ids: deviceIds,
    filter = {},
    excluded_device_ids: excludedIds,
  }: DeviceTarget,
  now: Date,
): Promise<Expression<SqlBool>[]> {
  const conditions = [
    matchDeviceFilter(orgId, filter, now),
    sql<boolean>`devices.status <> 'retired'`,
  ];
  if (deviceIds) {
    await assertDevicesExist(db, orgId, deviceIds);
    conditions.push(matchAnyId('devices.id', deviceIds));
  }
  if (excludedIds) {
    conditions.push(
      sql<boolean>`NOT (${matchAnyId('devices.id', excludedIds)})`,
    );
  }
  return conditions;
}
