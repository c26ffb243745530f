import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { createEnrolledDevice } from '../support/devices';
import {
  createServerWithMessage,
  listSentMessages,
  sendMessage,
} from '../support/messages';

it('lists the newest message first', async () => {
  const { adminClient, device, message } = await createServerWithMessage();
  const newerMessage = await sendMessage(adminClient);

  const { messages } = await device.checkIn();

  expect(messages.map(({ id }) => id)).toEqual([newerMessage.id, message.id]);
});

it('returns read_at at the check-in after a message was read', async () => {
  const { clock, device, message } = await createServerWithMessage();
  const { commands } = await device.checkIn();
  const { sync_version } = await device.checkIn({
    acked_command_ids: [commands[0].id],
  });

  await device.client.post(`/messages/${message.id}/read`);

  const view = await device.checkIn({ sync_version });
  expect(view.messages).toMatchObject([{ read_at: clock.now().toISOString() }]);
});

it('keeps the first read_at when a message is read twice', async () => {
  const { clock, device, message } = await createServerWithMessage();
  const firstReadAt = clock.now().toISOString();
  await device.client.post(`/messages/${message.id}/read`);
  clock.advanceTime(MINUTE_MS);

  const response = await device.client.post(`/messages/${message.id}/read`);

  expect(response.status).toBe(204);
  expect((await device.checkIn()).messages[0].read_at).toBe(firstReadAt);
});

it("returns 404 for reading another enrollment's message", async () => {
  const { adminClient, message } = await createServerWithMessage();
  const { client } = await createEnrolledDevice(adminClient);

  const response = await client.post(`/messages/${message.id}/read`);

  expect(response.status).toBe(404);
});

it("hides the previous enrollment's messages after re-enrollment", async () => {
  const { adminClient, device } = await createServerWithMessage();

  const reenrolledDevice = await createEnrolledDevice(adminClient, {
    serial: device.serial,
  });

  expect((await reenrolledDevice.checkIn()).messages).toEqual([]);
});

it('withdraws a message whose command is cancelled before delivery', async () => {
  const { adminClient, device } = await createServerWithMessage();
  const history = await adminClient.get(`/devices/${device.id}/commands`);

  await adminClient.post(`/commands/${history.data.items[0].id}/cancel`);

  expect((await device.checkIn()).messages).toEqual([]);
  expect(await listSentMessages(adminClient)).toMatchObject([
    { recipient_count: 0, delivered_count: 0, read_count: 0 },
  ]);
});
