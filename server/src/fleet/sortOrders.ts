import {
  idSchema,
  timestampInputSchema,
  type Device,
  type DeviceListQuery,
} from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { decodeCursor, nameCursorSchema } from '../http/pagination';

interface SortOrder {
  orderBy: RawBuilder<unknown>;
  isIndexed: boolean;
  getSortKey(device: Device): unknown;
  matchRowsAfter(cursor: string): RawBuilder<boolean>;
}

const checkinCursorSchema = z.tuple([timestampInputSchema, idSchema]);

export const SORT_ORDERS: Record<DeviceListQuery['sort'], SortOrder> = {
  name: {
    orderBy: sql`lower(devices.name), devices.id`,
    isIndexed: true,
    getSortKey: device => [device.name, device.id],
    matchRowsAfter(cursor) {
      const [name, id] = decodeCursor(cursor, nameCursorSchema);
      return sql`(lower(devices.name), devices.id) > (lower(${name}), ${id})`;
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
