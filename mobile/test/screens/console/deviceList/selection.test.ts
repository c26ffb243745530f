import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { setPlatform } from '../../../native/setPlatform';
import { actAndFlush } from '../../../support/actAndFlush';
import { pressButton, pressControl } from '../../../support/interactions';
import {
  chooseFilter,
  getDeviceRow,
  NONCOMPLIANT_DEVICE,
  renderDevicesTab,
  searchDevices,
} from './renderDevicesTab';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

async function startSelection() {
  const tablet = await renderDevicesTab(server => {
    server.setResponse('POST /commands', { created_count: 1 });
    server.holdResponses('POST /devices/retirement-preview');
  });
  await pressButton('Select devices');
  return tablet;
}

async function requestInventory() {
  await pressButton('Manage');
  await pressButton('Request inventory');
  await pressButton('Request');
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

it('offers no action until a device is selected', async () => {
  await startSelection();

  expect(screen.getByRole('button', { name: 'Manage' })).toBeDisabled();
});

it('starts with a long press on a row', async () => {
  await renderDevicesTab();

  await actAndFlush(() => fireEvent(getDeviceRow('Van 14'), 'longPress'));

  expect(screen.getByRole('checkbox', { name: /Van 14/ })).toBeChecked();
});

it('sends the ids of devices that were chosen one by one', async () => {
  const { server } = await startSelection();
  await pressControl('checkbox', /Van 14/);

  await requestInventory();

  expect(server.getLastBody('POST /commands')).toEqual({
    type: 'inventory',
    device_ids: [NONCOMPLIANT_DEVICE.id],
  });
});

it('sends all that match as the filter, search term included', async () => {
  const { server } = await startSelection();
  await chooseFilter('Model', 'ET40');
  await searchDevices('van');
  await pressControl('checkbox', 'Select all 120');

  await requestInventory();

  expect(server.getLastBody('POST /commands')).toEqual({
    type: 'inventory',
    filter: { model: 'ET40', search: 'van' },
    excluded_device_ids: [],
  });
});

it('leaves out a device that is unchecked after selecting all', async () => {
  const { server } = await startSelection();
  await pressControl('checkbox', 'Select all 120');
  await pressControl('checkbox', /Van 14/);

  await requestInventory();

  expect(server.getLastBody('POST /commands')).toEqual({
    type: 'inventory',
    filter: {},
    excluded_device_ids: [NONCOMPLIANT_DEVICE.id],
  });
});

it('keeps the unloaded matches selected when one device is unchecked', async () => {
  await startSelection();
  await pressControl('checkbox', 'Select all 120');

  await pressControl('checkbox', /Van 14/);

  expect(getHeading('119 selected')).toBeOnTheScreen();
});

it('does not widen all that match when a filter is removed', async () => {
  await startSelection();
  await chooseFilter('Warning', 'Low storage');
  await pressControl('checkbox', 'Select all 120');

  await pressControl('checkbox', 'Low storage');

  expect(getHeading('0 selected')).toBeOnTheScreen();
});

it('keeps chosen devices selected during a search', async () => {
  await startSelection();
  await pressControl('checkbox', /Van 14/);

  await searchDevices('bay');

  expect(getHeading('1 selected')).toBeOnTheScreen();
});

it.each([
  ['Request inventory', 'Request inventory from 120 devices?'],
  ['Assign or remove policies', /^Policies.* 120 devices/],
  ['Retire 120 devices', 'Retire 120 devices?'],
])('"%s" names the count before it acts', async (action, expectedText) => {
  await startSelection();
  await pressControl('checkbox', 'Select all 120');
  await pressButton('Manage');

  await pressButton(action);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens a message to the selected devices', async () => {
  await startSelection();
  await pressControl('checkbox', /Van 14/);
  await pressControl('checkbox', /Bay 2/);
  await pressButton('Manage');

  await pressButton('Send message');

  expect(getHeading('New message')).toBeOnTheScreen();
  expect(screen.getByText('2 devices')).toBeOnTheScreen();
});

it('ends once the action is accepted', async () => {
  await startSelection();
  await pressControl('checkbox', /Van 14/);

  await requestInventory();

  expect(getHeading('Devices')).toBeOnTheScreen();
});

it('keeps the selection when the action fails', async () => {
  const { server } = await startSelection();
  await pressControl('checkbox', /Van 14/);
  server.setFault('POST /commands', 500);

  await requestInventory();
  await pressButton('Cancel');

  expect(getHeading('1 selected')).toBeOnTheScreen();
});

it("ends with Android's back button", async () => {
  await renderDevicesTab();
  setPlatform('android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Select devices');

  await actAndFlush(() =>
    addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(getHeading('Devices')).toBeOnTheScreen();
});

it('is not offered for retired devices', async () => {
  await renderDevicesTab();

  await chooseFilter('Status', 'Retired');

  expect(screen.getByRole('button', { name: 'Select devices' })).toBeDisabled();
});
