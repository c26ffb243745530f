import type { DeviceEnrollment, Page, PageQuery } from '@tabard/contract';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../db/database';
import { assertDevicesExist } from '../devices/assertDevicesExist';
import { createPage, matchOlderRows } from '../http/pagination';

export async function listEnrollments(
  db: Database,
  orgId: string,
  deviceId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<DeviceEnrollment>> {
  await assertDevicesExist(db, orgId, [deviceId]);
  const query = db
    .selectFrom('enrollments')
    .innerJoin('members', 'members.user_id', 'enrollments.user_id')
    .select(eb => [
      'id',
      'sequence_number',
      'started_at',
      'ended_at',
      jsonBuildObject({
        user_id: eb.ref('members.user_id'),
        display_name: eb.ref('members.display_name'),
      }).as('member'),
    ])
    .where('device_id', '=', deviceId)
    .where(matchOlderRows('sequence_number', cursor))
    .orderBy('sequence_number', 'desc')
    .limit(limit + 1);
  return createPage(await query.execute(), limit, row => row.sequence_number);
}
