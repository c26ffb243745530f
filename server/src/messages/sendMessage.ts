import type { NewMessage, SentMessage } from '@tabard/contract';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import { lockTargetDevices } from '../devices/lockDevices';
import { ApiError } from '../http/ApiError';
import { queueMessage } from './queueMessage';
import { getSentMessage } from './sentMessages';

const NO_RECIPIENTS_MESSAGE =
  'There is no enrolled device to send this message to';

export function sendMessage(
  { db, clock }: ServerContext,
  session: Session,
  message: NewMessage,
): Promise<SentMessage> {
  const now = clock.now();
  return db.transaction().execute(async transaction => {
    const deviceIds = await lockTargetDevices(
      transaction,
      session.orgId,
      message,
      now,
    );
    // A concurrent repeat has waited for the device locks, so it finds the first one's row.
    const earlierMessage =
      message.request_id &&
      (await transaction
        .selectFrom('messages')
        .select('id')
        .where('sent_by', '=', session.userId)
        .where('request_id', '=', message.request_id)
        .executeTakeFirst());
    if (earlierMessage) {
      return getSentMessage(transaction, earlierMessage.id);
    }
    if (deviceIds.length === 0) {
      throw new ApiError('invalid_input', NO_RECIPIENTS_MESSAGE, {
        [message.filter ? 'filter' : 'device_ids']: NO_RECIPIENTS_MESSAGE,
      });
    }
    const messageId = await queueMessage(
      transaction,
      session,
      deviceIds,
      message,
      now,
    );
    return getSentMessage(transaction, messageId);
  });
}
