import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import { actAndFlush } from '../../../support/actAndFlush';
import { pressButton, pressControl } from '../../../support/interactions';
import {
  advanceLiveInterval,
  chooseFilter,
  COMPLIANT_DEVICE,
  getLastQuery,
  NONCOMPLIANT_DEVICE,
  searchDevices,
  setMatches,
} from './renderDevicesTab';
import {
  getHeading,
  MATCH_IDS,
  requestInventory,
  startSelection,
  THIRD_DEVICE,
} from './startSelection';

jest.useFakeTimers();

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
