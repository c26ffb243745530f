import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import { buildActionItem } from '../../../support/builders';
import { createTablet } from '../../../support/createTablet';
import { MINUTE_MS } from '../../../support/durations';
import { createTabletWithItem } from '../../../support/installSteps';
import {
  PHONE_WINDOW,
  pressButton,
  resizeWindow,
} from '../../../support/interactions';
import { offerPayload } from '../../../support/payloads';
import { renderApp } from '../../../support/renderApp';

jest.useFakeTimers();

beforeEach(() => resizeWindow(PHONE_WINDOW));

it('shows the time since the last check-in', async () => {
  await renderApp();

  await actAndFlush(() => jest.advanceTimersByTime(12 * MINUTE_MS));

  expect(screen.getByText('Last check-in 12 min ago')).toBeOnTheScreen();
});

it('counts the items that are not installed', async () => {
  const items = (['pending', 'failed', 'installed'] as const).map(state =>
    buildActionItem({ state }),
  );

  await renderApp({ view: { action_items: items } });

  expect(screen.getByText('2 pending actions')).toBeOnTheScreen();
});

describe('"Start setup"', () => {
  it('opens the first item in setup order', async () => {
    const tablet = await createTablet();
    offerPayload(tablet.server, 'mail', { type: 'mail' });
    const { payload } = offerPayload(tablet.server, 'passcode', {
      type: 'passcode',
    });
    await renderApp(tablet);

    await pressButton('Start setup');

    expect(tablet.server.getRequests('GET /payloads/:id/file')).toMatchObject([
      { path: `/payloads/${payload.id}/file` },
    ]);
  });

  it('is absent when everything is installed', async () => {
    await renderApp({
      view: { action_items: [buildActionItem({ state: 'installed' })] },
    });

    expect(screen.queryByText('Start setup')).not.toBeOnTheScreen();
  });
});

describe('a failed check-in', () => {
  it.each([500, 409, 'timeout', 'captive_portal'] as const)(
    'is queued, with the cached status still shown, after %s',
    async fault => {
      const { server } = await renderApp();
      server.setFault('POST /checkin', fault);

      await pressButton('Check in now');

      expect(screen.getByText('Compliant')).toBeOnTheScreen();
      expect(
        screen.getByText('Next retry in under a minute.'),
      ).toBeOnTheScreen();
    },
  );

  it('shows when the data was last synced while offline', async () => {
    const { services } = await renderApp();
    await actAndFlush(() => services.networkMonitor.setOnline(false));

    await pressButton('Check in now');

    expect(screen.getByText('Check-in queued')).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced/)).toBeOnTheScreen();
  });

  it('shows when the data was last synced while the server is down', async () => {
    const { server, restartApp } = await renderApp();
    server.setFault('*', 'timeout');

    await restartApp();

    expect(screen.getByText(/^Last synced/)).toBeOnTheScreen();
  });

  it("is no longer queued after the toast's retry succeeds", async () => {
    const { server } = await renderApp();
    server.setFault('POST /checkin', 500, 1);
    await pressButton('Check in now');

    await pressButton('Retry');

    expect(screen.queryByText('Check-in queued')).not.toBeOnTheScreen();
  });

  it('can be retried when nothing is cached', async () => {
    const tablet = await createTabletWithItem();
    tablet.server.setFault('POST /checkin', 500);
    await renderApp(tablet);
    tablet.server.clearFaults();

    await pressButton('Try again');

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});
