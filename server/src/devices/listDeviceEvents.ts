import type { DeviceEvent, Page, PageQuery } from '@tabard/contract';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { ServerContext } from '../context';
import { createPage, matchOlderRows } from '../http/pagination';
import { assertDevicesExist } from './assertDevicesExist';

export async function listDeviceEvents(
  { db }: ServerContext,
  orgId: string,
  deviceId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<DeviceEvent>> {
  await assertDevicesExist(db, orgId, [deviceId]);
  const query = db
    .selectFrom('device_events')
    .select(eb => [
      'id',
      'type',
      'field',
      'subject',
      'old_value',
      'new_value',
      'created_at',
      jsonObjectFrom(
        eb
          .selectFrom('members')
          .select(['user_id', 'display_name'])
          .whereRef('user_id', '=', 'actor_user_id'),
      ).as('actor'),
    ])
    .where('device_id', '=', deviceId)
    .where(matchOlderRows('id', cursor))
    .orderBy('id', 'desc')
    .limit(limit + 1);
  return createPage(await query.execute(), limit, event => event.id);
}
