import type { DeviceView } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import { buildAssignedPolicy } from '../../../support/builders';
import { pressButton, pressControl } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { returnToApp } from '../../../support/returnToApp';

jest.useFakeTimers();

async function openDevice(view: Partial<DeviceView> = {}) {
  const app = await renderApp({ view });
  await pressControl('tab', 'Device');
  return app;
}

it('shows the latest inventory after an unchanged check-in', async () => {
  const { services } = await openDevice();
  services.inventoryCollector.inventory.storage_free_mb = 12_500;

  await returnToApp();

  expect(screen.getByText('12.5 GB free of 64 GB')).toBeOnTheScreen();
});

it('lists what a policy requires', async () => {
  const policy = buildAssignedPolicy({
    passcode_required: true,
    min_passcode_len: 8,
    min_ios_version: '18.4',
    wifi: { ssid: 'Depot', security: 'WPA2', has_password: true },
  });

  await openDevice({ policies: [policy] });

  expect(screen.getByText('At least 8 characters')).toBeOnTheScreen();
  expect(screen.getByText('18.4 or later')).toBeOnTheScreen();
  expect(screen.getByText('Depot')).toBeOnTheScreen();
});

it.each([
  ['device', /^Assigned to this tablet/],
  ['group', /^For this tablet's group/],
  ['all_devices', /^For all company tablets/],
] as const)(
  'says why the tablet has a policy from %s',
  async (source, expectedText) => {
    await openDevice({ policies: [buildAssignedPolicy({ source })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('names the policy that the strictest value comes from', async () => {
  await openDevice({
    policies: [
      buildAssignedPolicy({ name: 'Vans', home_limit_mb: 500 }),
      buildAssignedPolicy({ name: 'Standard', home_limit_mb: 5000 }),
    ],
  });

  expect(screen.getByText('From Vans')).toBeOnTheScreen();
});

it('shows location reporting as off and read-only without a policy', async () => {
  await openDevice();

  expect(screen.getByText('Location reporting off')).toBeOnTheScreen();
  expect(
    screen.queryByRole(/button|switch/, { name: /Location/ }),
  ).not.toBeOnTheScreen();
});

it.each([
  ['the cached inventory', '41.2 GB free of 64 GB'],
  ['the cached policy', 'Vans'],
  ['the time of the last sync', /^Last synced/],
])('shows %s after an offline restart', async (_description, expectedText) => {
  const { services, restartApp } = await renderApp({
    view: { policies: [buildAssignedPolicy({ name: 'Vans' })] },
  });
  await actAndFlush(() => services.networkMonitor.setOnline(false));

  await restartApp();
  await pressControl('tab', 'Device');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('denied location', () => {
  async function denyLocation() {
    const { services } = await openDevice({
      policies: [buildAssignedPolicy({ location_interval_min: 15 })],
    });
    services.locationTracker.isPermissionGranted = false;
    await pressButton('Turn on location');
    return services.locationTracker;
  }

  it('links to system settings', async () => {
    const locationTracker = await denyLocation();

    await pressButton(/Location off – permission denied/);

    expect(locationTracker.settingsOpenCount).toBe(1);
  });

  it('turns on once it is granted in system settings', async () => {
    const locationTracker = await denyLocation();
    locationTracker.isPermissionGranted = true;

    await returnToApp();

    expect(screen.getByText('Location reporting on')).toBeOnTheScreen();
  });
});

it("opens the system's location switch when it is off", async () => {
  const { services } = await openDevice({
    policies: [buildAssignedPolicy({ location_interval_min: 15 })],
  });
  services.locationTracker.isSystemLocationOn = false;
  await pressButton('Turn on location');

  await pressButton(/Location is switched off/);

  expect(services.locationTracker.locationSettingsOpenCount).toBe(1);
});

describe('Unenroll', () => {
  it('shows the requested state once the request is sent', async () => {
    await openDevice();
    await pressButton(/Unenroll/);

    await pressButton('Send request');

    expect(screen.getByText('Unenroll requested')).toBeOnTheScreen();
  });

  it('sends nothing when the dialog is cancelled', async () => {
    const { server } = await openDevice();
    await pressButton(/Unenroll/);

    await pressButton('Cancel');

    expect(server.getRequests('POST /unenroll-request')).toEqual([]);
  });

  it('shows a server error in the dialog', async () => {
    const { server } = await openDevice();
    server.setFault('POST /unenroll-request', 500);
    await pressButton(/Unenroll/);

    await pressButton('Send request');

    expect(screen.getByRole('alert')).toHaveTextContent(/server had a problem/);
  });
});

it('lists each of many policies once, in order', async () => {
  const names = ['Policy A', 'Policy B', 'Policy C', 'Policy D', 'Policy E'];

  await openDevice({
    policies: names.map(name => buildAssignedPolicy({ name })),
  });

  const titles = screen.getAllByText(/^Policy [A-E]$/);
  expect(titles.map(title => title.props.children)).toEqual(names);
});
