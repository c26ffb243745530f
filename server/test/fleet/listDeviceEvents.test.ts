import { expect, it } from 'vitest';
import { createTestServer } from '../support/createTestServer';
import { getData } from '../support/TestClient';
import { createNamedDevice } from './fixtures';

function getEventPage(adminClient, device, query) {
  return getData(adminClient.get(`/devices/${device.id}/events`, query));
}

it("records an admin's edit with its old value, new value and actor", async () => {
  const { adminClient, clock } = await createTestServer();
  const device = await createNamedDevice(adminClient, 'iPad');
  await adminClient.patch(`/devices/${device.id}`, { name: 'Dock 1' });

  const { items } = await getEventPage(adminClient, device);

  expect(items[0]).toMatchObject({
    type: 'field_changed',
    field: 'name',
    old_value: 'iPad',
    new_value: 'Dock 1',
    actor: { user_id: adminClient.account.user_id, display_name: 'Test Admin' },
    created_at: clock.now().toISOString(),
  });
});

it('records a reported change as text, without an actor', async () => {
  const { adminClient } = await createTestServer();
  const device = await createNamedDevice(adminClient, 'iPad');
  await device.checkIn({
    inventory: { ...device.inventory, is_passcode_set: false },
  });

  const { items } = await getEventPage(adminClient, device);

  expect(items[0]).toMatchObject({
    field: 'is_passcode_set',
    old_value: 'true',
    new_value: 'false',
    actor: null,
  });
});

it('records nothing for an edit that changes nothing', async () => {
  const { adminClient } = await createTestServer();
  const device = await createNamedDevice(adminClient, 'iPad');
  await adminClient.patch(`/devices/${device.id}`, { name: 'iPad', notes: '' });

  const { items } = await getEventPage(adminClient, device);

  expect(items.map(event => event.type)).toEqual(['enrolled']);
});

it('pages from the newest event to the oldest', async () => {
  const { adminClient } = await createTestServer();
  const device = await createNamedDevice(adminClient, 'iPad');
  for (const notes of ['first', 'second', 'third']) {
    await adminClient.patch(`/devices/${device.id}`, { notes });
  }

  const firstPage = await getEventPage(adminClient, device, { limit: 2 });
  const secondPage = await getEventPage(adminClient, device, {
    cursor: firstPage.next_cursor,
  });

  expect(firstPage.items).toMatchObject([
    { new_value: 'third' },
    { new_value: 'second' },
  ]);
  expect(secondPage.items).toMatchObject([
    { new_value: 'first' },
    { type: 'enrolled' },
  ]);
});
