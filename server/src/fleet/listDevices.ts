import type { DeviceListItem, DeviceListQuery, Page } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import { matchAnyId } from '../db/expressions';
import { addReasonMessages, selectDevices } from '../deviceState/deviceView';
import { createPage } from '../http/pagination';
import { listPageIds } from './listPageIds';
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
  query: DeviceListQuery,
): Promise<Page<DeviceListItem>> {
  const { orderBy, getSortKey } = SORT_ORDERS[query.sort];
  const deviceIds = await listPageIds(db, orgId, query, clock.now());
  const rows = await selectDevices(db)
    .select(selectAssignedUser().as('assigned_user'))
    .where(matchAnyId('id', deviceIds))
    .orderBy(orderBy)
    .execute();
  return createPage(rows.map(addReasonMessages), query.limit, getSortKey);
}
