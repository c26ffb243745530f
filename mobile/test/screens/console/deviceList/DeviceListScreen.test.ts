import { screen } from '@testing-library/react-native';
import { FLEET_INTERVAL_MS } from '../../../../src/queries/useLiveInterval';
import { actAndFlush } from '../../../support/actAndFlush';
import { buildAlert } from '../../../support/builders';
import {
  buildDeviceListItem,
  buildPage,
} from '../../../support/consoleBuilders';
import {
  LANDSCAPE_TABLET_WINDOW,
  PHONE_WINDOW,
  pressButton,
  resizeWindow,
} from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import {
  chooseFilter,
  getDeviceRow,
  NONCOMPLIANT_DEVICE,
  renderDevicesTab,
} from './renderDevicesTab';

jest.useFakeTimers();

describe('a row', () => {
  it.each([
    ['phone', PHONE_WINDOW],
    ['tablet', LANDSCAPE_TABLET_WINDOW],
  ])('describes its device on a %s', async (_name, windowSize) => {
    await renderDevicesTab();

    await resizeWindow(windowSize);

    const row = getDeviceRow('Van 14');
    expect(row).toHaveTextContent(/Dana Okafor.*ET40/);
    expect(row).toHaveTextContent(/Non-compliant/);
    expect(row).toHaveTextContent(
      /No check-in for more than 7 days.*Since 17 Mar 2026 · 1 more reason/,
    );
    expect(row).toHaveTextContent(/\d days ago/);
  });

  it('opens Device detail', async () => {
    const { server } = await renderDevicesTab();

    await pressButton(/Van 14/);

    expect(
      server.getRequests(`GET /devices/${NONCOMPLIANT_DEVICE.id}`),
    ).toHaveLength(1);
  });

  it('shows a retired device as retired, not as compliant', async () => {
    const device = buildDeviceListItem({ name: 'Van 13', status: 'retired' });

    await renderDevicesTab(server =>
      server.setResponse('GET /devices', buildPage([device])),
    );

    expect(getDeviceRow('Van 13')).toHaveTextContent(/Retired/);
    expect(getDeviceRow('Van 13')).not.toHaveTextContent(/Compliant/);
  });

  it.each([
    ['Compliance', 'Non-compliant', /Fix: Open Tabard to check in/],
    ['Reason', 'Waiting to install', /VPN profile is not installed/],
    ['Warning', 'Low storage', /Only 850 MB free/],
  ])('explains its match for %s "%s"', async (facet, option, expectedText) => {
    await renderDevicesTab();

    await chooseFilter(facet, option);

    expect(getDeviceRow('Van 14')).toHaveTextContent(expectedText);
  });
});

it('opens Alerts from a button with the unread count', async () => {
  await renderDevicesTab(server =>
    server.state.alerts.push(buildAlert(), buildAlert()),
  );

  await pressButton('Alerts, 2');

  expect(screen.getByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
});

it('leads to Enrollment when the organisation has no devices', async () => {
  await renderApp({ session: 'admin' });
  await actAndFlush();

  await pressButton('Create an enrollment code');

  expect(screen.getByRole('tab', { name: 'Enrollment' })).toBeSelected();
});

it('shows a skeleton while the first page loads', async () => {
  await renderDevicesTab(server => server.holdResponses('GET /devices'));

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it.each([
  ['GET /devices', 'Van 14'],
  ['GET /devices/summary', '90% compliant'],
])('offers a retry when %s fails', async (route, expectedText) => {
  await renderDevicesTab(server => server.setFault(route, 'timeout', 1));

  await pressButton(/Try again/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('keeps the devices while offline, with the time of the last sync', async () => {
  const { services } = await renderDevicesTab();

  await actAndFlush(() => services.networkMonitor.setOnline(false));

  expect(screen.getByText(/Last synced/)).toBeOnTheScreen();
  expect(screen.getByText('Van 14')).toBeOnTheScreen();
});

describe('without a manual refresh', () => {
  async function advanceFleetInterval() {
    await actAndFlush(() => jest.advanceTimersByTime(FLEET_INTERVAL_MS));
  }

  it('shows a device that has just enrolled', async () => {
    const { server } = await renderDevicesTab();
    server.setResponse(
      'GET /devices',
      buildPage([buildDeviceListItem({ name: 'Dock 9' })]),
    );

    await advanceFleetInterval();

    expect(getDeviceRow('Dock 9')).toBeOnTheScreen();
  });

  it('counts a new alert', async () => {
    const { server } = await renderDevicesTab();
    server.state.alerts = [buildAlert()];

    await advanceFleetInterval();

    expect(screen.getByRole('button', { name: 'Alerts, 1' })).toBeOnTheScreen();
  });
});
