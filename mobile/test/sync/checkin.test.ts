import {
  buildActionItem,
  buildInboxMessage,
  buildPayload,
  buildUsage,
} from '../support/builders';
import { createTablet } from '../support/createTablet';
import { DAY_MS } from '../support/durations';
import { launchHeadlessApp } from '../support/launchHeadlessApp';
import { silenceWarnings } from '../support/silenceWarnings';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('uploads the current inventory', async () => {
  const { server, services, checkIn } = await launchHeadlessApp();
  services.inventoryCollector.inventory.os_version = '26.1';

  await checkIn();

  expect(server.getLastBody('POST /checkin').inventory).toEqual(
    services.inventoryCollector.inventory,
  );
});

describe('cache', () => {
  it('has the view and the last-synced time when launched offline', async () => {
    const firstRun = await launchHeadlessApp({
      view: { messages: [buildInboxMessage()] },
    });
    const syncedAt = firstRun.server.state.getTimestamp();
    firstRun.services.networkMonitor.setOnline(false);
    jest.setSystemTime(Date.now() + DAY_MS);

    const app = await launchHeadlessApp(firstRun);

    expect(app.getView()).toEqual(app.server.state.view);
    expect(app.getAgent().lastSyncedAt.getState()).toBe(syncedAt);
  });

  it('sends the stored sync version after a restart', async () => {
    const app = await launchHeadlessApp(await launchHeadlessApp());

    expect(app.server.getLastBody('POST /checkin').sync_version).toBe(1);
  });

  it('stores a full inbox in under 2 MB and fetches the rest at launch', async () => {
    const messages = Array.from({ length: 1000 }, () =>
      buildInboxMessage({ body: '語'.repeat(2000) }),
    );
    const firstRun = await launchHeadlessApp({ view: { messages } });
    const storedView = firstRun.services.keyValueStore.items.get('deviceView');

    const app = await launchHeadlessApp(firstRun);

    expect(Buffer.byteLength(storedView)).toBeLessThan(2_000_000);
    expect(app.getView().messages).toHaveLength(1000);
  });

  it('keeps the identity of the parts that a check-in did not change', async () => {
    const app = await launchHeadlessApp({
      view: { messages: [buildInboxMessage()] },
    });
    const { messages } = app.getView();
    app.server.state.view.device.name = 'Dock 4';

    await app.checkIn();

    expect(app.getView().device.name).toBe('Dock 4');
    expect(app.getView().messages).toBe(messages);
  });

  it('exposes the fresh inventory after an unchanged check-in', async () => {
    const app = await launchHeadlessApp();
    app.services.inventoryCollector.inventory.battery_pct = 12;

    await app.checkIn();

    expect(app.getAgent().inventory.getState().battery_pct).toBe(12);
  });
});

describe('usage', () => {
  silenceWarnings();

  async function launchWithUsage(homeBytes, access = 'granted') {
    const tablet = await createTablet();
    tablet.services.usageCounter.access = access;
    tablet.services.usageCounter.usage = { homeBytes, roamingBytes: 0 };
    const app = await launchHeadlessApp(tablet);
    return {
      ...app,
      getReportedUsage: () => app.server.getLastBody('POST /checkin').usage,
    };
  }

  it.each([
    [850_000_000, 850],
    [999_999_999, 999],
    [1, 1],
    [0, 0],
  ])('reports %i bytes as %i MB', async (homeBytes, expectedMb) => {
    const app = await launchWithUsage(homeBytes);

    expect(app.getReportedUsage()).toEqual({
      period_start: '2026-03-01',
      home_mb: expectedMb,
      roaming_mb: 0,
    });
  });

  it.each(['denied', 'unsupported'])(
    'reports nothing when access is %s',
    async access => {
      const app = await launchWithUsage(1, access);

      expect(app.getReportedUsage()).toBeNull();
    },
  );

  it('reports a new period as soon as the server issues it', async () => {
    const app = await launchWithUsage(1);
    app.server.state.view.usage = buildUsage({ period_start: '2026-04-01' });

    await app.checkIn();

    expect(app.getReportedUsage().period_start).toBe('2026-04-01');
  });

  it('checks in without usage when the counter fails', async () => {
    const app = await launchWithUsage(1);
    jest
      .spyOn(app.services.usageCounter, 'readUsageSince')
      .mockRejectedValue(new Error('Unavailable'));

    await app.checkIn();

    expect(app.getReportedUsage()).toBeNull();
  });
});

describe("when the tablet's clock is 400 days ahead", () => {
  async function launchWithClockSkew(view = {}) {
    const tablet = await createTablet({ view });
    tablet.server.state.clockOffsetMs = -400 * DAY_MS;
    tablet.services.usageCounter.access = 'granted';
    return launchHeadlessApp(tablet);
  }

  it('offers a certificate that is valid for 90 more days', async () => {
    const expiresAt = new Date(Date.now() - (400 - 90) * DAY_MS).toISOString();
    const item = buildActionItem({
      payload: buildPayload({ kind: 'certificate', expires_at: expiresAt }),
    });

    const app = await launchWithClockSkew({ action_items: [item] });

    expect(app.getView().action_items).toEqual([item]);
  });

  it("uses the server's time", async () => {
    const { server, getAgent } = await launchWithClockSkew();

    expect(getAgent().lastSyncedAt.getState()).toBe(
      server.state.getTimestamp(),
    );
    expect(getAgent().getServerTimeMs()).toBe(Date.now() - 400 * DAY_MS);
  });

  it("converts the period start to the tablet's clock", async () => {
    const { services } = await launchWithClockSkew();

    expect(services.usageCounter.lastStartMs).toBe(
      Date.parse('2026-03-01T00:00:00Z') + 400 * DAY_MS,
    );
  });
});
