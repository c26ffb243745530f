import { MINUTE_MS } from '../support/durations';
import { launchAndAnswerPrompt } from './launchWithPolicy';

/** Returns the locations of each check-in request. */
async function uploadPositions({ server, services, checkIn }, minutes) {
  for (const minute of minutes) {
    services.locationTracker.emitPosition({
      latitude: 51.5,
      longitude: -0.1,
      accuracyMeters: 12,
      timestampMs: minute * MINUTE_MS,
    });
  }
  server.clearRequests();
  await checkIn();
  return server.getRequests('POST /checkin').map(({ body }) => body.locations);
}

function getMinutes(samples) {
  return samples.map(sample => Date.parse(sample.recorded_at) / MINUTE_MS);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("uploads a position with its time corrected to the server's clock", async () => {
  const app = await launchAndAnswerPrompt(true);
  app.server.state.clockOffsetMs = 60 * MINUTE_MS;
  await app.checkIn();

  const batches = await uploadPositions(app, [0]);

  expect(batches).toEqual([
    [
      {
        lat: 51.5,
        lng: -0.1,
        accuracy_m: 12,
        recorded_at: '1970-01-01T01:00:00.000Z',
      },
    ],
  ]);
});

it('keeps one position per interval', async () => {
  const app = await launchAndAnswerPrompt(true);

  const batches = await uploadPositions(app, [0, 1, 8, 10, 15, 19.5]);

  expect(batches.map(getMinutes)).toEqual([[0, 10, 19.5]]);
});

it('uploads a long buffer in bounded batches', async () => {
  const app = await launchAndAnswerPrompt(true);

  const batches = await uploadPositions(
    app,
    Array.from({ length: 450 }, (_, index) => index * 10),
  );

  expect(batches.map(batch => batch.length)).toEqual([200, 200, 50]);
});

it('keeps a sample when the check-in is refused without it too', async () => {
  const app = await launchAndAnswerPrompt(true);
  app.server.setFault('POST /checkin', 409);
  await uploadPositions(app, [0]);
  app.server.clearFaults();

  const batches = await uploadPositions(app, []);

  expect(batches.map(getMinutes)).toEqual([[0]]);
});

it('drops a sample only when it is refused on its own', async () => {
  const app = await launchAndAnswerPrompt(true);
  app.server.setFault('POST /checkin', 409, 2);

  const batches = await uploadPositions(app, [0, 10, 20]);

  expect(batches.map(getMinutes)).toEqual([[0, 10, 20], [0], [], [10, 20]]);
});
