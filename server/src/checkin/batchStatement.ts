import type { CheckinRequest } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import { hashToken } from '../auth/tokens';
import { buildAckStatement } from '../commands/finishCommands';
import {
  getInventoryColumns,
  VERSIONED_COLUMNS,
  VOLATILE_COLUMNS,
} from './inventoryColumns';

export interface Checkin {
  accessToken: string;
  request: CheckinRequest;
}

const IS_INVENTORY_UNCHANGED = sql.raw(
  VERSIONED_COLUMNS.map(
    column =>
      `devices.${column} IS NOT DISTINCT FROM (request.inventory).${column}`,
  ).join(' AND '),
);

const VOLATILE_ASSIGNMENTS = sql.raw(
  VOLATILE_COLUMNS.map(
    column => `${column} = (unchanged.inventory).${column}`,
  ).join(', '),
);

/**
 * Selects the device of one `request` row when its token is valid, its report equals what is stored
 * and its acks leave no command open.
 * SKIP LOCKED keeps a batch from waiting for, or deadlocking with, another transaction.
 * The session is a subquery, because a locking query would execute the view's unused joins.
 */
function selectUnchangedDevice(now: Date): RawBuilder<unknown> {
  return sql`
    SELECT devices.id AS device_id, devices.sync_version
    FROM devices
    WHERE devices.id = (
        SELECT device_id FROM session_details
        WHERE access_token_hash = decode(request.token_hash, 'hex')
          AND NOT is_enrollment_closed AND NOT is_revoked AND access_expires_at > ${now}
      )
      AND ${IS_INVENTORY_UNCHANGED}
      AND (request.location_permission IS NULL OR request.location_permission = devices.location_permission)
      AND (request.period_start IS NULL OR (request.home_mb, request.roaming_mb) = (
        SELECT home_mb, roaming_mb FROM usage_samples
        WHERE device_id = devices.id AND period_start = request.period_start
      ))
      AND NOT EXISTS (
        SELECT FROM commands
        WHERE device_id = devices.id AND done_at IS NULL
          AND NOT (state = 'delivered' AND id = ANY(request.acked_command_ids))
      )
    FOR NO KEY UPDATE OF devices SKIP LOCKED
  `;
}

/**
 * Authenticates and saves the unchanged ones among `checkins`, and returns their `request_index`
 * and `sync_version`. The text is the same for every batch, so it can be prepared.
 */
export function buildBatchStatement(
  checkins: readonly Checkin[],
  now: Date,
): RawBuilder<unknown> {
  const requests = checkins.map(({ accessToken, request }, index) => ({
    request_index: index,
    token_hash: hashToken(accessToken).toString('hex'),
    sync_version: request.sync_version,
    inventory: getInventoryColumns(request.inventory),
    location_permission: request.location_permission,
    acked_command_ids: request.acked_command_ids,
    ...request.usage,
  }));
  const acks = sql`SELECT device_id, unnest(acked_command_ids) AS command_id FROM unchanged`;
  // sync_version is compared outside LATERAL, so that the planner expects few rows and updates by index.
  return sql`
    WITH unchanged AS (
      SELECT request.*, device.device_id
      FROM jsonb_to_recordset(${JSON.stringify(requests)}) AS request (
        request_index integer, token_hash text, sync_version bigint, inventory devices,
        location_permission text, acked_command_ids uuid[],
        period_start date, home_mb integer, roaming_mb integer
      )
      JOIN LATERAL (${selectUnchangedDevice(now)}) AS device USING (sync_version)
    ), acked_commands AS (
      ${buildAckStatement(acks, now)}
    )
    UPDATE devices SET last_checkin = ${now}, ${VOLATILE_ASSIGNMENTS}
    FROM unchanged
    WHERE devices.id = unchanged.device_id
    RETURNING unchanged.request_index, devices.sync_version
  `;
}
