import type { NewMessage } from '@tabard/contract';
import { sql } from 'kysely';
import type { Session } from '../auth/Session';
import { queueCommands } from '../commands/queueCommands';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';

/**
 * `deviceIds` are active devices that the caller has locked. Returns the message's id.
 * `sync_version` stays as it is: until the command is acked, every check-in returns the inbox.
 */
export async function queueMessage(
  transaction: DatabaseTransaction,
  session: Session,
  deviceIds: readonly string[],
  {
    title,
    body,
    priority,
    request_id,
  }: Pick<NewMessage, 'title' | 'body' | 'priority' | 'request_id'>,
  now: Date,
): Promise<string> {
  const { id: messageId } = await transaction
    .insertInto('messages')
    .values({
      org_id: session.orgId,
      title,
      body,
      priority,
      recipient_count: deviceIds.length,
      sent_by: session.userId,
      sent_at: now,
      request_id,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await sql`
    INSERT INTO message_recipients (enrollment_id, message_id)
    SELECT id, ${messageId} FROM enrollments
    WHERE ended_at IS NULL AND ${matchAnyId('device_id', deviceIds)}
    ORDER BY id
  `.execute(transaction);
  await queueCommands(
    transaction,
    deviceIds,
    { type: 'message', issuedBy: session.userId, messageId },
    now,
  );
  return messageId;
}
