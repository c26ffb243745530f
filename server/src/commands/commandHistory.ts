import type {
  Command,
  CommandListQuery,
  CommandResult,
  Page,
} from '@tabard/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../db/database';
import { selectMemberReference } from '../db/expressions';
import { listPageNewestFirst } from '../db/listPage';
import { assertDevicesExist } from '../deviceFilter/deviceTarget';
import { createNotFoundError } from '../http/ApiError';

type CommandRow = Command & { sequence_number: number };

function selectCommands(
  db: Database,
  orgId: string,
): SelectQueryBuilder<Tables, 'commands' | 'devices', CommandRow> {
  return db
    .selectFrom('commands')
    .innerJoin('devices', 'devices.id', 'commands.device_id')
    .select(eb => [
      'commands.id',
      'commands.sequence_number',
      'commands.device_id',
      'commands.type',
      'commands.state',
      'commands.created_at',
      'commands.delivered_at',
      'commands.done_at',
      'commands.failure_reason',
      'commands.cancellation_reason',
      // The stored result of an inventory request is incomplete until the command is done.
      sql<CommandResult | null>`CASE WHEN commands.state = 'done' THEN commands.result END`.as(
        'result',
      ),
      selectMemberReference('commands.issued_by').as('issued_by'),
      eb
        .selectFrom('messages')
        .select('title')
        .whereRef('messages.id', '=', 'commands.message_id')
        .as('message_title'),
    ])
    .where('devices.org_id', '=', orgId);
}

export function getCommand(
  db: Database,
  orgId: string,
  commandId: string,
): Promise<Command> {
  return selectCommands(db, orgId)
    .where('commands.id', '=', commandId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Command'));
}

export async function listCommands(
  db: Database,
  orgId: string,
  deviceId: string,
  { state, ...pageQuery }: CommandListQuery,
): Promise<Page<Command>> {
  await assertDevicesExist(db, orgId, [deviceId]);
  let query = selectCommands(db, orgId).where('device_id', '=', deviceId);
  if (state) {
    query = query.where('state', '=', state);
  }
  if (state === 'queued' || state === 'delivered') {
    // Implied by `state`, but PostgreSQL needs it to use the partial index commands_open.
    query = query.where('done_at', 'is', null);
  }
  return listPageNewestFirst(query, 'sequence_number', pageQuery);
}
