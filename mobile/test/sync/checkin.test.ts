import {
  buildActionItem,
  buildInboxMessage,
  buildPayload,
  TIMESTAMP,
} from '../support/builders';
import { createTablet } from '../support/createTablet';
import { DAY_MS } from '../support/durations';
import { launchHeadlessApp } from '../support/launchHeadlessApp';

beforeEach(() => jest.useFakeTimers({ now: Date.parse(TIMESTAMP) }));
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

    expect(app.getView()).toMatchObject(app.server.state.view);
    expect(app.getAgent().lastSyncedAt.getState()).toBe(syncedAt);
  });

  it('sends the stored sync version after a restart', async () => {
    const firstRun = await launchHeadlessApp();
    await firstRun.checkIn();
    const { sync_version } = firstRun.server.getLastBody('POST /checkin');

    const app = await launchHeadlessApp(firstRun);

    expect(sync_version).not.toBeNull();
    expect(app.server.getLastBody('POST /checkin')).toMatchObject({
      sync_version,
    });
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

describe("when the tablet's clock is 400 days ahead", () => {
  async function launchWithClockSkew(view = {}) {
    const tablet = await createTablet({ view });
    jest.setSystemTime(Date.now() + 400 * DAY_MS);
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
