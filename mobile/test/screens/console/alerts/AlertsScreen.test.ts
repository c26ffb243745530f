import type { AdminAlert } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { LIVE_INTERVAL_MS } from '../../../../src/queries/useLiveQuery';
import { actAndFlush } from '../../../support/actAndFlush';
import { buildAlert, generateId } from '../../../support/builders';
import { buildCertificate, buildPage } from '../../../support/consoleBuilders';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

jest.useFakeTimers();

async function openAlerts(alerts: AdminAlert[]) {
  const { server } = await renderApp({ session: 'admin' });
  server.state.alerts = alerts;
  server.setResponse('POST /alerts/:id/read');
  server.setHandler('POST /alerts/read-all', () => {
    server.state.alerts = alerts.map(alert => ({
      ...alert,
      read_at: server.state.getTimestamp(),
    }));
  });
  await pressButton('Alerts');
  return server;
}

it('shows the empty state without alerts', async () => {
  await openAlerts([]);

  expect(screen.getByText('No alerts')).toBeOnTheScreen();
});

it('marks and counts only the unread alerts', async () => {
  await openAlerts([
    buildAlert(),
    buildAlert({ read_at: new Date().toISOString() }),
  ]);

  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

it.each([
  'limit_reached',
  'retirement_cancelled',
  'asset_tag_unlinked',
  'lost_device_enrollment',
  'type_of_a_newer_server',
])('opens the device of a %s alert', async type => {
  const alert = buildAlert({ type, device_id: generateId() });
  const server = await openAlerts([alert]);

  await pressButton(new RegExp(alert.title));

  expect(server.getRequests(`GET /devices/${alert.device_id}`)).not.toEqual([]);
});

it('opens the certificate of an alert', async () => {
  const certificate = buildCertificate({ name: 'Depot root' });
  const alert = buildAlert({
    type: 'certificate_expiring',
    device_id: null,
    certificate_id: certificate.id,
  });
  const server = await openAlerts([alert]);
  server.setResponse(
    'GET /certificates',
    buildPage([buildCertificate(), certificate]),
  );

  await pressButton(new RegExp(alert.title));

  expect(
    await screen.findByRole('heading', { name: 'Depot root' }),
  ).toBeOnTheScreen();
});

it('marks an opened alert read', async () => {
  const alert = buildAlert();
  const server = await openAlerts([alert]);

  await pressButton(new RegExp(alert.title));

  expect(server.getRequests(`POST /alerts/${alert.id}/read`)).toHaveLength(1);
});

it('removes every unread dot on "Mark all read"', async () => {
  await openAlerts([buildAlert(), buildAlert()]);

  await pressButton('Mark all read');

  expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen();
});

it('offers a retry when "Mark all read" gets a 500', async () => {
  const server = await openAlerts([buildAlert()]);
  server.setFault('POST /alerts/read-all', 500, 1);
  await pressButton('Mark all read');

  await pressButton('Retry');

  expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen();
});

it('lists and counts an alert that arrives while it is open', async () => {
  const alert = buildAlert();
  const server = await openAlerts([]);
  server.state.alerts = [alert];

  await actAndFlush(() => jest.advanceTimersByTime(LIVE_INTERVAL_MS));

  expect(screen.getByText(alert.title)).toBeOnTheScreen();
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});
