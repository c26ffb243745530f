import type { NewMessage, SentMessage } from '@tabard/contract';
import { sql } from 'kysely';
import { runAdminWrite, type AdminWrite } from '../audit/adminWrite';
import { getDevicesSubject, listChanges } from '../audit/describeWrite';
import type { Session } from '../auth/Session';
import { queueCommands } from '../commands/commandQueue';
import type { ServerContext } from '../context';
import { matchAnyId } from '../db/expressions';
import { listTargetDeviceIds } from '../deviceFilter/deviceTarget';
import { ApiError } from '../http/ApiError';
import { getSentMessage } from './sentMessages';

const NO_RECIPIENTS_MESSAGE =
  'There is no enrolled device to send this message to';

/** Returns the message's id. */
export async function queueMessage(
  write: AdminWrite,
  senderId: string,
  deviceIds: readonly string[],
  { title, body, priority }: Pick<NewMessage, 'title' | 'body' | 'priority'>,
): Promise<string> {
  const { transaction } = write;
  const { id: messageId } = await transaction
    .insertInto('messages')
    .values({
      org_id: write.orgId,
      title,
      body,
      priority,
      recipient_count: deviceIds.length,
      sent_by: senderId,
      sent_at: write.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await queueCommands(write, deviceIds, { type: 'message', messageId });
  // The recipients follow the commands, because a device can be retired or enrolled again meanwhile.
  await sql`
    WITH recipients AS (
      INSERT INTO message_recipients (enrollment_id, message_id)
      SELECT enrollment_id, message_id FROM commands
      WHERE ${matchAnyId('device_id', deviceIds)} AND done_at IS NULL AND message_id = ${messageId}
      ORDER BY enrollment_id
      RETURNING message_id
    )
    UPDATE messages SET recipient_count = (SELECT count(*) FROM recipients) WHERE id = ${messageId}
  `.execute(transaction);
  return messageId;
}

export async function sendMessage(
  context: ServerContext,
  session: Session,
  message: NewMessage,
): Promise<SentMessage> {
  const request = {
    action: 'message.send',
    requestId: message.request_id,
  } as const;
  const messageId = await runAdminWrite(
    context,
    session,
    request,
    async write => {
      const deviceIds = await listTargetDeviceIds(
        write.transaction,
        write.orgId,
        message,
        write.now,
      );
      if (deviceIds.length === 0) {
        throw new ApiError('invalid_input', NO_RECIPIENTS_MESSAGE, {
          [message.filter ? 'filter' : 'device_ids']: NO_RECIPIENTS_MESSAGE,
        });
      }
      const id = await queueMessage(write, session.userId, deviceIds, message);
      const { recipient_count } = await getSentMessage(write.transaction, id);
      const recipients = await getDevicesSubject(write.transaction, deviceIds);
      return {
        result: id,
        subject: { type: 'message', id, name: message.title },
        changes: listChanges(null, {
          recipients: recipients.name,
          priority: message.priority,
        }),
        commandCount: recipient_count,
      };
    },
  );
  return getSentMessage(context.db, messageId);
}
