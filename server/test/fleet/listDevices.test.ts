import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { createAdminClient } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';
import { getData } from '../support/TestClient';
import { runOverlappingRequests } from '../support/waitForBlockedQueries';
import {
  createNamedDevice,
  createNoncompliantDevice,
  insertDevices,
  listDeviceNames,
} from './fixtures';

async function listIdsOfAllPages(adminClient, query) {
  const page = await getData(adminClient.get('/devices', query));
  const laterIds = page.next_cursor
    ? await listIdsOfAllPages(adminClient, {
        ...query,
        cursor: page.next_cursor,
      })
    : [];
  return [...page.items.map(device => device.id), ...laterIds];
}

it('lists a device with its assigned user and reasons', async () => {
  const { adminClient } = await createTestServer();
  const device = await createNoncompliantDevice(adminClient, 'Dock 1');
  const { user_id, display_name, email } = device.client.account;

  const { data } = await adminClient.get('/devices');

  expect(data).toMatchObject({
    items: [
      {
        id: device.id,
        assigned_user: { user_id, display_name, email },
        compliance: 'noncompliant',
        compliance_reasons: [expect.stringContaining('File damaged, retry')],
        compliance_details: [{ code: 'payload_failed' }],
      },
    ],
    next_cursor: null,
  });
});

it("leaves out another organisation's devices", async () => {
  const { adminClient } = await createTestServer();
  await createNamedDevice(
    await createAdminClient(adminClient.server),
    'Foreign',
  );

  expect(await listDeviceNames(adminClient)).toEqual([]);
});

it('sorts by name, whatever the case', async () => {
  const { adminClient } = await createTestServer();
  for (const name of ['Charlie', 'bravo', 'Alpha']) {
    await createNamedDevice(adminClient, name);
  }

  expect(await listDeviceNames(adminClient)).toEqual([
    'Alpha',
    'bravo',
    'Charlie',
  ]);
});

it('sorts by last check-in, newest first', async () => {
  const { adminClient, clock } = await createTestServer();
  for (const name of ['Oldest', 'Middle', 'Newest']) {
    clock.advanceTime(MINUTE_MS);
    await createNamedDevice(adminClient, name);
  }

  const names = await listDeviceNames(adminClient, { sort: 'last_checkin' });

  expect(names).toEqual(['Newest', 'Middle', 'Oldest']);
});

it.each(['name', 'last_checkin'])(
  'pages through equal values of %s without repeating or skipping',
  async sort => {
    const { adminClient } = await createTestServer();
    const devices = await Promise.all(
      ['İPAD', 'İpad', 'İpad', 'İPad', 'İpad'].map(name =>
        createNamedDevice(adminClient, name),
      ),
    );

    const ids = await listIdsOfAllPages(adminClient, { sort, limit: 2 });

    expect(ids.toSorted()).toEqual(devices.map(device => device.id).toSorted());
  },
);

it('pages through check-in times that were written microseconds apart', async () => {
  const { adminClient, context } = await createTestServer();
  await insertDevices(adminClient, 5);
  await context.pool.query(
    `UPDATE devices SET last_checkin = last_checkin + right(serial, 1)::int * interval '10 microseconds' WHERE org_id = $1`,
    [adminClient.account.org_id],
  );

  const ids = await listIdsOfAllPages(adminClient, {
    sort: 'last_checkin',
    limit: 1,
  });

  expect(ids).toHaveLength(5);
});

it('continues after the cursor when an earlier device is added', async () => {
  const { adminClient } = await createTestServer();
  await createNamedDevice(adminClient, 'Bravo');
  await createNamedDevice(adminClient, 'Charlie');
  const firstPage = await getData(adminClient.get('/devices', { limit: 1 }));
  await createNamedDevice(adminClient, 'Alpha');

  const names = await listDeviceNames(adminClient, {
    cursor: firstPage.next_cursor,
  });

  expect(names).toEqual(['Charlie']);
});

it("skips no device when a page's last one is renamed while the page loads", async () => {
  const { adminClient, context } = await createTestServer();
  await createNamedDevice(adminClient, 'Alpha');
  await createNamedDevice(adminClient, 'Bravo');
  // The page's items read `group_assignments`, and its sort does not.
  const [firstPage] = await runOverlappingRequests(
    context,
    sql`LOCK TABLE group_assignments; UPDATE devices SET custom_name = 'Zulu' WHERE name = 'Alpha'`,
    () => getData(adminClient.get('/devices', { limit: 1 })),
  );

  const names = await listDeviceNames(adminClient, {
    cursor: firstPage.next_cursor,
  });

  expect(names).toContain('Bravo');
});

it('finds a match that sorts after thousands of other devices', async () => {
  const { adminClient } = await createTestServer();
  await insertDevices(adminClient, 2001);
  await createNamedDevice(adminClient, 'Workshop');

  const names = await listDeviceNames(adminClient, { platform: 'ios' });

  expect(names).toEqual(['Workshop']);
});

it('pages through a filtered list without repeating or skipping', async () => {
  const { adminClient } = await createTestServer();
  await insertDevices(adminClient, 7);
  await createNamedDevice(adminClient, 'Alpha');

  const ids = await listIdsOfAllPages(adminClient, {
    search: 'bulk',
    limit: 2,
  });

  expect(ids).toHaveLength(7);
  expect(new Set(ids).size).toBe(7);
});

it('refuses a cursor of the other sort order', async () => {
  const { adminClient } = await createTestServer();
  await insertDevices(adminClient, 2);
  const firstPage = await getData(adminClient.get('/devices', { limit: 1 }));

  const response = await adminClient.get('/devices', {
    sort: 'last_checkin',
    cursor: firstPage.next_cursor,
  });

  expect(response.status).toBe(422);
  expect(response.data.field_errors).toHaveProperty('cursor');
});

it('counts the matching devices beyond the first page', async () => {
  const { adminClient } = await createTestServer();
  await insertDevices(adminClient, 60);
  await createNamedDevice(adminClient, 'Other');

  const { data } = await adminClient.get('/devices/count', { search: 'bulk' });

  expect(data).toEqual({ device_count: 60 });
});

it('sorts numbers by value, and accents with their letter', async () => {
  const { adminClient } = await createTestServer();
  const expectedNames = ['Étage', 'Van 1', 'Van 2', 'Van 10', 'Zone'];
  for (const name of expectedNames.toReversed()) {
    await createNamedDevice(adminClient, name);
  }

  expect(await listDeviceNames(adminClient)).toEqual(expectedNames);
});

it.each([1, 2, 3])(
  'pages through the exact and the other matches of a search, %i at a time',
  async limit => {
    const { adminClient } = await createTestServer();
    for (const name of ['Big van', 'Van', 'Van', 'Van 2']) {
      await createNamedDevice(adminClient, name);
    }
    const expectedIds = await listIdsOfAllPages(adminClient, { search: 'van' });

    const ids = await listIdsOfAllPages(adminClient, { search: 'van', limit });

    expect(ids).toEqual(expectedIds);
    expect(ids).toHaveLength(4);
  },
);
