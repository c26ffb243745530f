import { actAndFlush } from '../support/actAndFlush';
import { setAppState } from '../support/appState';
import { buildAlert } from '../support/builders';
import { createTablet } from '../support/createTablet';
import { MINUTE_MS } from '../support/durations';
import { renderSessionHook } from '../support/renderSessionHook';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderWithAlerts(alerts, session = 'admin') {
  const tablet = await createTablet({ session });
  tablet.server.state.alerts = alerts;
  return renderSessionHook(() => null, tablet);
}

const advanceToNextPoll = () =>
  actAndFlush(() => jest.advanceTimersByTimeAsync(15 * MINUTE_MS));

it('does not notify for the alerts that exist at sign-in', async () => {
  const { services } = await renderWithAlerts([buildAlert()]);

  await advanceToNextPoll();

  expect(services.notifier.shownNotifications).toEqual([]);
});

it.each(['admin', 'enrolled_admin'])(
  'notifies an %s once of a new alert',
  async session => {
    const { server, services, restartApp } = await renderWithAlerts(
      [],
      session,
    );
    server.state.alerts = [buildAlert({ title: 'Limit reached' })];

    await advanceToNextPoll();
    await restartApp();

    expect(services.notifier.shownNotifications).toMatchObject([
      { title: 'Limit reached', target: { screen: 'alerts' } },
    ]);
  },
);

it('removes the notification of an alert that has been read', async () => {
  const { server, services } = await renderWithAlerts([]);
  server.state.alerts = [buildAlert()];
  await advanceToNextPoll();
  server.state.alerts[0].read_at = server.state.getTimestamp();

  await advanceToNextPoll();

  expect(services.notifier.shownNotifications).toEqual([]);
});

it('shows one notification for six new alerts', async () => {
  const { server, services } = await renderWithAlerts([]);
  server.state.alerts = Array.from({ length: 6 }, () => buildAlert());

  await advanceToNextPoll();

  expect(services.notifier.shownNotifications).toMatchObject([
    { title: '6 unread alerts' },
  ]);
});

it('does not poll in the background', async () => {
  const { server } = await renderWithAlerts([]);
  await actAndFlush(() => setAppState('background'));
  server.clearRequests();

  await advanceToNextPoll();

  expect(server.getRequests()).toEqual([]);
});

it('does not toast when a poll fails', async () => {
  const { server, getToast } = await renderWithAlerts([]);
  server.setFault('*', 500);

  await advanceToNextPoll();

  expect(getToast()).toBeNull();
});

it('does not poll for an employee', async () => {
  const { server } = await renderWithAlerts([], 'employee');

  expect(server.getRequests('GET /alerts')).toEqual([]);
});
