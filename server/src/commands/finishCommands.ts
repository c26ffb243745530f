import type { FailedCommand } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';

/**
 * `acks` is a query with the columns `device_id` and `command_id`. An ack for an unknown, foreign,
 * undelivered or finished command matches nothing.
 */
export function buildAckStatement(
  acks: RawBuilder<unknown>,
  now: Date,
): RawBuilder<unknown> {
  return sql`
    UPDATE commands SET state = 'done', done_at = ${now}
    FROM (${acks}) AS acks
    WHERE commands.id = acks.command_id
      AND commands.device_id = acks.device_id
      AND commands.state = 'delivered'
  `;
}

export async function ackCommands(
  transaction: DatabaseTransaction,
  deviceId: string,
  commandIds: readonly string[],
  now: Date,
): Promise<void> {
  await buildAckStatement(
    sql`SELECT ${deviceId}::uuid AS device_id, unnest(${commandIds}::uuid[]) AS command_id`,
    now,
  ).execute(transaction);
}

export async function failCommands(
  transaction: DatabaseTransaction,
  deviceId: string,
  failures: readonly FailedCommand[],
  now: Date,
): Promise<void> {
  await sql`
    UPDATE commands SET state = 'failed', done_at = ${now}, failure_reason = failures.reason
    FROM json_to_recordset(${JSON.stringify(failures)}) AS failures (id uuid, reason text)
    WHERE commands.id = failures.id
      AND commands.device_id = ${deviceId}
      AND commands.state = 'delivered'
  `.execute(transaction);
}

export async function cancelOpenCommands(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('commands')
    .set({ state: 'cancelled', done_at: now })
    .where(matchAnyId('device_id', deviceIds))
    .where('done_at', 'is', null)
    .execute();
}
