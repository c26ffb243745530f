import type { DeviceCount, DeviceFilter } from '@tabard/contract';
import type { ServerContext } from '../context';
import { matchDeviceFilter } from '../deviceFilter/matchDeviceFilter';

export function countDevices(
  { db, clock }: ServerContext,
  orgId: string,
  filter: DeviceFilter,
): Promise<DeviceCount> {
  return db
    .selectFrom('devices')
    .select(db.fn.countAll<number>().as('device_count'))
    .where(matchDeviceFilter(orgId, filter, clock.now()))
    .executeTakeFirstOrThrow();
}
