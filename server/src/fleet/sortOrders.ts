import {
  idSchema,
  timestampInputSchema,
  type Device,
  type DeviceListQuery,
} from '@tabard/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import { NAME_ORDER, type SortOrder } from '../db/listPage';
import { decodeCursor } from '../http/pagination';

const checkinCursorSchema = z.tuple([timestampInputSchema, idSchema]);

export const SORT_ORDERS: Record<DeviceListQuery['sort'], SortOrder<Device>> = {
  name: NAME_ORDER,
  last_checkin: {
    orderBy: sql`last_checkin DESC, id DESC`,
    isIndexed: false,
    getSortKey: device => [device.last_checkin, device.id],
    matchRowsAfter(cursor) {
      const [lastCheckin, id] = decodeCursor(cursor, checkinCursorSchema);
      return sql`(last_checkin, id) < (${new Date(lastCheckin)}, ${id})`;
    },
  },
};
