import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { setPlatform } from '../../../native/setPlatform';
import { actAndFlush } from '../../../support/actAndFlush';
import { buildGroup, buildPage } from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import {
  chooseFilter,
  COMPLIANT_DEVICE,
  getDeviceRow,
  NONCOMPLIANT_DEVICE,
  renderDevicesTab,
  searchDevices,
  setMatches,
} from './renderDevicesTab';
import {
  getHeading,
  requestInventory,
  startSelection,
  THIRD_DEVICE,
} from './startSelection';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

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

  expect(server.getLastBody('POST /commands')).toMatchObject({
    device_ids: [NONCOMPLIANT_DEVICE.id],
  });
});

it('keeps a chosen device when another is chosen from a search', async () => {
  const { server } = await startSelection();
  await pressControl('checkbox', /Van 14/);
  setMatches(server, [THIRD_DEVICE]);
  await searchDevices('dock');

  await pressControl('checkbox', /Dock 9/);

  expect(getHeading('2 selected')).toBeOnTheScreen();
});

it('moves the selected devices to a group', async () => {
  const { server } = await startSelection();
  const group = buildGroup({ name: 'Leeds' });
  server.setResponse('GET /groups', buildPage([group]));
  await pressControl('checkbox', /Van 14/);
  await pressButton('Manage');
  await pressButton('Move to a group');

  await pressControl('radio', /Leeds/);
  await pressButton('Move');

  expect(server.getLastBody('POST /group-assignments')).toMatchObject({
    device_ids: [NONCOMPLIANT_DEVICE.id],
    group_id: group.id,
  });
});

describe('a pushed list', () => {
  async function openPushedList(barLabel: RegExp) {
    const tablet = await renderDevicesTab(server =>
      setMatches(server, [COMPLIANT_DEVICE, NONCOMPLIANT_DEVICE]),
    );
    await pressButton('Overview');
    await pressButton(barLabel);
    return tablet;
  }

  it('opens a message to the devices that it shows', async () => {
    const { server } = await openPushedList(/^Low storage/);

    await pressButton('Message 2');

    expect(server.getLastBody('POST /devices/target-preview')).toEqual({
      device_ids: [COMPLIANT_DEVICE.id, NONCOMPLIANT_DEVICE.id],
    });
  });

  it('writes the reminder for devices that have not installed', async () => {
    await openPushedList(/^Waiting for the user/);

    await pressButton('Remind 2');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'Finish setting up your tablet',
    );
  });
});

it.each([
  ['Request inventory', 'Request inventory from 120 devices?'],
  ['Assign or remove policies', /^Policies.* 120 devices/],
  ['Move to a group', 'Move 120 devices to'],
  ['Change asset state', 'Asset state of 120 devices'],
  ['Retire 120 devices', 'Retire 120 devices?'],
])('"%s" names the count before it acts', async (action, expectedText) => {
  await startSelection();
  await pressControl('checkbox', 'Select all 120');
  await pressButton('Manage');

  await pressButton(action);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens a message to the selected devices', async () => {
  const { server } = await startSelection();
  await pressControl('checkbox', /Van 14/);
  await pressControl('checkbox', /Bay 2/);
  await pressButton('Manage');

  await pressButton('Send message');

  expect(getHeading('New message')).toBeOnTheScreen();
  expect(server.getLastBody('POST /devices/target-preview')).toEqual({
    device_ids: [NONCOMPLIANT_DEVICE.id, COMPLIANT_DEVICE.id],
  });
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
