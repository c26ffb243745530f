import { setAppState } from '../support/appState';
import { MINUTE_MS } from '../support/durations';
import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('triggers', () => {
  it('checks in once on open', async () => {
    const app = await launchHeadlessApp();

    await jest.advanceTimersByTimeAsync(15 * MINUTE_MS - 1);

    expect(app.getCheckinCount()).toBe(1);
  });

  it('checks in every 15 minutes', async () => {
    const app = await launchHeadlessApp();

    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);

    expect(app.getCheckinCount()).toBe(3);
  });

  it('checks in on foreground', async () => {
    const app = await launchHeadlessApp();
    setAppState('background');

    setAppState('active');
    await flushPromises();

    expect(app.getCheckinCount()).toBe(2);
  });

  it('never checks in in the background', async () => {
    const app = await launchHeadlessApp();
    app.services.networkMonitor.setOnline(false);
    setAppState('background');

    app.services.networkMonitor.setOnline(true);
    await app.checkIn();
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(app.getCheckinCount()).toBe(1);
  });

  it('sends one queued check-in on reconnect', async () => {
    const app = await launchHeadlessApp();
    app.services.networkMonitor.setOnline(false);
    await app.checkIn();
    await app.checkIn();

    app.services.networkMonitor.setOnline(true);
    await flushPromises();

    expect(app.getCheckinCount()).toBe(2);
    expect(app.getAgent().schedulerStatus.getState().nextRetryAt).toBeNull();
  });

  it('merges requests made during a check-in into one that follows it', async () => {
    const app = await launchHeadlessApp();
    app.server.clearRequests();
    const releaseResponses = app.server.holdResponses('POST /checkin');

    const checkins = [app.checkIn(), app.checkIn(), app.checkIn()];
    await flushPromises();
    const concurrentCount = app.getCheckinCount();
    releaseResponses();
    await Promise.all(checkins);

    expect(concurrentCount).toBe(1);
    expect(app.getCheckinCount()).toBe(2);
  });
});

describe('failures', () => {
  async function launchAndFail(fault) {
    const app = await launchHeadlessApp();
    app.server.setFault('POST /checkin', fault);
    await app.checkIn();
    return app;
  }

  function getRetryDelaySeconds(app) {
    const { nextRetryAt } = app.getAgent().schedulerStatus.getState();
    return (Date.parse(nextRetryAt) - Date.now()) / 1000;
  }

  it('retries after 30 seconds, doubling up to 15 minutes', async () => {
    const app = await launchAndFail(500);
    const delaysSeconds = [];

    for (let attempt = 0; attempt < 7; attempt += 1) {
      delaysSeconds.push(getRetryDelaySeconds(app));
      await jest.advanceTimersByTimeAsync(getRetryDelaySeconds(app) * 1000);
    }

    expect(delaysSeconds).toEqual([30, 60, 120, 240, 480, 900, 900]);
  });

  it('starts from 30 seconds again after a success', async () => {
    const app = await launchAndFail(500);
    app.server.clearFaults();
    await app.checkIn();
    app.server.setFault('POST /checkin', 500);

    await app.checkIn();

    expect(getRetryDelaySeconds(app)).toBe(30);
  });

  describe.each([409, 500, 'timeout', 'captive_portal'])('after %s', fault => {
    it('keeps the cache', async () => {
      const app = await launchAndFail(fault);

      expect(app.getView()).toMatchObject(app.server.state.view);
    });

    it('offers a retry', async () => {
      const app = await launchAndFail(fault);

      expect(app.toasts).toMatchObject([{ onRetry: expect.any(Function) }]);
    });
  });

  it("checks in when the toast's retry is pressed", async () => {
    const app = await launchAndFail(500);
    app.server.clearRequests();

    await app.toasts[0].onRetry();

    expect(app.getCheckinCount()).toBe(1);
  });

  it('queues a retry when the request times out without a response', async () => {
    const app = await launchHeadlessApp();
    const [{ timeoutMs }] = app.server.getRequests('POST /checkin');
    app.server.setFault('POST /checkin', 'silence');

    void app.checkIn();
    await jest.advanceTimersByTimeAsync(timeoutMs);

    expect(getRetryDelaySeconds(app)).toBe(30);
  });

  it('does not toast again for automatic retries', async () => {
    const app = await launchAndFail(500);

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(app.toasts).toHaveLength(1);
  });

  it('does not toast for a request that failed while the app was suspended', async () => {
    const app = await launchHeadlessApp();
    app.server.setFault('POST /checkin', 'silence', 1);
    void app.checkIn();
    await flushPromises();
    setAppState('background');

    setAppState('active');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(app.toasts).toEqual([]);
  });

  it('toasts again when a manual check-in fails', async () => {
    const app = await launchAndFail(500);

    await app.checkIn();

    expect(app.toasts).toHaveLength(2);
  });

  it('queues without a toast while offline', async () => {
    const app = await launchHeadlessApp();
    app.services.networkMonitor.setOnline(false);

    await app.checkIn();

    expect(getRetryDelaySeconds(app)).toBe(30);
    expect(app.toasts).toEqual([]);
  });
});
