import { setAppState } from '../support/appState';
import { buildAssignedPolicy } from '../support/builders';
import { MINUTE_MS } from '../support/durations';
import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';
import { silenceWarnings } from '../support/silenceWarnings';
import { launchAndAnswerPrompt, launchWithPolicy } from './launchWithPolicy';

const AWAITING_BATTERY_WARNING = {
  status: 'needs_permission',
  intervalMs: null,
};

function getTracking({ getAgent, services }) {
  return {
    status: getAgent().locationStatus.getState(),
    intervalMs: services.locationTracker.intervalMs,
  };
}

describe('tracking', () => {
  it('does not request the permission before the battery warning', async () => {
    const app = await launchWithPolicy();

    await app.checkIn();

    expect(getTracking(app)).toEqual(AWAITING_BATTERY_WARNING);
    expect(app.services.locationTracker.permissionRequestCount).toBe(0);
  });

  it('returns to the battery warning after "Allow Once" has expired', async () => {
    const firstRun = await launchAndAnswerPrompt(true);
    firstRun.services.locationTracker.isPermissionExpired = true;

    const app = await launchHeadlessApp(firstRun);

    expect(getTracking(app)).toEqual(AWAITING_BATTERY_WARNING);
    expect(app.services.locationTracker.permissionRequestCount).toBe(1);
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

  it('changes the interval without stopping the tracker', async () => {
    const app = await launchAndAnswerPrompt(true);
    const stopTracking = jest.spyOn(
      app.services.locationTracker,
      'stopTracking',
    );
    app.server.state.view.policies[0].location_interval_min = 5;

    await app.checkIn();

    expect(stopTracking).not.toHaveBeenCalled();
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

describe('when the policy is removed and assigned again', () => {
  async function launchAndReassign() {
    const app = await launchAndAnswerPrompt(true);
    const { view } = app.server.state;
    const { policies } = view;
    view.policies = [];
    await app.checkIn();
    view.policies = policies;
    await app.checkIn();
    return app;
  }

  it('does not track before a new battery warning', async () => {
    const app = await launchAndReassign();

    expect(getTracking(app)).toEqual(AWAITING_BATTERY_WARNING);
  });

  it('reports the request as unanswered', async () => {
    const { server } = await launchAndReassign();

    expect(server.getLastBody('POST /checkin').location_permission).toBe(
      'undetermined',
    );
  });
});

describe("when the system's location is switched off", () => {
  async function launchAndSwitchOff() {
    const app = await launchAndAnswerPrompt(true);
    app.services.locationTracker.isSystemLocationOn = false;
    await app.checkIn();
    return app;
  }

  it('stops tracking', async () => {
    const app = await launchAndSwitchOff();

    expect(getTracking(app)).toEqual({ status: 'disabled', intervalMs: null });
  });

  it('reports a denial', async () => {
    const { server } = await launchAndSwitchOff();

    expect(server.getLastBody('POST /checkin').location_permission).toBe(
      'denied',
    );
  });

  it('resumes once it is switched on', async () => {
    const app = await launchAndSwitchOff();
    app.services.locationTracker.isSystemLocationOn = true;

    await app.checkIn();

    expect(getTracking(app).status).toBe('on');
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
