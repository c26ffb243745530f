import type { AgentSession } from '../auth/Session';
import type { ServerContext } from '../context';
import { incrementSyncVersion } from '../devices/incrementSyncVersion';
import { lockAgentDevice } from '../devices/lockDevices';
import { createNotFoundError } from '../http/ApiError';

export function markMessageRead(
  { runAgentTransaction, clock }: ServerContext,
  session: AgentSession,
  messageId: string,
): Promise<void> {
  const recipientKey = {
    enrollment_id: session.enrollmentId,
    message_id: messageId,
  };
  return runAgentTransaction(async transaction => {
    await lockAgentDevice(transaction, session);
    const recipient = await transaction
      .selectFrom('message_recipients')
      .select(['delivered_at', 'read_at'])
      .where(({ and }) => and(recipientKey))
      .executeTakeFirstOrThrow(() => createNotFoundError('Message'));
    if (recipient.read_at !== null) {
      return;
    }
    const now = clock.now();
    await transaction
      .updateTable('message_recipients')
      .set({ delivered_at: recipient.delivered_at ?? now, read_at: now })
      .where(({ and }) => and(recipientKey))
      .execute();
    await incrementSyncVersion(transaction, [session.deviceId]);
  });
}
