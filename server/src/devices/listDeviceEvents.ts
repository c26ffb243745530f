import type { DeviceEvent, Page, PageQuery } from '@tabard/contract';
import type { ServerContext } from '../context';
import { listPageNewestFirst } from '../db/listPage';
import { selectMemberReference } from '../members/selectMemberReference';
import { assertDevicesExist } from './assertDevicesExist';

export async function listDeviceEvents(
  { db }: ServerContext,
  orgId: string,
  deviceId: string,
  pageQuery: PageQuery,
): Promise<Page<DeviceEvent>> {
  await assertDevicesExist(db, orgId, [deviceId]);
  const query = db
    .selectFrom('device_events')
    .select([
      'id',
      'type',
      'field',
      'subject',
      'old_value',
      'new_value',
      'created_at',
      selectMemberReference('device_events.actor_user_id').as('actor'),
    ])
    .where('device_id', '=', deviceId);
  return listPageNewestFirst(query, 'id', pageQuery);
}
