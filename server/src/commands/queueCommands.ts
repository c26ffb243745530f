import type { CommandResult, CommandType } from '@tabard/contract';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';

/** A device has at most one open command of these types. A second request joins the open one. */
const SINGLETON_TYPES: readonly CommandType[] = ['inventory', 'retire'];

const BULK_COMMAND_COUNT = 5000;

interface CommandRequest {
  type: CommandType;
  issuedBy: string;
  messageId?: string;
}

/**
 * Returns the number of commands created. It leaves `sync_version` as it is, because a check-in
 * that finds an open command always returns the full view.
 */
export async function queueCommands(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  { type, issuedBy, messageId }: CommandRequest,
  now: Date,
): Promise<number> {
  const initialResult: CommandResult | null =
    type === 'inventory' ? { changes: [] } : null;
  const { numAffectedRows } = await sql`
    INSERT INTO commands (device_id, type, message_id, issued_by, created_at, result)
    SELECT device_id, ${type}, ${messageId ?? null}, ${issuedBy}, ${now}, ${initialResult}
    FROM (
      SELECT unnest(${deviceIds}::uuid[]) AS device_id
      EXCEPT
      SELECT device_id FROM commands
      WHERE ${SINGLETON_TYPES.includes(type)}
        AND ${matchAnyId('device_id', deviceIds)} AND type = ${type} AND done_at IS NULL
    ) AS recipients
  `.execute(transaction);
  const createdCount = Number(numAffectedRows);
  if (createdCount >= BULK_COMMAND_COUNT) {
    // Check-in's prepared statement would keep a small table's sequential scan until autovacuum runs.
    await sql`ANALYZE (SKIP_LOCKED) commands`.execute(transaction);
  }
  return createdCount;
}
