import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../../src/time';
import { createAdminClient } from '../../support/accounts';
import { forceRetireDevice } from '../../support/commands';
import { createTestServer } from '../../support/createTestServer';
import {
  createNamedDevice,
  createNoncompliantDevice,
  exportRecords,
  insertDevices,
} from '../fixtures';

it('sends a dated CSV attachment', async () => {
  const { adminClient } = await createTestServer({
    startTime: '2026-03-31T12:00:00Z',
  });

  const { headers } = await adminClient.get('/devices/export');

  expect(headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename="devices-2026-03-31.csv"',
  });
});

it('starts with a byte order mark and the headers, even without devices', async () => {
  const { adminClient } = await createTestServer();

  const { bytes } = await adminClient.get('/devices/export');

  expect(bytes.toString()).toMatch(/^\uFEFFName,Serial,Asset tag,/);
});

it('writes labels and local times instead of API values', async () => {
  const { adminClient } = await createTestServer({
    timeZone: 'America/Chicago',
    startTime: '2026-04-01T04:30:00Z',
  });
  const device = await createNoncompliantDevice(adminClient, 'Dock 1');

  const [record] = await exportRecords(adminClient);

  expect(record).toMatchObject({
    Name: 'Dock 1',
    Serial: device.serial,
    'Assigned user': 'Test Employee',
    Status: 'Enrolled',
    Compliance: 'Non-compliant',
    'Compliance reasons': expect.stringMatching(/^[^;]+File damaged, retry$/),
    Platform: 'iPadOS',
    'Battery (%)': '80',
    'Passcode set': 'Yes',
    Carrier: '',
    Policies: 'Warehouse',
    'Last check-in (America/Chicago)': '2026-03-31 23:30',
  });
});

it('exports the filtered rows as text that a spreadsheet leaves intact', async () => {
  const { adminClient } = await createTestServer();
  await insertDevices(adminClient, 117);
  for (const name of ['Bay 2, "east"', '=1+1', 'Köln']) {
    await createNoncompliantDevice(adminClient, name);
  }

  const records = await exportRecords(adminClient, {
    compliance: 'noncompliant',
  });

  expect(records.map(record => record.Name).toSorted()).toEqual([
    "'=1+1",
    'Bay 2, "east"',
    'Köln',
  ]);
});

it.each([
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['First line\nSecond line', 'First line\nSecond line'],
])('writes the notes %j as %j', async (notes, expectedCell) => {
  const { adminClient } = await createTestServer();
  const device = await createNamedDevice(adminClient, 'Tablet');
  await adminClient.patch(`/devices/${device.id}`, { notes });

  expect(await exportRecords(adminClient)).toMatchObject([
    { Notes: expectedCell },
  ]);
});

it("follows the list's sort order", async () => {
  const { adminClient, clock } = await createTestServer();
  await createNamedDevice(adminClient, 'Earlier');
  clock.advanceTime(MINUTE_MS);
  await createNamedDevice(adminClient, 'Later');

  const records = await exportRecords(adminClient, { sort: 'last_checkin' });

  expect(records.map(record => record.Name)).toEqual(['Later', 'Earlier']);
});

it('exports every row of a fleet that takes several fetches', async () => {
  const { adminClient } = await createTestServer();
  await insertDevices(adminClient, 1200);

  expect(await exportRecords(adminClient)).toHaveLength(1200);
});

it.each([{}, { as_of: '2026-03-31' }])(
  "leaves out another organisation's devices with %j",
  async query => {
    const { adminClient } = await createTestServer({
      startTime: '2026-03-31T12:00:00Z',
    });
    await createNamedDevice(
      await createAdminClient(adminClient.server),
      'Foreign',
    );

    expect(await exportRecords(adminClient, query)).toEqual([]);
  },
);

it.each([{}, { as_of: '2026-03-31' }])(
  "leaves a retired device's Compliance empty with %j",
  async query => {
    const { adminClient } = await createTestServer({
      startTime: '2026-03-31T12:00:00Z',
    });
    const device = await createNoncompliantDevice(adminClient, 'Dock 1');
    await forceRetireDevice(adminClient, device.id);

    const records = await exportRecords(adminClient, {
      ...query,
      status: 'retired',
    });

    expect(records).toMatchObject([{ Status: 'Retired', Compliance: '' }]);
  },
);
