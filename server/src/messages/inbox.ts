import type { InboxMessage } from '@tabard/contract';
import { sql } from 'kysely';
import type { AgentSession } from '../auth/Session';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { runAgentWrite } from '../deviceState/agentWrite';
import { reconcileDevices } from '../deviceState/reconcileDevices';
import { groupBy } from '../groupBy';
import { createNotFoundError } from '../http/ApiError';

const MAX_INBOX_MESSAGES = 1000;
const EMPTY_INBOX_CURSOR = '00000000-0000-0000-0000-000000000000';

export interface InboxRequest {
  enrollment_id: string;
  /**
   * The id of the message that was delivered last. One that the enrollment does not have, as after
   * a restored backup, gets the whole inbox.
   */
  cursor: string | null;
}

interface Inbox {
  messages: InboxMessage[];
  inbox_cursor: string;
}

interface InboxEntry extends Pick<InboxMessage, 'read_at'> {
  enrollment_id: string;
  message_id: string;
  delivery_number: number;
}

/** The devices must be locked, so that each enrollment's delivery numbers ascend in commit order. */
export async function markMessagesDelivered(
  transaction: DatabaseTransaction,
  enrollmentIds: readonly string[],
  now: Date,
): Promise<void> {
  if (enrollmentIds.length > 0) {
    await sql`
      UPDATE message_recipients
      SET delivered_at = coalesce(delivered_at, ${now}), delivery_number = nextval('message_delivery_numbers')
      WHERE ${matchAnyId('enrollment_id', enrollmentIds)} AND delivery_number IS NULL
    `.execute(transaction);
  }
}

/** The entries after each request's cursor, last delivered first. */
async function listMissingEntries(
  transaction: DatabaseTransaction,
  requests: readonly InboxRequest[],
): Promise<InboxEntry[]> {
  const { rows } = await sql<InboxEntry>`
    SELECT entries.*
    FROM json_to_recordset(${JSON.stringify(requests)}) AS requests (enrollment_id uuid, cursor uuid), LATERAL (
      SELECT enrollment_id, message_id, read_at, delivery_number FROM message_recipients
      WHERE enrollment_id = requests.enrollment_id AND delivery_number > coalesce((
        SELECT delivery_number FROM message_recipients
        WHERE enrollment_id = requests.enrollment_id AND message_id = requests.cursor
      ), 0)
      ORDER BY delivery_number DESC LIMIT ${sql.lit(MAX_INBOX_MESSAGES)}
    ) AS entries
    ORDER BY delivery_number DESC
  `.execute(transaction);
  return rows;
}

/** The returned function gives one of `requests` the delivered messages that it lacks, newest first. */
export async function loadInboxes(
  transaction: DatabaseTransaction,
  requests: readonly InboxRequest[],
): Promise<(request: InboxRequest) => Inbox> {
  const allEntries = await listMissingEntries(transaction, requests);
  const entriesByEnrollmentId = groupBy(
    allEntries,
    entry => entry.enrollment_id,
  );
  // A message's text is read once, however many tablets of the batch receive it.
  const messageIds = [...new Set(allEntries.map(entry => entry.message_id))];
  const messages =
    messageIds.length === 0
      ? []
      : await transaction
          .selectFrom('messages')
          .select(['id', 'title', 'body', 'priority', 'sent_at'])
          .where(matchAnyId('id', messageIds))
          .orderBy('sequence_number', 'desc')
          .execute();

  return ({ enrollment_id, cursor }) => {
    const entries = entriesByEnrollmentId.get(enrollment_id) ?? [];
    const entriesByMessageId = new Map(
      entries.map(entry => [entry.message_id, entry]),
    );
    return {
      messages: messages.flatMap(message => {
        const entry = entriesByMessageId.get(message.id);
        return entry ? { read_at: entry.read_at, ...message } : [];
      }),
      inbox_cursor: entries[0]?.message_id ?? cursor ?? EMPTY_INBOX_CURSOR,
    };
  };
}

export function markMessageRead(
  context: ServerContext,
  session: AgentSession,
  messageId: string,
): Promise<void> {
  const recipientKey = {
    enrollment_id: session.enrollmentId,
    message_id: messageId,
  };
  return runAgentWrite(context, session, async ({ transaction, now }) => {
    const recipient = await transaction
      .selectFrom('message_recipients')
      .select(['delivered_at', 'read_at'])
      .where(({ and }) => and(recipientKey))
      .executeTakeFirstOrThrow(() => createNotFoundError('Message'));
    if (recipient.read_at !== null) {
      return;
    }
    await transaction
      .updateTable('message_recipients')
      .set({ delivered_at: recipient.delivered_at ?? now, read_at: now })
      .where(({ and }) => and(recipientKey))
      .execute();
    // A tablet that sends no inbox_cursor gets read_at with its next view.
    await reconcileDevices(transaction, [session.deviceId], now);
  });
}
