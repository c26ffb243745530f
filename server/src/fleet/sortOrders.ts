import {
  idSchema,
  timestampInputSchema,
  type Device,
  type DeviceListQuery,
} from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import type { Database } from '../db/database';
import { decodeCursor, nameCursorSchema } from '../http/pagination';

const MAX_INDEX_SCAN_ROWS = 2000;

interface SortOrder {
  orderBy: RawBuilder<unknown>;
  isIndexed: boolean;
  getSortKey(device: Device): unknown;
  matchRowsAfter(cursor: string): RawBuilder<boolean>;
}

const checkinCursorSchema = z.tuple([timestampInputSchema, idSchema]);

export const SORT_ORDERS: Record<DeviceListQuery['sort'], SortOrder> = {
  name: {
    orderBy: sql`devices.name COLLATE natural_order, devices.id`,
    isIndexed: true,
    getSortKey: device => [device.name, device.id],
    matchRowsAfter(cursor) {
      const [name, id] = decodeCursor(cursor, nameCursorSchema);
      return sql`(devices.name COLLATE natural_order, devices.id) > (${name}, ${id})`;
    },
  },
  last_checkin: {
    orderBy: sql`devices.last_checkin DESC, devices.id DESC`,
    isIndexed: false,
    getSortKey: device => [device.last_checkin, device.id],
    matchRowsAfter(cursor) {
      const [lastCheckin, id] = decodeCursor(cursor, checkinCursorSchema);
      return sql`(devices.last_checkin, devices.id) < (${new Date(lastCheckin)}, ${id})`;
    },
  },
};

/** Returns up to `limit + 1` ids. Only ids are selected, so that sorting a whole fleet moves narrow rows. */
export async function listSortedIds(
  db: Database,
  orgId: string,
  condition: RawBuilder<boolean>,
  { sort, cursor, limit }: Pick<DeviceListQuery, 'sort' | 'cursor' | 'limit'>,
): Promise<string[]> {
  const { orderBy, isIndexed, matchRowsAfter } = SORT_ORDERS[sort];
  const isAfterCursor = cursor ? matchRowsAfter(cursor) : sql`true`;
  const remainingRows = sql`SELECT * FROM devices WHERE org_id = ${orgId} AND ${isAfterCursor}`;
  async function listFirstIds(matches: RawBuilder<unknown>): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
      SELECT id FROM (${matches}) AS devices ORDER BY ${orderBy} LIMIT ${limit + 1}
    `.execute(db);
    return rows.map(row => row.id);
  }

  if (!isIndexed) {
    return listFirstIds(sql`${remainingRows} AND ${condition}`);
  }
  // PostgreSQL assumes that matches are spread evenly along the index, and scans all of it when they
  // are absent or clustered at its end. So the scan is bounded, and if it does not fill the page,
  // OFFSET 0 makes the planner filter before it sorts.
  const boundedScanIds = await listFirstIds(sql`
    SELECT * FROM (${remainingRows} ORDER BY ${orderBy} LIMIT ${MAX_INDEX_SCAN_ROWS}) AS devices WHERE ${condition}
  `);
  return boundedScanIds.length > limit
    ? boundedScanIds
    : listFirstIds(sql`${remainingRows} AND ${condition} OFFSET 0`);
}
