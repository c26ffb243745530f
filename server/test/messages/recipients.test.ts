import { expect, it } from 'vitest';
import { createNamedDevice } from '../fleet/fixtures';
import { createTestServer } from '../support/createTestServer';
import { sendMessage } from '../support/messages';
import { getData } from '../support/TestClient';

/** Van 1 has read the message, Van 2 has received it, and Van 10 has not checked in. */
async function createPartlyReadMessage() {
  const { adminClient, clock } = await createTestServer();
  const reader = await createNamedDevice(adminClient, 'Van 1');
  const receiver = await createNamedDevice(adminClient, 'Van 2');
  await createNamedDevice(adminClient, 'Van 10');
  const { id } = await sendMessage(adminClient);
  await reader.checkIn();
  await reader.client.post(`/messages/${id}/read`);
  await receiver.checkIn();
  return {
    isoNow: clock.now().toISOString(),
    listRecipients: query =>
      getData(adminClient.get(`/messages/${id}/recipients`, query)),
  };
}

it('lists each device by name with its delivery and read times', async () => {
  const { listRecipients, isoNow } = await createPartlyReadMessage();

  expect((await listRecipients()).items).toMatchObject([
    { name: 'Van 1', delivered_at: isoNow, read_at: isoNow },
    { name: 'Van 2', delivered_at: isoNow, read_at: null },
    { name: 'Van 10', delivered_at: null, read_at: null },
  ]);
});

it.each([
  [true, ['Van 1']],
  [false, ['Van 2', 'Van 10']],
])('filters by is_read %s', async (is_read, expectedNames) => {
  const { listRecipients } = await createPartlyReadMessage();

  const { items } = await listRecipients({ is_read });

  expect(items.map(item => item.name)).toEqual(expectedNames);
});

it('continues from the cursor', async () => {
  const { listRecipients } = await createPartlyReadMessage();
  const { next_cursor } = await listRecipients({ limit: 2 });

  expect(await listRecipients({ cursor: next_cursor })).toMatchObject({
    items: [{ name: 'Van 10' }],
    next_cursor: null,
  });
});
