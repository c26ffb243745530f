import type { CheckinRequest, CheckinResponse } from '@tabard/contract';
import DataLoader from 'dataloader';
import type { ServerContext } from '../context';
import { buildBatchStatement, type Checkin } from './batchStatement';
import { buildUnchangedResponse } from './checkinResponses';

const MAX_BATCH_SIZE = 100;

interface SavedCheckin {
  request_index: number;
  sync_version: number;
}

/** Resolves to null, for `runFullCheckin` to handle, unless the check-in is valid and unchanged. */
type UnchangedCheckinHandler = (
  checkin: Checkin,
) => Promise<CheckinResponse | null>;

function isBatchable(request: CheckinRequest): boolean {
  return (
    typeof request.sync_version === 'number' &&
    request.failed_commands.length === 0 &&
    request.locations.length === 0
  );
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
  return async checkin =>
    isBatchable(checkin.request) ? loader.load(checkin) : null;
}
