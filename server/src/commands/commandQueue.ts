import type {
  AgentCommand,
  Command,
  CommandResult,
  CommandType,
} from '@tabard/contract';
import { sql } from 'kysely';
import type { AdminWrite } from '../audit/adminWrite';
import { selectRows } from '../db/bulkWrites';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { groupBy } from '../groupBy';

interface CommandRequest {
  type: CommandType;
  messageId?: string;
  result?: CommandResult;
}

export interface CommandOutcome {
  id: string;
  device_id: string;
  state: 'done' | 'failed';
  failure_reason: string | null;
}

export type OpenCommand = Pick<Command, 'id' | 'type' | 'state'>;

/** The open commands of the enclosing query's `devices` row that are meant for its enrollment. */
export const OPEN_COMMANDS = sql<OpenCommand>`
  SELECT id, type, state FROM commands
  WHERE device_id = devices.id AND enrollment_id = devices.enrollment_id AND done_at IS NULL
`;

/**
 * Returns the number of commands created. A second inventory or retire command joins the open one.
 * Locks no device, and leaves `sync_version` as it is: a check-in that delivers a command returns the view.
 */
export async function queueCommands(
  { transaction, userId, auditEventId, now }: AdminWrite,
  deviceIds: readonly string[],
  {
    type,
    messageId,
    result = type === 'inventory' ? { changes: [] } : undefined,
  }: CommandRequest,
): Promise<number> {
  const { numAffectedRows } = await sql`
    INSERT INTO commands (device_id, enrollment_id, type, message_id, result, issued_by, audit_event_id, created_at)
    SELECT id, enrollment_id, ${type}, ${messageId ?? null}, ${result ?? null}, ${userId}, ${auditEventId}, ${now}
    FROM devices WHERE ${matchAnyId('id', deviceIds)} AND status <> 'retired'
    ORDER BY id
    ON CONFLICT DO NOTHING
  `.execute(transaction);
  return Number(numAffectedRows);
}

/**
 * Marks the open commands as delivered, and returns them by device id in creation order. A retire
 * command is delivered alone, because the tablet then clears everything that it holds.
 */
export async function deliverCommands(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<Map<string, AgentCommand[]>> {
  if (deviceIds.length === 0) {
    return new Map();
  }
  const { rows } = await sql<AgentCommand & { device_id: string }>`
    WITH deliverable AS MATERIALIZED (
      SELECT open_commands.id FROM devices, LATERAL (
        ${OPEN_COMMANDS} ORDER BY type <> 'retire' FETCH FIRST ROW WITH TIES
      ) AS open_commands
      WHERE ${matchAnyId('devices.id', deviceIds)}
    ), delivered AS (
      UPDATE commands SET state = 'delivered', delivered_at = coalesce(delivered_at, ${now})
      WHERE id = ANY(ARRAY(SELECT id FROM deliverable)) AND state IN ('queued', 'delivered')
      RETURNING id, device_id, type, created_at, sequence_number
    )
    SELECT id, device_id, type, created_at FROM delivered ORDER BY sequence_number
  `.execute(transaction);
  return groupBy(rows, command => command.device_id);
}

/** Ignores the outcome of an unknown, foreign, undelivered or finished command. */
export async function finishCommands(
  transaction: DatabaseTransaction,
  outcomes: readonly CommandOutcome[],
  now: Date,
): Promise<void> {
  if (outcomes.length === 0) {
    return;
  }
  await sql`
    UPDATE commands SET state = outcomes.state, failure_reason = outcomes.failure_reason, done_at = ${now}
    FROM ${selectRows('commands', outcomes)} AS outcomes
    WHERE ${matchAnyId(
      'commands.id',
      outcomes.map(({ id }) => id),
    )}
      AND commands.id = outcomes.id AND commands.device_id = outcomes.device_id AND commands.state = 'delivered'
  `.execute(transaction);
}
