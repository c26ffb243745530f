import {
  MAX_TARGET_DEVICE_IDS,
  type DeviceCount,
  type DeviceFilter,
  type DeviceIds,
  type DeviceListItem,
  type DeviceListQuery,
  type DeviceTarget,
  type Page,
  type TargetPreview,
} from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database, Tables } from '../db/database';
import { matchAnyId } from '../db/expressions';
import {
  assertDevicesExist,
  matchDeviceTarget,
} from '../deviceFilter/deviceTarget';
import {
  matchDeviceFilter,
  matchQueuedRetirement,
} from '../deviceFilter/matchDeviceFilter';
import {
  matchDeviceSearch,
  matchExactText,
  matchPartialText,
} from '../deviceFilter/search';
import { selectWarningCodes } from '../deviceFilter/warnings';
import { addReasonMessages, selectDevices } from '../deviceState/deviceView';
import { createPage } from '../http/pagination';
import { listSortedIds, SORT_ORDERS } from './sortOrders';

const PREVIEW_NAME_COUNT = 3;
/** Marks a cursor that is still among the exact matches of a search. */
const EXACT_CURSOR_PREFIX = 'exact.';

// These subqueries are correlated with `devices`.

const ASSIGNED_USER = sql<DeviceListItem['assigned_user']>`(
  SELECT json_build_object('user_id', user_id, 'display_name', display_name, 'email', email)
  FROM members WHERE members.user_id = devices.user_id
)`;

const GROUP = sql<DeviceListItem['group']>`(
  SELECT json_build_object('id', id, 'name', name)
  FROM group_assignments JOIN groups ON groups.id = group_id WHERE device_id = devices.id
)`;

const ASSET = sql<
  Tables['device_assets']
>`(SELECT to_json(device_assets) FROM device_assets WHERE device_id = devices.id)`;

/** Returns the devices in the order of `deviceIds`. */
export async function loadListItems(
  db: Database,
  orgId: string,
  deviceIds: readonly string[],
  now: Date,
): Promise<DeviceListItem[]> {
  const rows = await selectDevices(db)
    .select([
      ASSIGNED_USER.as('assigned_user'),
      GROUP.as('group'),
      ASSET.as('asset'),
      matchQueuedRetirement().as('is_retire_queued'),
      selectWarningCodes(orgId, now).as('warning_codes'),
    ])
    .where(matchAnyId('id', deviceIds))
    .orderBy(sql`array_position(${deviceIds}::uuid[], id)`)
    .execute();
  return rows.map(({ asset, ...row }) =>
    addReasonMessages({ ...row, ...asset }),
  );
}

/** Returns up to `limit + 1` ids of each rank. An exact match has the term as its whole name, tag or serial. */
async function listRankedIds(
  db: Database,
  orgId: string,
  { sort, cursor = '', limit, search, ...filter }: DeviceListQuery,
  now: Date,
): Promise<[exactIds: string[], otherIds: string[]]> {
  const listIds = (
    condition: RawBuilder<boolean>,
    startCursor?: string,
  ): Promise<string[]> =>
    listSortedIds(
      db,
      orgId,
      sql`${matchDeviceFilter(orgId, filter, now)} AND ${condition}`,
      { sort, limit, cursor: startCursor },
    );
  if (!search) {
    return [[], await listIds(sql`true`, cursor)];
  }
  const exactMatch = matchDeviceSearch(search, matchExactText(search));
  const otherMatch = matchDeviceSearch(search, matchPartialText(search));
  if (cursor !== '' && !cursor.startsWith(EXACT_CURSOR_PREFIX)) {
    return [[], await listIds(otherMatch, cursor)];
  }
  return Promise.all([
    listIds(exactMatch, cursor.slice(EXACT_CURSOR_PREFIX.length)),
    listIds(otherMatch),
  ]);
}

export async function listDevices(
  { db, clock }: ServerContext,
  orgId: string,
  query: DeviceListQuery,
): Promise<Page<DeviceListItem>> {
  const { sort, limit } = query;
  const now = clock.now();
  const [exactIds, otherIds] = await listRankedIds(db, orgId, query, now);
  const deviceIds = [...exactIds, ...otherIds].slice(0, limit + 1);
  const page = createPage(
    await loadListItems(db, orgId, deviceIds, now),
    limit,
    SORT_ORDERS[sort].getSortKey,
  );
  return page.next_cursor && exactIds.length >= limit
    ? { ...page, next_cursor: EXACT_CURSOR_PREFIX + page.next_cursor }
    : page;
}

export function countDevices(
  { db, clock }: ServerContext,
  orgId: string,
  filter: DeviceFilter,
): Promise<DeviceCount> {
  return db
    .selectFrom('devices')
    .select(db.fn.countAll<number>().as('device_count'))
    .where(matchDeviceFilter(orgId, filter, clock.now()))
    .executeTakeFirstOrThrow();
}

export function listSelectableIds(
  { db, clock }: ServerContext,
  orgId: string,
  filter: DeviceFilter,
): Promise<DeviceIds> {
  return db
    .selectFrom('devices')
    .select([
      db.fn.countAll<number>().as('device_count'),
      sql<
        string[] | null
      >`CASE WHEN count(*) <= ${MAX_TARGET_DEVICE_IDS} THEN coalesce(to_json(array_agg(id)), '[]') END`.as(
        'device_ids',
      ),
    ])
    .where(matchDeviceTarget(orgId, { filter }, clock.now()))
    .executeTakeFirstOrThrow();
}

export async function previewTarget(
  { db, clock }: ServerContext,
  orgId: string,
  target: DeviceTarget,
): Promise<TargetPreview> {
  await assertDevicesExist(db, orgId, target.device_ids ?? []);
  const devices = db
    .selectFrom('devices')
    .where(matchDeviceTarget(orgId, target, clock.now()));
  const { orderBy } = SORT_ORDERS.name;
  const [{ device_count }, firstDevices, retired_devices] = await Promise.all([
    devices
      .select(db.fn.countAll<number>().as('device_count'))
      .executeTakeFirstOrThrow(),
    devices.select('name').orderBy(orderBy).limit(PREVIEW_NAME_COUNT).execute(),
    db
      .selectFrom('devices')
      .select(['id', 'name'])
      .where(matchAnyId('id', target.device_ids ?? []))
      .where('status', '=', 'retired')
      .orderBy(orderBy)
      .execute(),
  ]);
  return {
    device_count,
    device_names: firstDevices.map(device => device.name),
    retired_devices,
  };
}
