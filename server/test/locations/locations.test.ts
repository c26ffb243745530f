import { expect, it } from 'vitest';
import { deleteExpiredLocations } from '../../src/locations/locations';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time';
import { createTestServer } from '../support/createTestServer';
import { createEnrolledDevice } from '../support/devices';
import { createPolicy } from '../support/policies';

const ENROLLED_AT = '2027-03-01T12:00:00.000Z';

/** `offsetMs` counts from the enrollment. */
function createSample(offsetMs = 0) {
  const recordedAt = addMilliseconds(new Date(ENROLLED_AT), offsetMs);
  return {
    lat: 50.9413,
    lng: 6.9583,
    accuracy_m: 12.5,
    recorded_at: recordedAt.toISOString(),
  };
}

async function createServerWithLocation(location_interval_min = 15) {
  const server = await createTestServer({ startTime: ENROLLED_AT });
  const policy = await createPolicy(server.adminClient, {
    location_interval_min,
  });
  const device = await createEnrolledDevice(server.adminClient, {
    policyIds: [policy.id],
  });
  return { ...server, device };
}

function listStoredSamples({ context, device }) {
  return context.db
    .selectFrom('location_samples')
    .select(['lat', 'lng', 'accuracy_m', 'recorded_at'])
    .where('enrollment_id', '=', device.enrollmentId)
    .execute();
}

async function getLastLocation({ adminClient, device }) {
  return (await adminClient.get(`/devices/${device.id}`)).data.last_location;
}

it('shows the newest sample, whatever the upload order', async () => {
  const server = await createServerWithLocation();
  const newestSample = createSample(30 * MINUTE_MS);
  server.clock.advanceTime(30 * MINUTE_MS);

  await server.device.checkIn({ locations: [newestSample, createSample()] });

  expect(await getLastLocation(server)).toEqual(newestSample);
});

it('stores nothing unless a policy enables location', async () => {
  const server = await createServerWithLocation(null);

  await server.device.checkIn({ locations: [createSample()] });

  expect(await listStoredSamples(server)).toEqual([]);
});

it('stores a repeated sample once', async () => {
  const server = await createServerWithLocation();
  const sample = createSample();

  await server.device.checkIn({ locations: [sample, sample] });
  await server.device.checkIn({ locations: [sample] });

  expect(await listStoredSamples(server)).toEqual([sample]);
});

it.each([
  ['from the future', DAY_MS, DAY_MS + HOUR_MS],
  ['from before the enrollment', DAY_MS, -HOUR_MS],
  ['older than 30 days', 31 * DAY_MS, HOUR_MS],
])(
  'ignores only the sample that is %s',
  async (_title, elapsedMs, offsetMs) => {
    const server = await createServerWithLocation();
    const validSample = createSample(elapsedMs);
    server.clock.advanceTime(elapsedMs);

    await server.device.checkIn({
      locations: [createSample(offsetMs), validSample],
    });

    expect(await listStoredSamples(server)).toEqual([validSample]);
  },
);

it.each([MINUTE_MS, -MINUTE_MS])(
  'tolerates a clock error of %i ms',
  async offsetMs => {
    const server = await createServerWithLocation();

    await server.device.checkIn({ locations: [createSample(offsetMs)] });

    expect(await listStoredSamples(server)).toHaveLength(1);
  },
);

it("hides the previous enrollment's location after re-enrollment", async () => {
  const server = await createServerWithLocation();
  await server.device.checkIn({ locations: [createSample()] });

  await createEnrolledDevice(server.adminClient, {
    serial: server.device.serial,
  });

  expect(await getLastLocation(server)).toBeNull();
});

it('deletes the samples that are more than 30 days old', async () => {
  const server = await createServerWithLocation();
  await server.device.checkIn({
    locations: [createSample(0), createSample(MINUTE_MS)],
  });
  server.clock.advanceTime(30 * DAY_MS + MINUTE_MS);

  await deleteExpiredLocations(server.context);

  expect(await listStoredSamples(server)).toEqual([createSample(MINUTE_MS)]);
});

it('stores at most one sample a minute, also across check-ins', async () => {
  const server = await createServerWithLocation();

  await server.device.checkIn({
    locations: [createSample(1000), createSample(2000)],
  });
  await server.device.checkIn({
    locations: [createSample(3000), createSample(MINUTE_MS)],
  });

  expect(await listStoredSamples(server)).toEqual([
    createSample(2000),
    createSample(MINUTE_MS),
  ]);
});

it("stores a sample whose UTC offset is beyond PostgreSQL's range", async () => {
  const server = await createServerWithLocation();

  await server.device.checkIn({
    locations: [
      { ...createSample(), recorded_at: '2027-03-02T08:00:00+20:00' },
    ],
  });

  expect(await listStoredSamples(server)).toEqual([createSample()]);
});
