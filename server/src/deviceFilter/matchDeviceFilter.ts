import type { AssetState, DeviceFilter, LastSeen } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import { addMilliseconds, DAY_MS } from '../time';
import { matchSearch } from './search';
import { matchWarning } from './warnings';

const EQUALITY_COLUMNS = [
  'compliance',
  'status',
  'platform',
  'model',
  'os_version',
  'user_id',
] as const;

const LAST_SEEN_RANGES = {
  '24h': { operator: sql`>=`, ageDays: 1 },
  '7d': { operator: sql`>=`, ageDays: 7 },
  over_7d: { operator: sql`<`, ageDays: 7 },
  over_30d: { operator: sql`<`, ageDays: 30 },
};

/** A condition on `devices`. The console shows Lost in place of such a device's compliance. */
export const IS_LOST = sql<boolean>`(devices.id IN (
  SELECT device_id FROM assets WHERE asset_state = 'lost' AND device_id IS NOT NULL
))`;

function matchLastSeen(lastSeen: LastSeen, now: Date): RawBuilder<boolean> {
  const { operator, ageDays } = LAST_SEEN_RANGES[lastSeen];
  return sql`devices.last_checkin ${operator} ${addMilliseconds(now, -ageDays * DAY_MS)}`;
}

/** The collation compares the parts as numbers, and sorts a name such as `Baklava` after them. 17 is not below 17.0. */
function matchOlderOsVersion(version: string): RawBuilder<boolean> {
  return sql`devices.os_version COLLATE natural_order < ${version.replace(/(\.0+)+$/, '')}`;
}

function matchPolicy({
  policy_id,
  rollout_state,
}: DeviceFilter): RawBuilder<boolean> {
  const hasState = rollout_state
    ? sql`rollout_state = ${rollout_state}`
    : sql`true`;
  return sql`devices.id IN (SELECT device_id FROM device_policies WHERE policy_id = ${policy_id} AND ${hasState})`;
}

function matchGroup(groupId: string): RawBuilder<boolean> {
  return sql`devices.id IN (SELECT device_id FROM group_assignments WHERE group_id = ${groupId})`;
}

/** Nearly every asset is in use, so that state is found through the index of the others. */
function matchAssetState(
  orgId: string,
  state: AssetState,
): RawBuilder<boolean> {
  const assetOutOfUse = sql`
    SELECT FROM device_assets WHERE device_id = devices.id AND org_id = ${orgId} AND asset_state <> 'in_use'
  `;
  return state === 'in_use'
    ? sql`NOT EXISTS (${assetOutOfUse})`
    : sql`EXISTS (${assetOutOfUse} AND asset_state = ${state})`;
}

function matchUnreadMessage(messageId: string): RawBuilder<boolean> {
  return sql`devices.enrollment_id IN (
    SELECT enrollment_id FROM message_recipients WHERE message_id = ${messageId} AND read_at IS NULL
  )`;
}

export function matchQueuedRetirement(isQueued = true): RawBuilder<boolean> {
  return sql`${isQueued ? sql`EXISTS` : sql`NOT EXISTS`} (
    SELECT FROM commands WHERE enrollment_id = devices.enrollment_id AND type = 'retire' AND done_at IS NULL
  )`;
}

/** Only what `filter` names, without the conditions that `matchDeviceFilter` implies. */
export function matchCriteria(
  orgId: string,
  filter: DeviceFilter,
  now: Date,
): RawBuilder<boolean> {
  // A queued retirement has answered the unenroll request.
  const isRetireQueued =
    filter.is_retire_queued ??
    (filter.status === 'retire_requested' ? false : undefined);
  const conditions = [
    sql`true`,
    ...EQUALITY_COLUMNS.map(
      column =>
        filter[column] !== undefined &&
        sql`devices.${sql.ref(column)} = ${filter[column]}`,
    ),
    filter.last_seen && matchLastSeen(filter.last_seen, now),
    filter.os_version_below && matchOlderOsVersion(filter.os_version_below),
    filter.reason_code &&
      sql`${filter.reason_code} = ANY(devices.reason_codes)`,
    filter.warning_code && matchWarning(orgId, filter.warning_code, now),
    filter.policy_id && matchPolicy(filter),
    filter.group_id && matchGroup(filter.group_id),
    filter.asset_state && matchAssetState(orgId, filter.asset_state),
    filter.unread_message_id && matchUnreadMessage(filter.unread_message_id),
    isRetireQueued !== undefined && matchQueuedRetirement(isRetireQueued),
    filter.search && matchSearch('devices', filter.search),
  ];
  return sql`(${sql.join(conditions.filter(Boolean), sql` AND `)})`;
}

/** The condition on `devices` that the list, counts, summary, export and bulk actions share. */
export function matchDeviceFilter(
  orgId: string,
  filter: DeviceFilter,
  now: Date,
): RawBuilder<boolean> {
  const { status, compliance, warning_code } = filter;
  const conditions = [
    sql`devices.org_id = ${orgId}`,
    // A retired device has neither compliance nor warnings.
    (!status || compliance || warning_code) && sql`devices.status <> 'retired'`,
    compliance && sql`NOT ${IS_LOST}`,
    matchCriteria(orgId, filter, now),
  ];
  return sql`(${sql.join(conditions.filter(Boolean), sql` AND `)})`;
}
