import type { DeviceListItem } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import { buildAlert, generateId } from '../../../support/builders';
import {
  buildDeviceListItem,
  buildPage,
  buildPolicy,
} from '../../../support/consoleBuilders';
import {
  LANDSCAPE_TABLET_WINDOW,
  PHONE_WINDOW,
  pressButton,
  pressControl,
  resizeWindow,
} from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import {
  advanceLiveInterval,
  chooseFilter,
  getDeviceRow,
  NONCOMPLIANT_DEVICE,
  renderDevicesTab,
  setMatches,
  SUMMARY,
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
    expect(row).toHaveTextContent(/No check-in for more than 7 days/);
    expect(row).toHaveTextContent(/\d days ago/);
  });

  it("gives its first reason's start and counts the others", async () => {
    await renderDevicesTab();

    expect(getDeviceRow('Van 14')).toHaveTextContent(
      /Since 17 Mar 2026 · 1 more reason/,
    );
  });

  it('marks its warnings on a tablet', async () => {
    await renderDevicesTab();

    await resizeWindow(LANDSCAPE_TABLET_WINDOW);

    expect(screen.getByLabelText('Low storage')).toBeOnTheScreen();
  });

  it.each<[RegExp, Partial<DeviceListItem>]>([
    [/Bristol/, { group: { id: generateId(), name: 'Bristol' } }],
    [/In repair/, { asset_state: 'in_repair' }],
    [/Unenroll requested/, { status: 'retire_requested' }],
  ])('shows %s', async (expectedText, fields) => {
    const device = buildDeviceListItem({ name: 'Van 13', ...fields });

    await renderDevicesTab(server => setMatches(server, [device]));

    expect(getDeviceRow('Van 13')).toHaveTextContent(expectedText);
  });

  it('shows an approved unenroll request as a queued retirement', async () => {
    const device = buildDeviceListItem({
      name: 'Van 13',
      status: 'retire_requested',
      is_retire_queued: true,
    });

    await renderDevicesTab(server => setMatches(server, [device]));

    expect(getDeviceRow('Van 13')).toHaveTextContent(/Retirement queued/);
    expect(getDeviceRow('Van 13')).not.toHaveTextContent(/Unenroll requested/);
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
    ['Reason', 'Waiting for the user', /VPN profile is not installed/],
    ['Warning', 'Low storage', /Only 850 MB free/],
    ['Warning', 'Warranty ending', /Warranty ends 1 May 2026/],
    ['Warning', 'User deactivated', /Dana Okafor is deactivated/],
    ['OS older than', 'Older than Android 13', /Runs Android/],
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

it('leads to Assets before the first tablet enrolls', async () => {
  await renderApp({ session: 'admin' });
  await actAndFlush();

  await pressButton('Assets');

  expect(screen.getByRole('heading', { name: 'Assets' })).toBeOnTheScreen();
});

it('leaves lost devices out of the compliant share', async () => {
  await renderDevicesTab(server =>
    server.setResponse('GET /devices/summary', {
      ...SUMMARY,
      total: 150,
      by_asset_state: { in_use: 120, in_stock: 0, in_repair: 0, lost: 30 },
    }),
  );

  expect(screen.getByText('90% compliant')).toBeOnTheScreen();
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
  it('shows a device that has just enrolled', async () => {
    const { server } = await renderDevicesTab();
    server.setResponse(
      'GET /devices',
      buildPage([buildDeviceListItem({ name: 'Dock 9' })]),
    );

    await advanceLiveInterval();

    expect(getDeviceRow('Dock 9')).toBeOnTheScreen();
  });

  it('counts a new alert', async () => {
    const { server } = await renderDevicesTab();
    server.state.alerts = [buildAlert()];

    await advanceLiveInterval();

    expect(screen.getByRole('button', { name: 'Alerts, 1' })).toBeOnTheScreen();
  });
});

it('explains a failed rollout on a device that has only a warning', async () => {
  const device = buildDeviceListItem({
    name: 'Van 13',
    warning_codes: ['payload_unsupported'],
  });
  const policy = buildPolicy({
    device_count: 1,
    rollout: { installed: 0, pending: 0, failed: 1 },
  });
  await renderDevicesTab(server => {
    setMatches(server, [device]);
    server.setResponse('GET /policies', buildPage([policy]));
  });
  await pressControl('tab', 'Policies');

  await pressButton('Failed: 1');

  expect(getDeviceRow('Van 13')).toHaveTextContent(/Profile not supported/);
});
