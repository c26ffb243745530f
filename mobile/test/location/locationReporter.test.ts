import { setAppState } from '../support/appState';
import { buildAssignedPolicy } from '../support/builders';
import { MINUTE_MS } from '../support/durations';
import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';
import { silenceWarnings } from '../support/silenceWarnings';
import { launchAndAnswerPrompt, launchWithPolicy } from './launchWithPolicy';

function getTracking({ getAgent, services }) {
  return {
    status: getAgent().locationStatus.getState(),
    intervalMs: services.locationTracker.intervalMs,
  };
}

describe('tracking', () => {
  it('neither reads nor requests the permission before the battery warning', async () => {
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

describe('when startTracking rejects after a partial start', () => {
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
