import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import { incrementSyncVersion } from '../devices/incrementSyncVersion';

/** Removes the device from the message's recipients, unless the message has already reached it. */
export async function withdrawMessage(
  transaction: DatabaseTransaction,
  deviceId: string,
  messageId: string,
): Promise<void> {
  const { numDeletedRows } = await transaction
    .deleteFrom('message_recipients')
    .using('enrollments')
    .whereRef('enrollments.id', '=', 'enrollment_id')
    .where('device_id', '=', deviceId)
    .where('ended_at', 'is', null)
    .where('message_id', '=', messageId)
    .where('delivered_at', 'is', null)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    return;
  }
  await transaction
    .updateTable('messages')
    .set({ recipient_count: sql`recipient_count - 1` })
    .where('id', '=', messageId)
    .execute();
  await incrementSyncVersion(transaction, [deviceId]);
}
