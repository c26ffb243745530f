import {
  FAILURE_REASON_LABELS,
  LOCATION_DENIED_LABEL,
  PENDING_ACTION_STATES,
  type FailureReason,
} from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import { isUnexpired } from '../certificates/validity';
import { matchAnyId } from '../db/expressions';
import { hasLocationPolicy } from '../policies/locationPolicy';

const OVERDUE_DAYS = 7;
// In hours, because a day interval follows the daylight saving time of the database session.
const OVERDUE_INTERVAL = sql`make_interval(hours => ${sql.lit(OVERDUE_DAYS * 24)})`;
const OVERDUE_MESSAGE = `No check-in for more than ${OVERDUE_DAYS} days`;

// The employee and the admin read the same remediation.
const OVERDUE_REMEDIATION =
  'Connect the tablet to the internet and open Tabard to check in.';
const LOCATION_REMEDIATION =
  "Allow location access for Tabard in the tablet's settings.";
const PENDING_REMEDIATION = 'Install it from Actions on the tablet.';
const FAILURE_REMEDIATIONS: Record<FailureReason, string> = {
  hash_mismatch: 'Download it again from Actions on the tablet.',
  install_failed: 'Install it again from Actions on the tablet.',
  passcode_missing:
    "Set a passcode in the tablet's settings, then install the profile again from Actions.",
};

/** Whether the enclosing query's `devices` row is overdue. */
export function isCheckinOverdue(now: Date): RawBuilder<boolean> {
  return sql<boolean>`devices.last_checkin < ${now}::timestamptz - ${OVERDUE_INTERVAL}`;
}

function selectItemReasons(
  deviceIds: readonly string[],
  now: Date,
): RawBuilder<unknown> {
  return sql`
    SELECT
      device_id,
      CASE state WHEN 'failed' THEN 'payload_failed' ELSE 'action_pending' END AS code,
      action_items.id AS action_item_id,
      payloads.name || CASE state
        WHEN 'failed' THEN ' failed: ' || (${FAILURE_REASON_LABELS}::jsonb ->> failure_reason)
        ELSE ' is not installed yet'
      END AS message,
      CASE state
        WHEN 'failed' THEN ${FAILURE_REMEDIATIONS}::jsonb ->> failure_reason
        ELSE ${PENDING_REMEDIATION}
      END AS remediation,
      ${now}::timestamptz AS started_at
    FROM action_items
    JOIN payloads ON payloads.id = action_items.payload_id
    JOIN devices ON devices.id = action_items.device_id
    WHERE ${matchAnyId('device_id', deviceIds)}
      AND devices.status <> 'retired'
      AND state IN ('failed', ${sql.join(PENDING_ACTION_STATES)})
      AND ${isUnexpired('payloads', now)}
  `;
}

function selectDeviceReasons(
  deviceIds: readonly string[],
  now: Date,
): RawBuilder<unknown> {
  return sql`
    SELECT devices.id, code, NULL, message, remediation, started_at
    FROM devices, LATERAL (
      SELECT 'checkin_overdue', ${OVERDUE_MESSAGE}, ${OVERDUE_REMEDIATION}, last_checkin + ${OVERDUE_INTERVAL}
      WHERE ${isCheckinOverdue(now)}
      UNION ALL
      SELECT 'location_permission_denied', ${LOCATION_DENIED_LABEL}, ${LOCATION_REMEDIATION}, ${now}
      WHERE location_permission = 'denied' AND ${hasLocationPolicy()}
    ) AS reasons (code, message, remediation, started_at)
    WHERE ${matchAnyId('devices.id', deviceIds)} AND devices.status <> 'retired'
  `;
}

/**
 * The compliance rule: one row for each reason that holds at `now`, with the columns device_id,
 * code, action_item_id, message, remediation and started_at.
 */
export function selectExpectedReasons(
  deviceIds: readonly string[],
  now: Date,
): RawBuilder<unknown> {
  return sql`${selectItemReasons(deviceIds, now)} UNION ALL ${selectDeviceReasons(deviceIds, now)}`;
}
