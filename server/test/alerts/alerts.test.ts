import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { createAdminClient, createMemberClient } from '../support/accounts';
import { listAlerts } from '../support/consoleQueries';
import { createServerWithDataLimit, enterUsage } from '../support/usage';

/** The roaming alert is the newer of the two. */
async function createServerWithTwoAlerts() {
  const { adminClient, clock, device } = await createServerWithDataLimit();
  await enterUsage(adminClient, device, { home_mb: 1000 });
  await enterUsage(adminClient, device, { roaming_mb: 100 });
  const [newestAlert] = await listAlerts(adminClient);
  return { adminClient, clock, readUrl: `/alerts/${newestAlert.id}/read` };
}

async function getUnreadCount(adminClient) {
  return (await adminClient.get('/alerts', { limit: 1 })).data.unread_count;
}

it('pages through alerts, newest first', async () => {
  const { adminClient } = await createServerWithTwoAlerts();

  const firstPage = await adminClient.get('/alerts', { limit: 1 });
  const lastPage = await adminClient.get('/alerts', {
    cursor: firstPage.data.next_cursor,
  });

  expect(firstPage.data.items).toMatchObject([
    { title: 'Roaming data limit reached' },
  ]);
  expect(lastPage.data).toMatchObject({
    items: [{ title: 'Home data limit reached' }],
    next_cursor: null,
  });
});

it('counts the unread alerts of all pages', async () => {
  const { adminClient } = await createServerWithTwoAlerts();

  expect(await getUnreadCount(adminClient)).toBe(2);
});

it('marks one alert as read for every admin', async () => {
  const { adminClient, readUrl } = await createServerWithTwoAlerts();
  const secondAdminClient = await createMemberClient(adminClient, {
    role: 'admin',
  });

  const response = await adminClient.post(readUrl);

  expect(response.status).toBe(204);
  expect(await getUnreadCount(secondAdminClient)).toBe(1);
});

it('keeps the first read_at when an alert is read again', async () => {
  const { adminClient, clock, readUrl } = await createServerWithTwoAlerts();
  const firstReadAt = clock.now().toISOString();
  await adminClient.post(readUrl);
  clock.advanceTime(MINUTE_MS);

  await adminClient.post(readUrl);
  await adminClient.post('/alerts/read-all');

  expect((await listAlerts(adminClient))[0].read_at).toBe(firstReadAt);
});

it('marks all alerts as read', async () => {
  const { adminClient } = await createServerWithTwoAlerts();

  const response = await adminClient.post('/alerts/read-all');

  expect(response.status).toBe(204);
  expect(await getUnreadCount(adminClient)).toBe(0);
});

it("leaves out another organisation's alerts", async () => {
  const { adminClient } = await createServerWithTwoAlerts();
  const otherAdminClient = await createAdminClient(adminClient.server);

  const response = await otherAdminClient.get('/alerts');

  expect(response.data).toMatchObject({ items: [], unread_count: 0 });
});

it("cannot mark another organisation's alerts as read", async () => {
  const { adminClient, readUrl } = await createServerWithTwoAlerts();
  const otherAdminClient = await createAdminClient(adminClient.server);

  const response = await otherAdminClient.post(readUrl);
  await otherAdminClient.post('/alerts/read-all');

  expect(response.status).toBe(404);
  expect(await getUnreadCount(adminClient)).toBe(2);
});
