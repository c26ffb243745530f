import type { ComplianceHistoryEntry, Page, PageQuery } from '@tabard/contract';
import type { Database } from '../db/database';
import { assertDevicesExist } from '../devices/assertDevicesExist';
import {
  createPage,
  decodeCursor,
  sequenceCursorSchema,
} from '../http/pagination';

export async function listComplianceHistory(
  db: Database,
  orgId: string,
  deviceId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ComplianceHistoryEntry>> {
  await assertDevicesExist(db, orgId, [deviceId]);
  let query = db
    .selectFrom('compliance_reasons')
    .selectAll()
    .where('device_id', '=', deviceId)
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor !== undefined) {
    query = query.where('id', '<', decodeCursor(cursor, sequenceCursorSchema));
  }
  return createPage(await query.execute(), limit, reason => reason.id);
}
