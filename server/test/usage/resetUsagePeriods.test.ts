import { expect, it } from 'vitest';
import { resetUsagePeriods } from '../../src/usage/resetUsagePeriods';
import { createEnrolledDevice } from '../support/devices';
import { createServerWithDataLimit, enterUsage } from '../support/usage';

// The next period starts at midnight in Chicago, which is 05:00 UTC.
const PERIOD_OPTIONS = {
  startTime: '2027-03-20T12:00:00Z',
  timeZone: 'America/Chicago',
  period_start_day: 22,
};
const NEXT_PERIOD_START = '2027-03-22T05:00:00Z';

async function getSyncVersion({ context }, device) {
  const row = await context.db
    .selectFrom('devices')
    .select('sync_version')
    .where('id', '=', device.id)
    .executeTakeFirstOrThrow();
  return row.sync_version;
}

/** Returns whether the job incremented the device's sync_version. */
async function runJobAt(server, isoTime, device = server.device) {
  const previousVersion = await getSyncVersion(server, device);
  server.clock.setTime(isoTime);
  await resetUsagePeriods(server.context);
  return (await getSyncVersion(server, device)) > previousVersion;
}

it('gives an otherwise unchanged device the new period without totals', async () => {
  const server = await createServerWithDataLimit(PERIOD_OPTIONS);
  await enterUsage(server.adminClient, server.device, { home_mb: 850 });
  const { sync_version } = await server.device.checkIn();

  await runJobAt(server, NEXT_PERIOD_START);

  const { usage } = await server.device.checkIn({ sync_version });
  expect(usage).toMatchObject({ period_start: '2027-03-22', home_mb: null });
});

it.each([
  ['on an ordinary day', '2027-03-21T05:00:00Z', false],
  ['just before local midnight', '2027-03-22T04:59:59Z', false],
  ['at local midnight', NEXT_PERIOD_START, true],
  ['after downtime over the start day', '2027-03-25T12:00:00Z', true],
  ['after downtime over several periods', '2027-06-20T12:00:00Z', true],
])(
  '%s (%s), increments sync_version: %s',
  async (_title, isoTime, isIncrementExpected) => {
    const server = await createServerWithDataLimit(PERIOD_OPTIONS);

    const isIncremented = await runJobAt(server, isoTime);

    expect(isIncremented).toBe(isIncrementExpected);
  },
);

it.each([
  '2027-03-22T05:01:00Z',
  '2027-03-23T05:00:00Z',
  '2027-04-01T05:00:00Z',
])(
  'does not increment sync_version again for the same period at %s',
  async isoTime => {
    const server = await createServerWithDataLimit(PERIOD_OPTIONS);
    await runJobAt(server, NEXT_PERIOD_START);

    const isIncremented = await runJobAt(server, isoTime);

    expect(isIncremented).toBe(false);
  },
);

it.each([
  [NEXT_PERIOD_START, false],
  ['2027-04-01T05:00:00Z', true],
])(
  'at %s, increments sync_version of a device without a policy: %s',
  async (isoTime, isIncrementExpected) => {
    const server = await createServerWithDataLimit(PERIOD_OPTIONS);
    const deviceWithoutPolicy = await createEnrolledDevice(server.adminClient);

    const isIncremented = await runJobAt(server, isoTime, deviceWithoutPolicy);

    expect(isIncremented).toBe(isIncrementExpected);
  },
);
