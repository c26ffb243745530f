import type { ComplianceHistoryEntry, Page, PageQuery } from '@tabard/contract';
import type { Database } from '../db/database';
import { listPageNewestFirst } from '../db/listPage';
import { assertDevicesExist } from '../devices/assertDevicesExist';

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
