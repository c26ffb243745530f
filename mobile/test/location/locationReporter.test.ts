import { setAppState } from '../support/appState';
import { buildAssignedPolicy } from '../support/builders';
import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';
import { silenceWarnings } from '../support/silenceWarnings';

const MINUTE_MS = 60_000;

function launchWithPolicy() {
  return launchHeadlessApp({
    view: { policies: [buildAssignedPolicy({ location_interval_min: 10 })] },
  });
}

async function launchAndAnswerPrompt(isGranted) {
  const app = await launchWithPolicy();
  app.services.locationTracker.isPermissionGranted = isGranted;
  await app.getAgent().actions.requestLocationPermission();
  await flushPromises();
  return app;
}

function getTracking({ getAgent, services }) {
  return {
    status: getAgent().locationStatus.getState(),
    intervalMs: services.locationTracker.intervalMs,
  };
}

describe('tracking', () => {
  it('waits for the battery warning before touching the permission', async () => {
    const app = await launchWithPolicy();
    const hasPermission = jest.spyOn(
      app.services.locationTracker,
      'hasPermission',
    );

    await app.checkIn();

    expect(getTracking(app)).toEqual({
      status: 'needs_permission',
      intervalMs: null,
    });
    expect(hasPermission).not.toHaveBeenCalled();
    expect(app.services.locationTracker.permissionRequestCount).toBe(0);
  });

  it('checks in while the permission read waits for a system prompt', async () => {
    const app = await launchAndAnswerPrompt(true);
    jest
      .spyOn(app.services.locationTracker, 'hasPermission')
      .mockReturnValue(new Promise(() => {}));
    app.server.clearRequests();

    await launchHeadlessApp(app);

    expect(app.getCheckinCount()).toBe(1);
  });

  it("runs at the policy's interval once granted", async () => {
    const app = await launchAndAnswerPrompt(true);

    expect(getTracking(app)).toEqual({
      status: 'on',
      intervalMs: 10 * MINUTE_MS,
    });
  });

  it('reports a denial at once', async () => {
    const app = await launchAndAnswerPrompt(false);

    expect(app.server.getLastBody('POST /checkin').location_permission).toBe(
      'denied',
    );
  });

  it.each([
    [true, { status: 'on', intervalMs: 10 * MINUTE_MS }],
    [false, { status: 'denied', intervalMs: null }],
  ])(
    'follows a change of permission to %s on foreground',
    async (isGranted, expectedTracking) => {
      const app = await launchAndAnswerPrompt(!isGranted);
      setAppState('background');
      app.services.locationTracker.isPermissionGranted = isGranted;

      setAppState('active');
      await flushPromises();

      expect(getTracking(app)).toEqual(expectedTracking);
    },
  );

  it('switches to the shortest interval', async () => {
    const app = await launchAndAnswerPrompt(true);
    app.server.state.view.policies.push(
      buildAssignedPolicy({ location_interval_min: 5 }),
    );

    await app.checkIn();

    expect(getTracking(app).intervalMs).toBe(5 * MINUTE_MS);
  });

  it('stops when the policy is unassigned', async () => {
    const app = await launchAndAnswerPrompt(true);
    app.server.state.view.policies = [];

    await app.checkIn();

    expect(getTracking(app)).toEqual({ status: 'off', intervalMs: null });
  });

  it('resumes after an offline restart', async () => {
    const firstRun = await launchAndAnswerPrompt(true);
    firstRun.services.networkMonitor.setOnline(false);

    const app = await launchHeadlessApp(firstRun);

    expect(getTracking(app)).toEqual({
      status: 'on',
      intervalMs: 10 * MINUTE_MS,
    });
  });
});

describe('when tracking fails halfway through its start', () => {
  silenceWarnings();

  async function launchAndFailToStart() {
    const app = await launchWithPolicy();
    const { locationTracker } = app.services;
    jest
      .spyOn(locationTracker, 'startTracking')
      .mockImplementationOnce(async intervalMs => {
        locationTracker.intervalMs = intervalMs;
        throw new Error('Foreground service not allowed');
      });
    setAppState('background');
    await app.getAgent().actions.requestLocationPermission();
    await flushPromises();
    return app;
  }

  it('stops the tracker', async () => {
    const app = await launchAndFailToStart();

    expect(getTracking(app).intervalMs).toBeNull();
  });

  it('starts again on foreground', async () => {
    const app = await launchAndFailToStart();

    setAppState('active');
    await flushPromises();

    expect(getTracking(app).intervalMs).toBe(10 * MINUTE_MS);
  });
});

describe('samples', () => {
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
    return server
      .getRequests('POST /checkin')
      .map(({ body }) => body.locations);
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
});
