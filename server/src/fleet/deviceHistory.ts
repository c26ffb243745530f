import type {
  ComplianceHistoryEntry,
  DeviceEnrollment,
  DeviceEvent,
  Page,
  PageQuery,
} from '@tabard/contract';
import type { Database } from '../db/database';
import { selectMemberReference } from '../db/expressions';
import { listPageNewestFirst } from '../db/listPage';
import { assertDevicesExist } from '../deviceFilter/deviceTarget';

export async function listDeviceEvents(
  db: Database,
  orgId: string,
  deviceId: string,
  pageQuery: PageQuery,
): Promise<Page<DeviceEvent>> {
  await assertDevicesExist(db, orgId, [deviceId]);
  const query = db
    .selectFrom('device_events')
    .selectAll()
    .select(selectMemberReference('device_events.actor_user_id').as('actor'))
    .where('device_id', '=', deviceId);
  return listPageNewestFirst(query, 'id', pageQuery);
}

export async function listComplianceHistory(
  db: Database,
  orgId: string,
  deviceId: string,
  pageQuery: PageQuery,
): Promise<Page<ComplianceHistoryEntry>> {
  await assertDevicesExist(db, orgId, [deviceId]);
  const query = db
    .selectFrom('compliance_reasons')
    .selectAll()
    .where('device_id', '=', deviceId);
  return listPageNewestFirst(query, 'id', pageQuery);
}

export async function listEnrollments(
  db: Database,
  orgId: string,
  deviceId: string,
  pageQuery: PageQuery,
): Promise<Page<DeviceEnrollment>> {
  await assertDevicesExist(db, orgId, [deviceId]);
  const query = db
    .selectFrom('enrollments')
    .selectAll()
    .select(selectMemberReference('enrollments.user_id').as('member'))
    .where('device_id', '=', deviceId);
  return listPageNewestFirst(query, 'sequence_number', pageQuery);
}
