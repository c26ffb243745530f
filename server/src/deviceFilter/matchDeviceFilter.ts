import type { DeviceFilter, LastSeen } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import { matchSearchWords } from '../db/expressions';
import { addMilliseconds, DAY_MS } from '../time';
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

function matchLastSeen(lastSeen: LastSeen, now: Date): RawBuilder<boolean> {
  const { operator, ageDays } = LAST_SEEN_RANGES[lastSeen];
  return sql`devices.last_checkin ${operator} ${addMilliseconds(now, -ageDays * DAY_MS)}`;
}

/**
 * Every word of `term` must occur in the name, serial, asset tag or assigned user. A term of
 * punctuation alone normalises to nothing and would match the whole fleet, so it must occur
 * literally in the name.
 */
function matchDeviceSearch(term: string): RawBuilder<boolean> {
  return sql`(
    devices.id IN (SELECT device_id FROM device_search_texts WHERE ${matchSearchWords(term)})
    AND (normalize_search_text(${term}) <> '' OR strpos(devices.name, ${term}) > 0)
  )`;
}

function matchAssignedPolicy(policyId: string): RawBuilder<boolean> {
  return sql`devices.id IN (SELECT device_id FROM device_policies WHERE policy_id = ${policyId})`;
}

/** The condition on `devices` that the list, counts, summary, export and bulk actions share. */
export function matchDeviceFilter(
  orgId: string,
  filter: DeviceFilter,
  now: Date,
): RawBuilder<boolean> {
  const conditions = [sql`devices.org_id = ${orgId}`];
  for (const column of EQUALITY_COLUMNS) {
    if (filter[column] !== undefined) {
      conditions.push(sql`devices.${sql.ref(column)} = ${filter[column]}`);
    }
  }
  if (!filter.status) {
    conditions.push(sql`devices.status <> 'retired'`);
  }
  if (filter.last_seen) {
    conditions.push(matchLastSeen(filter.last_seen, now));
  }
  if (filter.reason_code) {
    conditions.push(sql`${filter.reason_code} = ANY(devices.reason_codes)`);
  }
  if (filter.warning_code) {
    conditions.push(matchWarning(filter.warning_code));
  }
  if (filter.policy_id) {
    conditions.push(matchAssignedPolicy(filter.policy_id));
  }
  if (filter.search) {
    conditions.push(matchDeviceSearch(filter.search));
  }
  return sql`(${sql.join(conditions, sql` AND `)})`;
}
