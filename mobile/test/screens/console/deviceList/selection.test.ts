import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import { setPlatform } from '../../../native/setPlatform';
import { actAndFlush } from '../../../support/actAndFlush';
import { generateId } from '../../../support/builders';
import {
  buildDeviceListItem,
  buildGroup,
  buildPage,
} from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import {
  advanceLiveInterval,
  chooseFilter,
  COMPLIANT_DEVICE,
  getDeviceRow,
  getLastQuery,
  NONCOMPLIANT_DEVICE,
  renderDevicesTab,
  searchDevices,
  setMatches,
} from './renderDevicesTab';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const MATCH_IDS = [
  COMPLIANT_DEVICE.id,
  NONCOMPLIANT_DEVICE.id,
  ...Array.from({ length: 118 }, () => generateId()),
];
const THIRD_DEVICE = buildDeviceListItem({ name: 'Dock 9' });

async function startSelection() {
  const tablet = await renderDevicesTab(server => {
    server.setResponse('POST /commands', { created_count: 1 });
    server.setResponse('GET /devices/ids', {
      device_count: 120,
      device_ids: MATCH_IDS,
    });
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

describe('"Select all"', () => {
  it('sends the ids of the matches, unloaded ones included', async () => {
    const { server } = await startSelection();
    await pressControl('checkbox', 'Select all 120');

    await requestInventory();

    expect(server.getLastBody('POST /commands')).toMatchObject({
      device_ids: MATCH_IDS,
    });
  });

  it('asks for the matches of the filter and the search term', async () => {
    const { server } = await startSelection();
    await chooseFilter('Model', 'ET40');
    await searchDevices('van');

    await pressControl('checkbox', 'Select all 120');

    expect(getLastQuery(server, 'GET /devices/ids')).toEqual({
      model: 'ET40',
      search: 'van',
    });
  });

  it('leaves out a device that starts to match later', async () => {
    const { server } = await startSelection();
    setMatches(server, [COMPLIANT_DEVICE, NONCOMPLIANT_DEVICE]);
    await advanceLiveInterval();
    await pressControl('checkbox', 'Select all 2');
    setMatches(server, [COMPLIANT_DEVICE, NONCOMPLIANT_DEVICE, THIRD_DEVICE]);
    await advanceLiveInterval();

    await requestInventory();

    expect(server.getLastBody('POST /commands')).toMatchObject({
      device_ids: [COMPLIANT_DEVICE.id, NONCOMPLIANT_DEVICE.id],
    });
  });

  it('keeps its count when an unchecked device stops matching', async () => {
    const { server } = await startSelection();
    setMatches(server, [COMPLIANT_DEVICE, NONCOMPLIANT_DEVICE, THIRD_DEVICE]);
    await advanceLiveInterval();
    await pressControl('checkbox', 'Select all 3');
    await pressControl('checkbox', /Dock 9/);

    setMatches(server, [COMPLIANT_DEVICE, NONCOMPLIANT_DEVICE]);
    await advanceLiveInterval();

    expect(getHeading('2 selected')).toBeOnTheScreen();
  });

  it('adds to the matches of an earlier search', async () => {
    const { server } = await startSelection();
    await pressControl('checkbox', 'Select all 120');
    setMatches(server, [THIRD_DEVICE]);
    await searchDevices('dock');

    await pressControl('checkbox', 'Select all 1');

    expect(getHeading('121 selected')).toBeOnTheScreen();
  });

  it('deselects only the current matches when it is unchecked', async () => {
    const { server } = await startSelection();
    await pressControl('checkbox', 'Select all 120');
    setMatches(server, [NONCOMPLIANT_DEVICE]);
    await searchDevices('van');

    await pressControl('checkbox', 'Select all 1');

    expect(getHeading('119 selected')).toBeOnTheScreen();
  });

  it('is replaced by a loading state until the new rows arrive', async () => {
    const { server } = await startSelection();
    server.holdResponses('GET /devices');

    await searchDevices('dock');

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('ignores its response after the selection is cancelled', async () => {
    const { server } = await startSelection();
    const releaseResponses = server.holdResponses('GET /devices/ids');
    await pressControl('checkbox', 'Select all 120');
    await pressButton('Cancel selection');

    await actAndFlush(releaseResponses);

    expect(getHeading('Devices')).toBeOnTheScreen();
  });

  it('does not widen a dialog that opened before its response', async () => {
    const { server } = await startSelection();
    const releaseResponses = server.holdResponses('GET /devices/ids');
    await pressControl('checkbox', /Van 14/);
    await pressControl('checkbox', 'Select all 120');
    await pressButton('Manage');
    await pressButton('Request inventory');

    await actAndFlush(releaseResponses);

    expect(
      screen.getByText('Request inventory from 1 device?'),
    ).toBeOnTheScreen();
  });
});

describe('more than 10,000 matches', () => {
  async function selectAllMatches() {
    const tablet = await startSelection();
    tablet.server.setResponse('GET /devices/count', { device_count: 12_000 });
    tablet.server.setResponse('GET /devices/ids', {
      device_count: 12_000,
      device_ids: null,
    });
    await chooseFilter('Model', 'ET40');
    await pressControl('checkbox', 'Select all 12,000');
    return tablet;
  }

  it('are sent as the filter, with the count that was confirmed', async () => {
    const { server } = await selectAllMatches();
    server.setResponse('GET /devices/count', { device_count: 12_001 });
    await advanceLiveInterval();

    await requestInventory();

    expect(server.getLastBody('POST /commands')).toMatchObject({
      filter: { model: 'ET40' },
      expected_device_count: 12_000,
    });
  });

  it('leave out a device that is unchecked in a search', async () => {
    const { server } = await selectAllMatches();
    await searchDevices('van');
    await pressControl('checkbox', /Van 14/);

    await requestInventory();

    expect(server.getLastBody('POST /commands')).toEqual({
      type: 'inventory',
      filter: { model: 'ET40' },
      excluded_device_ids: [NONCOMPLIANT_DEVICE.id],
      expected_device_count: 11_999,
      request_id: expect.any(String),
    });
  });

  it('are deselected when the list stops being within their filter', async () => {
    await selectAllMatches();

    await actAndFlush(() => fireEvent.press(screen.getByText('ET40')));

    expect(getHeading('0 selected')).toBeOnTheScreen();
  });

  it("show the server's refusal when their count has changed", async () => {
    const { server } = await selectAllMatches();
    server.setResponse(
      'POST /commands',
      buildErrorResponse(409, 'target_changed', 'Now 12,001 devices match'),
    );

    await requestInventory();

    expect(screen.getByText('Now 12,001 devices match')).toBeOnTheScreen();
  });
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
