import type { DeviceListQuery } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import { matchDeviceFilter } from '../deviceFilter/matchDeviceFilter';
import { SORT_ORDERS } from './sortOrders';

const MAX_INDEX_SCAN_ROWS = 2000;

/** Returns up to `limit + 1` ids. Only ids are selected, so that sorting a whole fleet moves narrow rows. */
export async function listPageIds(
  db: Database,
  orgId: string,
  { sort, cursor, limit, ...filter }: DeviceListQuery,
  now: Date,
): Promise<string[]> {
  const { orderBy, isIndexed, matchRowsAfter } = SORT_ORDERS[sort];
  const isMatch = matchDeviceFilter(orgId, filter, now);
  const isAfterCursor = cursor ? matchRowsAfter(cursor) : sql`true`;
  const remainingRows = sql`SELECT * FROM devices WHERE org_id = ${orgId} AND ${isAfterCursor}`;
  async function listFirstIds(matches: RawBuilder<unknown>): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
      SELECT id FROM (${matches}) AS devices ORDER BY ${orderBy} LIMIT ${limit + 1}
    `.execute(db);
    return rows.map(row => row.id);
  }

  if (!isIndexed || Object.keys(filter).length === 0) {
    return listFirstIds(sql`${remainingRows} AND ${isMatch}`);
  }
  // PostgreSQL assumes that matches are spread evenly along the index, and scans all of it when they
  // are absent or clustered at its end. So the scan is bounded, and if it does not fill the page,
  // OFFSET 0 makes the planner filter before it sorts.
  const boundedScanIds = await listFirstIds(sql`
    SELECT * FROM (${remainingRows} ORDER BY ${orderBy} LIMIT ${MAX_INDEX_SCAN_ROWS}) AS devices WHERE ${isMatch}
  `);
  return boundedScanIds.length > limit
    ? boundedScanIds
    : listFirstIds(sql`${remainingRows} AND ${isMatch} OFFSET 0`);
}
