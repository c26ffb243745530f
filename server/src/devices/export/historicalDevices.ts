import type { TrackedField } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';

const REPLAYED_FIELDS: readonly TrackedField[] = [
  'asset_tag',
  'status',
  'platform',
  'os_version',
  'model',
];

/** The value that the first later change replaced, or the current value when nothing has changed since. */
function selectValueBefore(
  field: TrackedField,
  cutoff: string,
): RawBuilder<unknown> {
  const laterChanges = sql`
    FROM device_events WHERE device_id = devices.id AND field = ${field} AND created_at >= ${cutoff}
  `;
  return sql`
    CASE WHEN EXISTS (SELECT ${laterChanges})
      THEN (SELECT old_value ${laterChanges} ORDER BY id LIMIT 1)
      ELSE ${sql.ref(field)}
    END AS ${sql.id(field)}
  `;
}

/** A condition on `compliance_reasons`. */
export function matchReasonOpenBefore(cutoff: string): RawBuilder<boolean> {
  return sql`(started_at < ${cutoff} AND (resolved_at IS NULL OR resolved_at >= ${cutoff}))`;
}

/**
 * A subquery with the column names of `devices` and the values just before `cutoff`, so that the
 * list's filters and sort orders apply to it. The name, storage and last check-in have no history.
 */
export function selectDevicesBefore(cutoff: string): RawBuilder<unknown> {
  return sql`(
    SELECT
      id, org_id, serial, name, storage_total_mb, storage_free_mb, last_checkin,
      enrollment.user_id,
      ${sql.join(REPLAYED_FIELDS.map(field => selectValueBefore(field, cutoff)))},
      reason_codes,
      CASE
        WHEN reason_codes IS NULL THEN 'compliant'
        WHEN 'action_pending' = ALL(reason_codes) THEN 'pending'
        ELSE 'noncompliant'
      END AS compliance
    FROM devices
    CROSS JOIN LATERAL (
      SELECT user_id FROM enrollments
      WHERE device_id = devices.id AND started_at < ${cutoff}
      ORDER BY sequence_number DESC LIMIT 1
    ) AS enrollment
    CROSS JOIN LATERAL (
      SELECT array_agg(code) AS reason_codes FROM compliance_reasons
      WHERE device_id = devices.id AND ${matchReasonOpenBefore(cutoff)}
    ) AS reasons
  )`;
}
