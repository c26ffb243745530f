import { screen } from '@testing-library/react-native';
import {
  buildMember,
  buildPage,
  buildPolicy,
} from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import {
  chooseFilter,
  getLastQuery,
  renderDevicesTab,
} from './renderDevicesTab';

jest.useFakeTimers();

const policy = buildPolicy({ name: 'Drivers' });
const member = buildMember({ display_name: 'Li Wei' });

it.each([
  ['Compliance', 'Pending', { compliance: 'pending' }],
  ['Last seen', 'Not seen for 30 days', { last_seen: 'over_30d' }],
  ['Reason', 'Install failed', { reason_code: 'payload_failed' }],
  ['Warning', 'Low storage', { warning_code: 'storage_low' }],
  ['OS version', 'Android 9', { platform: 'android', os_version: '9' }],
  ['Model', 'ET40', { model: 'ET40' }],
  ['Policy', 'Drivers', { policy_id: policy.id }],
  ['User', 'Li Wei', { user_id: member.user_id }],
  ['Status', 'Retired', { status: 'retired' }],
  ['Platform', 'iPadOS', { platform: 'ios' }],
])('filters by %s', async (facet, option, expectedFilter) => {
  const { server } = await renderDevicesTab();
  server.setResponse('GET /policies', buildPage([policy]));
  server.setResponse('GET /members', buildPage([member]));

  await chooseFilter(facet, option);

  expect(getLastQuery(server)).toEqual({ ...expectedFilter, sort: 'name' });
});

it.each([
  ['Non-compliant: 3', { compliance: 'noncompliant' }],
  ['2 unenroll requests', { status: 'retire_requested' }],
])('filters by "%s" in the summary card', async (label, expectedFilter) => {
  const { server } = await renderDevicesTab();

  await pressButton(label);

  expect(getLastQuery(server)).toMatchObject(expectedFilter);
});

it('clears the compliance filter when its summary part is pressed again', async () => {
  const { server } = await renderDevicesTab();
  await pressButton('Pending: 9');

  await pressButton('Pending: 9');

  expect(getLastQuery(server)).toEqual({ sort: 'name' });
});

it('removes only the filter whose chip is pressed', async () => {
  const { server } = await renderDevicesTab();
  await chooseFilter('Model', 'ET40');
  await chooseFilter('OS version', 'Android 9');

  await pressControl('checkbox', 'Android 9');

  expect(getLastQuery(server)).toEqual({ model: 'ET40', sort: 'name' });
});

it('drops the OS version when a platform is chosen', async () => {
  const { server } = await renderDevicesTab();
  await chooseFilter('OS version', 'Android 9');

  await chooseFilter('Platform', 'iPadOS');

  expect(getLastQuery(server)).toEqual({ platform: 'ios', sort: 'name' });
});

it('sorts by last seen', async () => {
  const { server } = await renderDevicesTab();

  await pressButton('By name');

  expect(getLastQuery(server)).toEqual({ sort: 'last_checkin' });
});

describe('the filter sheet', () => {
  it('combines filters', async () => {
    const { server } = await renderDevicesTab();
    await pressButton('Filters');

    await pressControl('radio', 'Pending');
    await pressControl('radio', 'Low storage');

    expect(getLastQuery(server)).toMatchObject({
      compliance: 'pending',
      warning_code: 'storage_low',
    });
  });

  it('shows the match count of the current choice', async () => {
    const { server } = await renderDevicesTab();
    await pressButton('Filters');
    server.setResponse('GET /devices/count', { device_count: 9 });

    await pressControl('radio', 'Pending');

    expect(
      screen.getByRole('button', { name: 'Show 9 devices' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['radio', 'Pending'],
    ['button', 'Clear all'],
  ])('clears a choice through the %s "%s"', async (role, label) => {
    const { server } = await renderDevicesTab();
    await chooseFilter('Filters', 'Pending');

    await pressControl(role, label);

    expect(getLastQuery(server)).toEqual({ sort: 'name' });
  });
});

describe('a pushed list', () => {
  async function openModelList() {
    const tablet = await renderDevicesTab();
    await pressButton('Overview');
    await pressButton(/^ET40/);
    return tablet;
  }

  it('keeps the filter that it was opened with when the others are cleared', async () => {
    const { server } = await openModelList();
    await chooseFilter('Filters', 'Pending');

    await pressButton('Clear all');

    expect(getLastQuery(server)).toEqual({ model: 'ET40', sort: 'name' });
  });

  it('does not offer the facet that its title names', async () => {
    await openModelList();

    expect(screen.getByRole('heading', { name: 'ET40' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Model' })).toBeNull();
  });
});
