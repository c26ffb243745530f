import type { AssignedPolicy, Usage } from '@tabard/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { listAssignedPolicies } from '../policies/listAssignedPolicies';
import { getUsageSettings } from './getUsageSettings';

/** A device's current period and the limits that apply in it. */
export interface UsagePeriod extends Pick<
  Usage,
  'period_start' | 'home_limit_mb' | 'roaming_limit_mb'
> {
  device_id: string;
}

interface DeviceGroup {
  deviceIds: string[];
  policies: AssignedPolicy[];
}

/** Groups devices that have the same policies in the same order, and loads the policies once per group. */
async function groupDevicesByPolicies(
  db: Database,
  deviceIds: readonly string[],
): Promise<DeviceGroup[]> {
  const { rows } = await sql<{ ids: [string, ...string[]] }>`
    SELECT json_agg(device.id) AS ids
    FROM unnest(${deviceIds}::uuid[]) AS device (id)
    GROUP BY ARRAY(SELECT policy_id FROM policy_assignments WHERE device_id = device.id ORDER BY sequence_number)
  `.execute(db);
  const groupsByFirstDeviceId = new Map<string, DeviceGroup>(
    rows.map(({ ids }) => [ids[0], { deviceIds: ids, policies: [] }]),
  );
  const firstDeviceIds = [...groupsByFirstDeviceId.keys()];
  for (const policy of await listAssignedPolicies(db, firstDeviceIds)) {
    groupsByFirstDeviceId.get(policy.device_id)?.policies.push(policy);
  }
  return [...groupsByFirstDeviceId.values()];
}

/** The caller must have locked the devices, so that their assignments do not change between the queries. */
export async function listUsagePeriods(
  db: Database,
  deviceIds: readonly string[],
  timeZone: string,
  now: Date,
): Promise<UsagePeriod[]> {
  const groups = await groupDevicesByPolicies(db, deviceIds);
  const groupSettings = groups.map(group => ({
    ...getUsageSettings(group.policies),
    device_ids: group.deviceIds,
  }));
  const { rows } = await sql<UsagePeriod>`
    SELECT
      unnest(device_ids) AS device_id,
      get_usage_period_start(${now}, ${timeZone}, period_start_day) AS period_start,
      home_limit_mb,
      roaming_limit_mb
    FROM json_to_recordset(${JSON.stringify(groupSettings)})
      AS settings (device_ids uuid[], period_start_day integer, home_limit_mb integer, roaming_limit_mb integer)
  `.execute(db);
  return rows;
}
