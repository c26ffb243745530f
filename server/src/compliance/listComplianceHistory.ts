import type { ComplianceHistoryEntry, Page, PageQuery } from '@tabard/contract';
import type { Database } from '../db/database';
import { assertDevicesExist } from '../devices/assertDevicesExist';
import { createPage, matchOlderRows } from '../http/pagination';

export async function listComplianceHistory(
  db: Database,
  orgId: string,
  deviceId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ComplianceHistoryEntry>> {
  await assertDevicesExist(db, orgId, [deviceId]);
  const query = db
    .selectFrom('compliance_reasons')
    .selectAll()
    .where('device_id', '=', deviceId)
    .where(matchOlderRows('id', cursor))
    .orderBy('id', 'desc')
    .limit(limit + 1);
  return createPage(await query.execute(), limit, reason => reason.id);
}
