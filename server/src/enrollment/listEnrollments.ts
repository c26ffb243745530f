import type { DeviceEnrollment, Page, PageQuery } from '@tabard/contract';
import type { Database } from '../db/database';
import { listPageNewestFirst } from '../db/listPage';
import { assertDevicesExist } from '../devices/assertDevicesExist';
import { selectMemberReference } from '../members/selectMemberReference';

export async function listEnrollments(
  db: Database,
  orgId: string,
  deviceId: string,
  pageQuery: PageQuery,
): Promise<Page<DeviceEnrollment>> {
  await assertDevicesExist(db, orgId, [deviceId]);
  const query = db
    .selectFrom('enrollments')
    .select([
      'id',
      'sequence_number',
      'started_at',
      'ended_at',
      selectMemberReference('enrollments.user_id').as('member'),
    ])
    .where('device_id', '=', deviceId);
  return listPageNewestFirst(query, 'sequence_number', pageQuery);
}
