import { expect, it } from 'vitest';
import { recordComplianceSnapshots } from '../../src/fleet/complianceTrend';
import { forceRetireDevice } from '../support/commands';
import { createTestServer } from '../support/createTestServer';
import { getData } from '../support/TestClient';
import {
  advanceDays,
  createNamedDevice,
  createNoncompliantDevice,
  createPendingDevice,
} from './fixtures';

// 23:30 on 31 March in Chicago.
const CHICAGO_EVENING = {
  timeZone: 'America/Chicago',
  startTime: '2026-04-01T04:30:00Z',
};

async function getTrend(adminClient) {
  const { trend } = await getData(adminClient.get('/devices/summary'));
  return trend;
}

async function getCompliantCounts(adminClient) {
  return (await getTrend(adminClient)).map(day => day.compliant);
}

it("covers the 30 days that end today in the organisation's time zone", async () => {
  const { adminClient } = await createTestServer(CHICAGO_EVENING);

  const trend = await getTrend(adminClient);

  expect(trend).toHaveLength(30);
  expect(trend[0].date).toBe('2026-03-02');
  expect(trend[29].date).toBe('2026-03-31');
});

it("stores a snapshot under the organisation's local date", async () => {
  const { adminClient, context } = await createTestServer(CHICAGO_EVENING);
  await createPendingDevice(adminClient, 'First');
  await createPendingDevice(adminClient, 'Second');
  await createNoncompliantDevice(adminClient, 'Third');

  await recordComplianceSnapshots(context);

  await advanceDays(adminClient, 1);
  expect((await getTrend(adminClient)).slice(-3, -1)).toEqual([
    { date: '2026-03-30', compliant: 0, pending: 0, noncompliant: 0 },
    { date: '2026-03-31', compliant: 0, pending: 2, noncompliant: 1 },
  ]);
});

it("shows live counts for today instead of today's snapshot", async () => {
  const { adminClient, context } = await createTestServer();
  await recordComplianceSnapshots(context);
  await createNamedDevice(adminClient, 'Tablet');

  const counts = await getCompliantCounts(adminClient);

  expect(counts.at(-1)).toBe(1);
});

it('keeps the last snapshot of a day', async () => {
  const { adminClient, context } = await createTestServer();
  const device = await createNamedDevice(adminClient, 'Tablet');
  await recordComplianceSnapshots(context);
  await forceRetireDevice(adminClient, device.id);
  await recordComplianceSnapshots(context);
  await advanceDays(adminClient, 1);

  const counts = await getCompliantCounts(adminClient);

  expect(counts.at(-2)).toBe(0);
});

it('carries a snapshot forward, also from before the 30 days', async () => {
  const { adminClient, context } = await createTestServer();
  await createNamedDevice(adminClient, 'First');
  await recordComplianceSnapshots(context);
  await advanceDays(adminClient, 40);
  await createNamedDevice(adminClient, 'Second');
  await recordComplianceSnapshots(context);
  await advanceDays(adminClient, 2);

  const counts = await getCompliantCounts(adminClient);

  expect(counts).toEqual([...Array(27).fill(1), 2, 2, 2]);
});
