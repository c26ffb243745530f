import type { DeviceFilter, LastSeen, ReasonCode } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import { addMilliseconds, DAY_MS } from '../time';
import { matchDeviceSearch } from './matchDeviceSearch';
import { matchWarning } from './matchWarning';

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

function matchOpenReason(code: ReasonCode): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM compliance_reasons WHERE device_id = devices.id AND code = ${code} AND resolved_at IS NULL
  )`;
}

function matchAssignedPolicy(policyId: string): RawBuilder<boolean> {
  return sql`devices.id IN (SELECT device_id FROM policy_assignments WHERE policy_id = ${policyId})`;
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
    conditions.push(matchOpenReason(filter.reason_code));
  }
  if (filter.warning_code) {
    conditions.push(matchWarning(filter.warning_code, now));
  }
  if (filter.policy_id) {
    conditions.push(matchAssignedPolicy(filter.policy_id));
  }
  if (filter.search) {
    conditions.push(matchDeviceSearch(filter.search));
  }
  return sql`(${sql.join(conditions, sql` AND `)})`;
}
