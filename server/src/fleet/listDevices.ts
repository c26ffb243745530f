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
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database, Tables } from '../db/database';
import { matchAnyId } from '../db/expressions';
import {
  assertDevicesExist,
  matchDeviceTarget,
} from '../deviceFilter/deviceTarget';
import { listFilteredPage } from '../deviceFilter/filteredPage';
import {
  matchDeviceFilter,
  matchQueuedRetirement,
} from '../deviceFilter/matchDeviceFilter';
import { selectWarningCodes } from '../deviceFilter/warnings';
import { addReasonMessages, selectDevices } from '../deviceState/deviceView';
import { SORT_ORDERS } from './sortOrders';

const PREVIEW_NAME_COUNT = 3;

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
    .execute();
  return rows.map(({ asset, ...row }) =>
    addReasonMessages(Object.assign(row, asset)),
  );
}

export function listDevices(
  { db, clock }: ServerContext,
  orgId: string,
  { sort, search, cursor, limit, ...filter }: DeviceListQuery,
): Promise<Page<DeviceListItem>> {
  const now = clock.now();
  return listFilteredPage<DeviceListItem>(
    db,
    {
      table: 'devices',
      orgId,
      condition: matchDeviceFilter(orgId, filter, now),
      order: SORT_ORDERS[sort],
      loadItems: deviceIds => loadListItems(db, orgId, deviceIds, now),
    },
    { search, cursor, limit },
  );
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
