import { buildInboxMessage, buildUsage, TIMESTAMP } from '../support/builders';
import { createTablet } from '../support/createTablet';
import { DAY_MS } from '../support/durations';
import { launchHeadlessApp } from '../support/launchHeadlessApp';
import { silenceWarnings } from '../support/silenceWarnings';

beforeEach(() => jest.useFakeTimers({ now: Date.parse(TIMESTAMP) }));
afterEach(() => jest.useRealTimers());

async function launchWithUsage(homeBytes, access = 'granted') {
  const tablet = await createTablet({
    view: {
      usage: buildUsage({ roaming_limit_mb: 200 }),
      messages: [buildInboxMessage()],
    },
  });
  tablet.services.usageCounter.access = access;
  tablet.services.usageCounter.usage = { homeBytes, roamingBytes: 0 };
  const app = await launchHeadlessApp(tablet);
  return {
    ...app,
    getReportedUsage: () => app.server.getLastBody('POST /checkin').usage,
  };
}

describe('the report', () => {
  silenceWarnings();

  it.each([
    [850_000_000, 850],
    [999_999_999, 999],
    [1, 1],
    [0, 0],
  ])('gives %i bytes as %i MB', async (homeBytes, expectedMb) => {
    const app = await launchWithUsage(homeBytes);

    expect(app.getReportedUsage()).toEqual({
      period_start: '2026-03-01',
      home_mb: expectedMb,
      roaming_mb: 0,
    });
  });

  it.each(['denied', 'unsupported'])(
    'is null when access is %s',
    async access => {
      const app = await launchWithUsage(1, access);

      expect(app.getReportedUsage()).toBeNull();
    },
  );

  it('covers a new period as soon as the server issues it', async () => {
    const app = await launchWithUsage(1);
    app.server.state.view.usage = buildUsage({ period_start: '2026-03-05' });

    await app.checkIn();

    expect(app.getReportedUsage().period_start).toBe('2026-03-05');
  });

  it("covers the server's period after the tablet's clock is set forward", async () => {
    const app = await launchWithUsage(1);
    jest.setSystemTime(Date.now() + 60 * DAY_MS);
    app.server.state.clockOffsetMs = -60 * DAY_MS;

    await app.checkIn();

    expect(app.getReportedUsage().period_start).toBe('2026-03-01');
  });

  it('is null when the counter fails', async () => {
    const app = await launchWithUsage(1);
    jest
      .spyOn(app.services.usageCounter, 'readUsageSince')
      .mockRejectedValue(new Error('Unavailable'));

    await app.checkIn();

    expect(app.getReportedUsage()).toBeNull();
  });
});

it('dates an unchanged counter by its latest reading', async () => {
  const app = await launchWithUsage(1);
  jest.setSystemTime(Date.now() + 6 * DAY_MS);

  await app.checkIn();

  expect(app.getView().usage.recorded_at).toBe(app.server.state.getTimestamp());
});

describe('after a restart with the server down and a change queued', () => {
  async function restartWithRoamingUse(restartTime = TIMESTAMP) {
    const firstRun = await launchWithUsage(0);
    const { server, services } = firstRun;
    server.setFault('*', 'timeout');
    await firstRun
      .getAgent()
      .actions.markMessageRead(server.state.view.messages[0].id);
    services.usageCounter.usage.roamingBytes = 250_000_000;
    services.usageCounter.usedAtMs = Date.now();
    jest.setSystemTime(Date.parse(restartTime));
    return launchHeadlessApp(firstRun);
  }

  it("shows the tablet's own counters", async () => {
    const app = await restartWithRoamingUse();

    expect(app.getView().usage).toMatchObject({
      roaming_mb: 250,
      roaming_limit_mb: 200,
      source: 'device',
    });
  });

  it('notifies of the reached limit', async () => {
    const { services } = await restartWithRoamingUse();

    expect(services.notifier.shownNotifications).toMatchObject([
      { title: 'Limit reached' },
    ]);
  });

  it('starts the next period by itself', async () => {
    const app = await restartWithRoamingUse('2026-04-02T09:00:00Z');

    expect(app.getView().usage).toMatchObject({
      period_start: '2026-04-01',
      period_ends_at: '2026-05-01T00:00:00.000Z',
      roaming_mb: 0,
    });
  });
});
