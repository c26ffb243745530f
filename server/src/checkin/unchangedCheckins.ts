import type { CheckinRequest, CheckinResponse } from '@tabard/contract';
import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';
import { hashToken } from '../auth/tokens';
import { buildAckStatement } from '../commands/finishCommands';
import type { ServerContext } from '../context';
import { buildUnchangedResponse } from './checkinResponses';
import {
  getInventoryColumns,
  VERSIONED_COLUMNS,
  VOLATILE_COLUMNS,
} from './inventoryColumns';

const MAX_BATCH_SIZE = 100;

interface Checkin {
  accessToken: string;
  request: CheckinRequest;
}

interface SavedCheckin {
  request_index: number;
  sync_version: number;
}

/** Resolves to null, for `runFullCheckin` to handle, unless the check-in is valid and unchanged. */
type UnchangedCheckinHandler = (
  checkin: Checkin,
) => Promise<CheckinResponse | null>;

const IS_INVENTORY_UNCHANGED = sql.raw(
  VERSIONED_COLUMNS.map(
    column =>
      `devices.${column} IS NOT DISTINCT FROM (requests.inventory).${column}`,
  ).join(' AND '),
);
const VOLATILE_ASSIGNMENTS = sql.raw(
  VOLATILE_COLUMNS.map(
    column => `${column} = (unchanged.inventory).${column}`,
  ).join(', '),
);

function buildBatchStatement(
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
  // SKIP LOCKED keeps a batch from waiting for, or deadlocking with, a transaction that holds one of its devices.
  return sql`
    WITH unchanged AS (
      SELECT requests.*, devices.id AS device_id
      FROM jsonb_to_recordset(${JSON.stringify(requests)}) AS requests (
        request_index integer, token_hash text, sync_version integer, inventory devices,
        location_permission text, acked_command_ids uuid[],
        period_start date, home_mb integer, roaming_mb integer
      )
      JOIN session_details ON access_token_hash = decode(requests.token_hash, 'hex')
      JOIN devices ON devices.id = session_details.device_id
      WHERE NOT is_enrollment_closed AND NOT is_revoked AND access_expires_at > ${now}
        AND devices.sync_version = requests.sync_version
        AND ${IS_INVENTORY_UNCHANGED}
        AND (requests.location_permission IS NULL OR requests.location_permission = devices.location_permission)
        AND (requests.period_start IS NULL OR (requests.home_mb, requests.roaming_mb) = (
          SELECT home_mb, roaming_mb FROM usage_samples
          WHERE device_id = devices.id AND period_start = requests.period_start
        ))
        AND NOT EXISTS (
          SELECT FROM commands
          WHERE device_id = devices.id AND done_at IS NULL
            AND NOT (state = 'delivered' AND id = ANY(requests.acked_command_ids))
        )
      FOR NO KEY UPDATE OF devices SKIP LOCKED
    ), acked_commands AS (
      ${buildAckStatement(sql`SELECT device_id, unnest(acked_command_ids) AS command_id FROM unchanged`, now)}
    )
    UPDATE devices SET last_checkin = ${now}, ${VOLATILE_ASSIGNMENTS}
    FROM unchanged
    WHERE devices.id = unchanged.device_id
    RETURNING unchanged.request_index, devices.sync_version
  `;
}

async function saveBatch(
  { db, pool, clock }: ServerContext,
  checkins: readonly Checkin[],
): Promise<(CheckinResponse | null)[]> {
  const now = clock.now();
  const statement = buildBatchStatement(checkins, now).compile(db);
  // Kysely cannot name a statement, and only a named statement is planned once per connection.
  const { rows } = await pool.query<SavedCheckin>({
    name: 'save_unchanged_checkins',
    text: statement.sql,
    values: [...statement.parameters],
  });
  const responses = new Map(
    rows.map(row => [
      row.request_index,
      buildUnchangedResponse(row.sync_version, now),
    ]),
  );
  return checkins.map((_checkin, index) => responses.get(index) ?? null);
}

/**
 * Most check-ins change nothing in the tablet's view, and at most ack commands. Those that arrive
 * in one event loop iteration are authenticated and saved by one statement.
 */
export function createUnchangedCheckinHandler(
  context: ServerContext,
): UnchangedCheckinHandler {
  const loader = new DataLoader(
    (checkins: readonly Checkin[]) => saveBatch(context, checkins),
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    },
  );
  return async checkin => {
    const { failed_commands: failures, locations } = checkin.request;
    return failures.length > 0 || locations.length > 0
      ? null
      : loader.load(checkin);
  };
}
