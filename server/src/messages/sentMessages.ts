import type {
  MessageRecipient,
  Page,
  PageQuery,
  RecipientListQuery,
  SentMessage,
} from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { selectMemberReference } from '../db/expressions';
import { listPageByName } from '../db/listPage';
import { createNotFoundError } from '../http/ApiError';
import { createPage, matchOlderRows } from '../http/pagination';

type SentMessageRow = SentMessage & { sequence_number: number };

async function findSentMessages(
  db: Database,
  condition: RawBuilder<unknown>,
  limit: number,
): Promise<SentMessageRow[]> {
  const { rows } = await sql<SentMessageRow>`
    SELECT
      id, sequence_number, title, body, priority, sent_at, recipient_count,
      ${selectMemberReference('page.sent_by')} AS sent_by,
      recipient_count - undelivered_count AS delivered_count,
      recipient_count - unread_count AS read_count
    FROM (SELECT * FROM messages WHERE ${condition} ORDER BY sequence_number DESC LIMIT ${limit}) AS page
    CROSS JOIN LATERAL (
      SELECT count(*) AS unread_count, count(*) - count(delivered_at) AS undelivered_count
      FROM message_recipients
      WHERE message_id = page.id AND read_at IS NULL
    ) AS unread
    ORDER BY sequence_number DESC
  `.execute(db);
  return rows;
}

export async function getSentMessage(
  db: Database,
  messageId: string,
): Promise<SentMessage> {
  const [message] = await findSentMessages(db, sql`id = ${messageId}`, 1);
  if (!message) {
    throw createNotFoundError('Message');
  }
  return message;
}

export async function listSentMessages(
  { db }: ServerContext,
  orgId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SentMessage>> {
  const rows = await findSentMessages(
    db,
    sql`org_id = ${orgId} AND ${matchOlderRows('sequence_number', cursor)}`,
    limit + 1,
  );
  return createPage(rows, limit, row => row.sequence_number);
}

/** By device name. */
export async function listRecipients(
  { db }: ServerContext,
  orgId: string,
  messageId: string,
  { is_read: isRead, ...pageQuery }: RecipientListQuery,
): Promise<Page<MessageRecipient>> {
  await db
    .selectFrom('messages')
    .select('id')
    .where('org_id', '=', orgId)
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Message'));
  let query = db
    .selectFrom('message_recipients')
    .innerJoin(
      db
        .selectFrom('enrollments')
        .select(['id as recipient_id', 'device_id', 'user_id'])
        .as('enrollments'),
      'recipient_id',
      'message_recipients.enrollment_id',
    )
    .innerJoin('devices', 'devices.id', 'device_id')
    .select([
      'id',
      'device_id',
      'name',
      'status',
      'delivered_at',
      'read_at',
      selectMemberReference('enrollments.user_id').as('member'),
    ])
    .where('org_id', '=', orgId)
    .where('message_id', '=', messageId);
  if (isRead !== undefined) {
    query = query.where('read_at', isRead ? 'is not' : 'is', null);
  }
  return listPageByName(query, pageQuery);
}
