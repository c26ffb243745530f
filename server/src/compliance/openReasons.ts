import { reasonCodeSchema, type ComplianceReason } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';

/** The open reasons of the enclosing query's `devices` row as JSON, most severe first. */
export function selectOpenReasons(): RawBuilder<ComplianceReason[]> {
  return sql<ComplianceReason[]>`(
    SELECT coalesce(
      json_agg(
        json_build_object(
          'code', code,
          'message', message,
          'remediation', remediation,
          'started_at', to_char(started_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
          'action_item_id', action_item_id
        )
        ORDER BY array_position(${reasonCodeSchema.options}::text[], code), started_at, message
      ),
      '[]'
    )
    FROM compliance_reasons
    WHERE compliance_reasons.device_id = devices.id AND resolved_at IS NULL
  )`;
}
