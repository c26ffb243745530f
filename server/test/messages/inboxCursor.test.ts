import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { runAdminWrite } from '../../src/audit/adminWrite';
import { queueMessage } from '../../src/messages/sendMessage';
import { createServerWithDevice } from '../support/devices';
import {
  createServerWithMessage,
  MESSAGE_TEXT,
  sendMessage,
} from '../support/messages';

it('returns only the messages that came after the cursor', async () => {
  const { adminClient, device } = await createServerWithMessage();
  const { inbox_cursor } = await device.checkIn();
  const newMessage = await sendMessage(adminClient);

  const { messages } = await device.checkIn({ inbox_cursor });

  expect(messages).toMatchObject([{ id: newMessage.id }]);
});

it('returns the first message after the cursor of an empty inbox', async () => {
  const { adminClient, device } = await createServerWithDevice();
  const { inbox_cursor } = await device.checkIn();
  const message = await sendMessage(adminClient);

  const { messages } = await device.checkIn({ inbox_cursor });

  expect(messages).toMatchObject([{ id: message.id }]);
});

it('returns a message again when its response was lost', async () => {
  const { adminClient, device } = await createServerWithMessage();
  const { inbox_cursor } = await device.checkIn();
  const newMessage = await sendMessage(adminClient);
  await device.checkIn({ inbox_cursor });

  const { messages } = await device.checkIn({ inbox_cursor });

  expect(messages).toMatchObject([{ id: newMessage.id }]);
});

it.each([
  ['unknown', randomUUID()],
  ['malformed', 'not a cursor'],
])(
  'returns the whole inbox for a cursor that is %s',
  async (_title, inbox_cursor) => {
    const { device, message } = await createServerWithMessage();
    await device.checkIn();

    const { messages } = await device.checkIn({ inbox_cursor });

    expect(messages).toMatchObject([{ id: message.id }]);
  },
);

it('repeats the cursor in an unchanged response', async () => {
  const { device } = await createServerWithDevice();
  const { inbox_cursor, sync_version } = await device.checkIn();

  const response = await device.checkIn({ inbox_cursor, sync_version });

  expect(response).toMatchObject({ is_unchanged: true, inbox_cursor });
});

it('returns a message that commits after a later one was delivered', async () => {
  const { adminClient, context, device } = await createServerWithDevice();
  const actor = {
    orgId: adminClient.account.org_id,
    userId: adminClient.account.user_id,
  };
  let inbox_cursor;
  const slowMessageId = await runAdminWrite(
    context,
    actor,
    { action: 'message.send' },
    async write => {
      const id = await queueMessage(write, actor.userId, [device.id], {
        ...MESSAGE_TEXT,
        priority: 'normal',
      });
      await sendMessage(adminClient);
      ({ inbox_cursor } = await device.checkIn());
      return {
        result: id,
        subject: { type: 'message', id, name: MESSAGE_TEXT.title },
      };
    },
  );

  const { messages } = await device.checkIn({ inbox_cursor });

  expect(messages).toMatchObject([{ id: slowMessageId }]);
});
