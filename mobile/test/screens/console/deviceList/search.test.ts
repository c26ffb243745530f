import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import {
  buildDeviceListItem,
  buildPage,
} from '../../../support/consoleBuilders';
import { fillField, pressButton } from '../../../support/interactions';
import {
  chooseFilter,
  getLastQuery,
  renderDevicesTab,
  searchDevices,
  setMatches,
} from './renderDevicesTab';

jest.useFakeTimers();

it('sends one request for a burst of keystrokes', async () => {
  const { server } = await renderDevicesTab();
  server.clearRequests();

  await fillField('Search devices', 'v');
  await fillField('Search devices', 'va');
  await searchDevices('van ');

  expect(server.getRequests('GET /devices')).toMatchObject([
    { query: { search: 'van' } },
  ]);
});

it('searches within the current filter', async () => {
  const { server } = await renderDevicesTab();
  await chooseFilter('Model', 'ET40');

  await searchDevices('van');

  expect(getLastQuery(server)).toMatchObject({ model: 'ET40', search: 'van' });
});

it('keeps the previous results until the new ones arrive', async () => {
  const { server } = await renderDevicesTab();
  server.holdResponses('GET /devices');

  await searchDevices('van');

  expect(screen.getByText('Bay 2')).toBeOnTheScreen();
});

it('keeps the same input mounted when nothing matches, so that it keeps the focus', async () => {
  const { server } = await renderDevicesTab();
  const searchInput = screen.getByRole('searchbox');
  server.setResponse('GET /devices', buildPage([]));

  await searchDevices('zebra');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
  expect(searchInput).toBeOnTheScreen();
});

it('does not report "No matches" for a term that is still loading', async () => {
  const { server } = await renderDevicesTab();
  server.setResponse('GET /devices', buildPage([]));
  await searchDevices('zebra');
  server.holdResponses('GET /devices');

  await searchDevices('van');

  expect(screen.queryByText('No matches')).toBeNull();
});

it('leaves an open sheet open when the term settles', async () => {
  await renderDevicesTab();
  await fillField('Search devices', 'van');
  await pressButton('Filters');

  await actAndFlush(() => jest.advanceTimersByTime(1000));

  expect(screen.getByRole('heading', { name: 'Filters' })).toBeOnTheScreen();
});

it('clears the search from the no-match state', async () => {
  const { server } = await renderDevicesTab();
  server.setResponse('GET /devices', buildPage([]));
  await searchDevices('zebra');

  await pressButton('Show all');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

describe('a term that matches retired devices', () => {
  const retiredDevice = buildDeviceListItem({
    name: 'Van 13',
    status: 'retired',
  });

  it('opens the only one', async () => {
    const { server } = await renderDevicesTab();
    setMatches(server, [], [retiredDevice]);
    await searchDevices('AS-1013');

    await pressButton('1 retired device matches');

    expect(server.getRequests(`GET /devices/${retiredDevice.id}`)).toHaveLength(
      1,
    );
  });

  it('does not report "No matches"', async () => {
    const { server } = await renderDevicesTab();
    setMatches(server, [], [retiredDevice]);

    await searchDevices('AS-1013');

    expect(screen.getByText('1 retired device matches')).toBeOnTheScreen();
    expect(screen.queryByText('No matches')).toBeNull();
  });

  it('lists several', async () => {
    const { server } = await renderDevicesTab();
    setMatches(
      server,
      [],
      [retiredDevice, buildDeviceListItem({ status: 'retired' })],
    );
    await searchDevices('AS-101');

    await pressButton('2 retired devices match');

    expect(screen.getByText('Van 13')).toBeOnTheScreen();
  });
});
