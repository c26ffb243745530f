import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createAdminClient, createMemberClient } from '../support/accounts';
import { forceRetireDevice } from '../support/commands';
import { createTestServer } from '../support/createTestServer';
import { createEnrolledDevice } from '../support/devices';

async function createMembers(adminClient, displayNames) {
  for (const displayName of displayNames) {
    await createMemberClient(adminClient, { display_name: displayName });
  }
}

function getDisplayNames(response) {
  return response.data.items.map(member => member.display_name);
}

it('pages through members by name, whatever the case', async () => {
  const { adminClient } = await createTestServer();
  await createMembers(adminClient, ['Bo', 'ada', 'Bo']);

  const firstPage = await adminClient.get('/members', { limit: 2 });
  const lastPage = await adminClient.get('/members', {
    limit: 2,
    cursor: firstPage.data.next_cursor,
  });

  expect(getDisplayNames(firstPage)).toEqual(['ada', 'Bo']);
  expect(getDisplayNames(lastPage)).toEqual(['Bo', 'Test Admin']);
  expect(lastPage.data.next_cursor).toBeNull();
});

it('filters by role', async () => {
  const { adminClient } = await createTestServer();
  await createMembers(adminClient, ['Ada']);

  const response = await adminClient.get('/members', { role: 'admin' });

  expect(getDisplayNames(response)).toEqual(['Test Admin']);
});

it("leaves out another organisation's members", async () => {
  const { adminClient } = await createTestServer();
  await createAdminClient(adminClient.server);

  const response = await adminClient.get('/members');

  expect(response.data.items).toMatchObject([
    { user_id: adminClient.account.user_id },
  ]);
});

it.each([
  ['JORG', ['Jörg Müller-Lüden']],
  ['luden jörg', ['Jörg Müller-Lüden']],
  ['o’brien', ["Siobhán O'Brien"]],
  ['%', []],
  ['nobody', []],
])('searches names for %j', async (search, expectedNames) => {
  const { adminClient } = await createTestServer();
  await createMembers(adminClient, ['Jörg Müller-Lüden', "Siobhán O'Brien"]);

  const response = await adminClient.get('/members', { search });

  expect(getDisplayNames(response)).toEqual(expectedNames);
});

it('searches e-mail addresses', async () => {
  const { adminClient } = await createTestServer();
  const email = `night.shift@${randomUUID()}.example`;
  await createMemberClient(adminClient, { email });

  const response = await adminClient.get('/members', {
    search: 'night.shift@',
  });

  expect(response.data.items).toMatchObject([{ email }]);
});

it('counts the devices that are not retired', async () => {
  const { adminClient } = await createTestServer();
  await createEnrolledDevice(adminClient, { memberClient: adminClient });
  const { id } = await createEnrolledDevice(adminClient, {
    memberClient: adminClient,
  });
  await forceRetireDevice(adminClient, id);

  const response = await adminClient.get('/members');

  expect(response.data.items).toMatchObject([{ device_count: 1 }]);
});
