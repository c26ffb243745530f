import type { DeviceListItem, DeviceListQuery, Page } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import { createPage } from '../http/pagination';
import { addReasonMessages, selectDevices } from './getDevice';
import { matchDeviceFilter } from './matchDeviceFilter';
import { SORT_ORDERS } from './sortOrders';

/** A JSON subquery that is correlated with `devices`. */
export function selectAssignedUser(): RawBuilder<
  DeviceListItem['assigned_user']
> {
  return sql`(
    SELECT json_build_object('user_id', user_id, 'display_name', display_name, 'email', email)
    FROM members WHERE members.user_id = devices.user_id
  )`;
}

export async function listDevices(
  { db, clock }: ServerContext,
  orgId: string,
  { sort, cursor, limit, ...filter }: DeviceListQuery,
): Promise<Page<DeviceListItem>> {
  const sortOrder = SORT_ORDERS[sort];
  // The page is chosen by id first, so that sorting a whole fleet moves narrow rows.
  let pageIds = db
    .selectFrom('devices')
    .select('id')
    .where(matchDeviceFilter(orgId, filter, clock.now()))
    .orderBy(sortOrder.orderBy)
    .limit(limit + 1);
  if (cursor) {
    pageIds = pageIds.where(sortOrder.matchRowsAfter(cursor));
  }
  const rows = await selectDevices(db)
    .select(selectAssignedUser().as('assigned_user'))
    .where('id', 'in', pageIds)
    .orderBy(sortOrder.orderBy)
    .execute();
  return createPage(rows.map(addReasonMessages), limit, sortOrder.getSortKey);
}
