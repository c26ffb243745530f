import {
  idSchema,
  timestampInputSchema,
  type DeviceListQuery,
} from '@tabard/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import { NAME_ORDER, type SortOrder } from '../db/listPage';
import { decodeCursor } from '../http/pagination';

const checkinCursorSchema = z.tuple([timestampInputSchema, idSchema]);

export const SORT_ORDERS: Record<DeviceListQuery['sort'], SortOrder> = {
  name: NAME_ORDER,
  last_checkin: {
    column: 'last_checkin',
    orderBy: sql`last_checkin DESC, id DESC`,
    isIndexed: false,
    matchRowsAfter(cursor) {
      const [lastCheckin, id] = decodeCursor(cursor, checkinCursorSchema);
      return sql`(last_checkin, id) < (${new Date(lastCheckin)}, ${id})`;
    },
  },
};
