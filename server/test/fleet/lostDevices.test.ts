import { expect, it } from 'vitest';
import { recordComplianceSnapshots } from '../../src/fleet/complianceTrend';
import { editDevice } from '../assets/assetRequests';
import { createTestServer } from '../support/createTestServer';
import { getData } from '../support/TestClient';
import {
  advanceDays,
  createNamedDevice,
  exportRecords,
  listDeviceNames,
} from './fixtures';

/** Two compliant tablets enroll on 30 March, and one is marked as lost on 31 March. */
async function createServerWithLostDevice() {
  const server = await createTestServer({ startTime: '2026-03-30T12:00:00Z' });
  const { adminClient } = server;
  await createNamedDevice(adminClient, 'In use');
  const lostDevice = await createNamedDevice(adminClient, 'Lost');
  await advanceDays(adminClient, 1);
  await editDevice(adminClient, lostDevice, { asset_state: 'lost' });
  return server;
}

it('leaves a lost device out of a compliance filter', async () => {
  const { adminClient } = await createServerWithLostDevice();

  const names = await listDeviceNames(adminClient, { compliance: 'compliant' });

  expect(names).toEqual(['In use']);
});

it('counts a lost device as lost instead of by its compliance', async () => {
  const { adminClient } = await createServerWithLostDevice();

  expect(await getData(adminClient.get('/devices/summary'))).toMatchObject({
    total: 2,
    by_compliance: { compliant: 1, pending: 0, noncompliant: 0 },
    by_asset_state: { in_use: 1, lost: 1 },
  });
});

it("leaves a lost device out of the day's snapshot", async () => {
  const { adminClient, context } = await createServerWithLostDevice();

  await recordComplianceSnapshots(context);

  await advanceDays(adminClient, 1);
  const { trend } = await getData(adminClient.get('/devices/summary'));
  expect(trend.at(-2)).toMatchObject({ date: '2026-03-31', compliant: 1 });
});

it("leaves a lost device's Compliance empty in the export", async () => {
  const { adminClient } = await createServerWithLostDevice();

  expect(await exportRecords(adminClient)).toMatchObject([
    { 'Asset state': 'In use', Compliance: 'Compliant' },
    { 'Asset state': 'Lost', Compliance: '' },
  ]);
});

it.each([
  ['2026-03-30', ['In use', 'Lost']],
  ['2026-03-31', ['In use']],
])(
  'exports as compliant on %s the devices %j',
  async (asOfDate, expectedNames) => {
    const { adminClient } = await createServerWithLostDevice();

    const records = await exportRecords(adminClient, {
      as_of: asOfDate,
      compliance: 'compliant',
    });

    expect(records.map(record => record['Current name'])).toEqual(
      expectedNames,
    );
  },
);
