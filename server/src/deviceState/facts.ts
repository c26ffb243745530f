import assert from 'node:assert';
import type {
  ActionItem,
  AssetState,
  AssignedPolicy,
  ComplianceReason,
  Payload,
  Policy,
  PolicySettings,
} from '@tabard/contract';
import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { selectJsonArray } from '../db/jsonSelections';

/** Without a limit, a period is a calendar month. */
export const DEFAULT_PERIOD_START_DAY = 1;

export type DeviceRow = Selectable<Tables['devices']>;

export type UsageColumns = Pick<
  DeviceRow,
  'home_mb' | 'roaming_mb' | 'usage_source' | 'usage_recorded_at'
>;

export interface PayloadFacts extends Pick<
  Payload,
  'id' | 'kind' | 'type' | 'platform' | 'name' | 'subject' | 'expires_at'
> {
  is_supported: boolean;
  /** The same for every version of a policy's section, and for a certificate in any policy. */
  reason_subject: string;
}

export interface PolicyFacts extends Pick<
  PolicySettings,
  | 'id'
  | 'name'
  | 'version'
  | 'passcode_required'
  | 'min_passcode_len'
  | 'home_limit_mb'
  | 'roaming_limit_mb'
  | 'period_start_day'
  | 'location_interval_min'
  | 'min_ios_version'
  | 'min_android_version'
> {
  requeued_version: number;
  payloads: PayloadFacts[];
}

export interface IntendedPolicy extends Pick<
  AssignedPolicy,
  'source' | 'assigned_at'
> {
  policy_id: string;
  assigned_by: string | null;
}

export interface StoredPolicy extends Pick<AssignedPolicy, 'source'> {
  policy_id: string;
  policy_version: number;
  rollout_state: keyof Policy['rollout'] | null;
}

export interface StoredItem extends Pick<
  ActionItem,
  'id' | 'state' | 'failure_reason'
> {
  payload_id: string;
}

export interface OpenReason extends Omit<ComplianceReason, 'started_at'> {
  id: number;
  subject: string;
}

const DEVICE_COLUMNS = [
  'id',
  'org_id',
  'name',
  'status',
  'platform',
  'is_passcode_set',
  'passcode_confirmation',
  'location_permission',
  'last_checkin',
  'usage_period_start',
  'reached_limits',
  'sync_version',
] as const;

/** What admins asked for, what the tablet reported, and what was last derived from the two. */
export interface DeviceFacts extends Pick<
  DeviceRow,
  (typeof DEVICE_COLUMNS)[number]
> {
  /** The last version that was readable. */
  os_version: string | null;
  /** Null for a retired device whose asset has a later one. */
  asset_state: AssetState | null;
  usage: UsageColumns;
  /** Oldest first. */
  intendedPolicies: IntendedPolicy[];
  /** In the order in which they reached the device. */
  storedPolicies: StoredPolicy[];
  storedItems: StoredItem[];
  openReasons: OpenReason[];
}

export interface UsagePeriod {
  start_date: string;
  starts_at: string;
  ends_at: string;
}

/** The facts that a batch of devices shares. */
export interface SharedFacts {
  now: Date;
  /** Lacks a policy that was deleted after the devices were read. */
  policiesById: Map<string, PolicyFacts>;
  /** The period that contains `now`, in the organisation's time zone. */
  getUsagePeriod(orgId: string, startDay: number): UsagePeriod;
}

const SELECT_DEVICE_FACTS = sql`
  SELECT ${sql.raw(DEVICE_COLUMNS.join(', '))},
    coalesce(os_version, last_readable_inventory ->> 'os_version') AS os_version,
    (SELECT asset_state FROM assets WHERE device_id = devices.id) AS asset_state,
    json_build_object(
      'home_mb', home_mb, 'roaming_mb', roaming_mb, 'usage_source', usage_source, 'usage_recorded_at', usage_recorded_at
    ) AS usage,
    ${selectJsonArray(sql`
      SELECT policy_id, source, assigned_at, assigned_by FROM intended_policies
      WHERE device_id = devices.id ORDER BY sequence_number
    `)} AS "intendedPolicies",
    ${selectJsonArray(sql`
      SELECT policy_id, source, policy_version, rollout_state FROM device_policies
      WHERE device_id = devices.id ORDER BY sequence_number
    `)} AS "storedPolicies",
    ${selectJsonArray(sql`
      SELECT id, payload_id, state, failure_reason FROM action_items
      WHERE device_id = devices.id AND state <> 'cancelled'
    `)} AS "storedItems",
    ${selectJsonArray(sql`
      SELECT id, code, subject, message, remediation, action_item_id FROM compliance_reasons
      WHERE device_id = devices.id AND resolved_at IS NULL
    `)} AS "openReasons"
  FROM devices
`;

async function loadPolicies(
  db: Database,
  devices: DeviceFacts[],
): Promise<SharedFacts['policiesById']> {
  const policyIds = new Set<string>();
  for (const { intendedPolicies, storedPolicies } of devices) {
    for (const { policy_id } of [...intendedPolicies, ...storedPolicies]) {
      policyIds.add(policy_id);
    }
  }
  // One statement, so that each policy comes with the payloads of its own version.
  const { rows } = await sql<PolicyFacts>`
    SELECT id, name, version, requeued_version, passcode_required, min_passcode_len, home_limit_mb,
      roaming_limit_mb, period_start_day, location_interval_min, min_ios_version, min_android_version,
      ${selectJsonArray(sql`
        SELECT id, kind, type, payloads.platform, name, subject, payloads.expires_at, is_supported,
          type || ':' || coalesce(certificate_id, payloads.policy_id) AS reason_subject
        FROM policy_payloads JOIN payloads ON payloads.id = payload_id
        WHERE policy_payloads.policy_id = policies.id
        ORDER BY kind, name
      `)} AS payloads
    FROM policies WHERE ${matchAnyId('id', [...policyIds])}
  `.execute(db);
  return new Map(rows.map(policy => [policy.id, policy]));
}

export function getStoredStartDay({ usage_period_start }: DeviceFacts): number {
  return usage_period_start === null
    ? DEFAULT_PERIOD_START_DAY
    : new Date(usage_period_start).getUTCDate();
}

async function loadUsagePeriods(
  db: Database,
  devices: DeviceFacts[],
  policies: PolicyFacts[],
  now: Date,
): Promise<SharedFacts['getUsagePeriod']> {
  const startDays = new Set([
    DEFAULT_PERIOD_START_DAY,
    ...devices.map(getStoredStartDay),
    ...policies.map(policy => policy.period_start_day),
  ]);
  const orgIds = new Set(devices.map(device => device.org_id));
  const { rows } = await sql<UsagePeriod & { key: string }>`
    SELECT id || ':' || start_day AS key, start_date,
      start_date::timestamp AT TIME ZONE time_zone AS starts_at,
      (start_date + interval '1 month') AT TIME ZONE time_zone AS ends_at
    FROM organisations, unnest(${[...startDays]}::integer[]) AS start_day, get_usage_period_start(${now}, time_zone, start_day) AS start_date
    WHERE ${matchAnyId('id', [...orgIds])}
  `.execute(db);
  const periodsByKey = new Map(rows.map(period => [period.key, period]));
  return (orgId, startDay) => {
    const period = periodsByKey.get(`${orgId}:${startDay}`);
    assert(period, `No usage period for orgId ${orgId}, startDay ${startDay}`);
    return period;
  };
}

export async function loadFacts(
  db: Database,
  deviceIds: readonly string[],
  now: Date,
): Promise<{ devices: DeviceFacts[]; sharedFacts: SharedFacts }> {
  const { rows: devices } = await sql<DeviceFacts>`
    ${SELECT_DEVICE_FACTS} WHERE ${matchAnyId('id', deviceIds)} ORDER BY id
  `.execute(db);
  const policiesById = await loadPolicies(db, devices);
  const getUsagePeriod = await loadUsagePeriods(
    db,
    devices,
    [...policiesById.values()],
    now,
  );
  return { devices, sharedFacts: { now, policiesById, getUsagePeriod } };
}
