import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import { buildActionItem } from '../../../support/builders';
import {
  LANDSCAPE_TABLET_WINDOW,
  PHONE_WINDOW,
  pressButton,
  pressControl,
  resizeWindow,
} from '../../../support/interactions';
import { advanceLiveInterval } from '../deviceList/renderDevicesTab';
import { openDeviceDetail, renderDeviceList } from './openDeviceDetail';

jest.useFakeTimers();

it('shows a skeleton while the device loads', async () => {
  const { server, deviceRoute } = await renderDeviceList();
  server.holdResponses(deviceRoute);

  await pressButton(/Bay 2/);

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it('loads the device on a retry after a timeout', async () => {
  const { server, deviceRoute } = await renderDeviceList();
  server.setFault(deviceRoute, 'timeout', 1);
  await pressButton(/Bay 2/);

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Overview' })).toBeSelected();
});

it('keeps the device on screen with its sync time while offline', async () => {
  const { services } = await openDeviceDetail();

  await actAndFlush(() => services.networkMonitor.setOnline(false));

  expect(screen.getByText(/Last synced/)).toBeOnTheScreen();
  expect(screen.getByText('Dana Okafor')).toBeOnTheScreen();
});

it('shows an item become installed without a manual refresh', async () => {
  const { server, device, deviceRoute } = await openDeviceDetail({
    action_items: [buildActionItem()],
  });
  server.setResponse(deviceRoute, {
    ...device,
    action_items: [buildActionItem({ state: 'installed' })],
  });

  await advanceLiveInterval();

  expect(screen.getByText('1 of 1 installed')).toBeOnTheScreen();
});

it('stops refetching while another screen covers it', async () => {
  const { server, deviceRoute } = await openDeviceDetail();
  await pressButton('Send message');
  server.clearRequests();

  await advanceLiveInterval();

  expect(server.getRequests(deviceRoute)).toHaveLength(0);
});

it.each(['commands', 'events', 'enrollments'])(
  'requests no %s while Overview is selected',
  async resource => {
    const { server, deviceRoute } = await openDeviceDetail();

    await advanceLiveInterval();

    expect(server.getRequests(`${deviceRoute}/${resource}`)).toEqual([]);
  },
);

it('shows key inventory values on a tablet', async () => {
  await openDeviceDetail({ asset_tag: 'AS-1017', battery_pct: null });

  await resizeWindow(LANDSCAPE_TABLET_WINDOW);

  expect(screen.getByLabelText('Asset tag: AS-1017')).toBeOnTheScreen();
  expect(screen.getByLabelText('Battery: Not reported')).toBeOnTheScreen();
});

it('keeps the selected segment when the window gains a side column', async () => {
  await resizeWindow(PHONE_WINDOW);
  await openDeviceDetail();
  await pressControl('tab', 'Commands');

  await resizeWindow(LANDSCAPE_TABLET_WINDOW);

  expect(screen.getByRole('tab', { name: 'Commands' })).toBeSelected();
});
