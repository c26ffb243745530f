import { expect, it } from 'vitest';
import { createAdminClient } from '../support/accounts';
import { createEnrolledDevice } from '../support/devices';
import {
  createServerWithMessage,
  listSentMessages,
  sendMessage,
} from '../support/messages';

it('counts the delivered and read recipients of each message', async () => {
  const { adminClient, device } = await createServerWithMessage();
  const secondDevice = await createEnrolledDevice(adminClient);
  await createEnrolledDevice(adminClient);
  const newerMessage = await sendMessage(adminClient);

  await device.checkIn();
  await secondDevice.checkIn();
  await device.client.post(`/messages/${newerMessage.id}/read`);

  expect(await listSentMessages(adminClient)).toMatchObject([
    { recipient_count: 3, delivered_count: 2, read_count: 1 },
    { recipient_count: 1, delivered_count: 1, read_count: 0 },
  ]);
});

it('pages through messages, newest first', async () => {
  const { adminClient, message } = await createServerWithMessage();
  const newerMessage = await sendMessage(adminClient);

  const firstPage = await adminClient.get('/messages', { limit: 1 });
  const lastPage = await adminClient.get('/messages', {
    cursor: firstPage.data.next_cursor,
  });

  expect(firstPage.data.items).toEqual([newerMessage]);
  expect(lastPage.data).toEqual({ items: [message], next_cursor: null });
});

it("leaves out another organisation's messages", async () => {
  const { adminClient } = await createServerWithMessage();

  const otherAdminClient = await createAdminClient(adminClient.server);

  expect(await listSentMessages(otherAdminClient)).toEqual([]);
});
