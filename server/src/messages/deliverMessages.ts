import type { InboxMessage } from '@tabard/contract';
import type { DatabaseTransaction } from '../db/database';

const MAX_INBOX_MESSAGES = 1000;

/** Marks the enrollment's messages as delivered and returns its inbox, newest first. */
export function deliverMessages(
  transaction: DatabaseTransaction,
  enrollmentId: string,
  now: Date,
): Promise<InboxMessage[]> {
  return transaction
    .with('delivered', query =>
      query
        .updateTable('message_recipients')
        .set({ delivered_at: now })
        .where('enrollment_id', '=', enrollmentId)
        .where('delivered_at', 'is', null),
    )
    .selectFrom('message_recipients')
    .innerJoin('messages', 'messages.id', 'message_recipients.message_id')
    .select(['id', 'title', 'body', 'priority', 'sent_at', 'read_at'])
    .where('enrollment_id', '=', enrollmentId)
    .orderBy('sequence_number', 'desc')
    .limit(MAX_INBOX_MESSAGES)
    .execute();
}
