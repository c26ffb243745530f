import type { TrackedField } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import { CHECKIN_EXEMPT_STATES } from '../../deviceState/compliance';

const REPLAYED_FIELDS: readonly TrackedField[] = [
  'asset_tag',
  'hardware_serial',
  'purchase_date',
  'warranty_end_date',
  'cost_centre',
  'phone_number',
  'asset_state',
  'group',
  'status',
  'platform',
  'os_version',
  'model',
];

/** `devices`, with the fields of each one's asset and its group's id and name. */
export const CURRENT_DEVICES = sql`(
  SELECT devices.*, group_id, groups.name AS "group",
    asset_tag, hardware_serial, purchase_date, warranty_end_date, cost_centre, phone_number, asset_state
  FROM devices
  JOIN device_assets ON device_assets.device_id = devices.id AND device_assets.org_id = devices.org_id
  LEFT JOIN group_assignments ON group_assignments.device_id = devices.id
  LEFT JOIN groups ON groups.id = group_id
)`;

/**
 * The value that the first later change replaced, or else the last readable one: a value that
 * becomes unreadable writes no history.
 */
function selectPastValue(field: TrackedField): RawBuilder<unknown> {
  const lastValue = sql`coalesce(${sql.ref(field)}::text, last_readable_inventory ->> ${field})`;
  return sql`CASE WHEN old_values ? ${field} THEN old_values ->> ${field} ELSE ${lastValue} END AS ${sql.id(field)}`;
}

/**
 * A subquery with the column names of `devices` and the values just before `cutoff`, so that the
 * list's filters and sort orders apply to it. The name, storage and last check-in are current values.
 */
export function selectDevicesBefore(
  orgId: string,
  cutoff: string,
): RawBuilder<unknown> {
  const isInOrganisation = sql`device_id IN (SELECT id FROM device_ids)`;
  return sql`(
    WITH device_ids AS (
      SELECT id FROM devices WHERE org_id = ${orgId}
    ), past_enrollments AS (
      SELECT DISTINCT ON (device_id) device_id, user_id
      FROM enrollments
      WHERE ${isInOrganisation} AND started_at < ${cutoff}
      ORDER BY device_id, sequence_number DESC
    ), later_changes AS (
      -- jsonb keeps the last value of a repeated key, which in this order is the earliest change's.
      SELECT device_id, jsonb_object_agg(field, old_value ORDER BY id DESC) AS old_values,
        (array_agg(subject ORDER BY id) FILTER (WHERE field = 'group'))[1]::uuid AS old_group_id
      FROM device_events
      WHERE ${isInOrganisation} AND field = ANY(${REPLAYED_FIELDS}) AND created_at >= ${cutoff}
      GROUP BY device_id
    ), open_reasons AS (
      -- When a tablet returns to use, its new overdue reason starts at the original deadline. That
      -- overlaps the days when it was exempt, and its reason from before them.
      SELECT device_id, code, message, min(id) AS id
      FROM compliance_reasons LEFT JOIN later_changes USING (device_id)
      WHERE ${isInOrganisation} AND started_at < ${cutoff} AND (resolved_at IS NULL OR resolved_at >= ${cutoff})
        AND (code = 'checkin_overdue' AND old_values ->> 'asset_state' = ANY(${CHECKIN_EXEMPT_STATES})) IS NOT TRUE
      GROUP BY device_id, code, subject, message
    ), past_reasons AS (
      SELECT
        device_id,
        CASE WHEN bool_and(code = 'action_pending') THEN 'pending' ELSE 'noncompliant' END AS compliance,
        array_agg(code) AS reason_codes,
        string_agg(message, '; ' ORDER BY id) AS reason_messages
      FROM open_reasons
      GROUP BY device_id
    )
    SELECT
      id, org_id, serial, name, storage_total_mb, storage_free_mb, last_checkin, warning_codes, enrollment_id,
      past_enrollments.user_id,
      ${sql.join(REPLAYED_FIELDS.map(selectPastValue))},
      CASE WHEN old_values ? 'group' THEN old_group_id ELSE group_id END AS group_id,
      coalesce(past_reasons.compliance, 'compliant') AS compliance,
      past_reasons.reason_codes, reason_messages
    FROM past_enrollments
    JOIN ${CURRENT_DEVICES} AS devices ON id = device_id
    LEFT JOIN later_changes USING (device_id)
    LEFT JOIN past_reasons USING (device_id)
  )`;
}
