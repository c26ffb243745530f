import { screen } from '@testing-library/react-native';
import {
  buildGroup,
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
const group = buildGroup({ name: 'Bristol' });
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
  ['Status', 'Retirement queued', { is_retire_queued: 'true' }],
  ['Group', 'Bristol', { group_id: group.id }],
  ['Asset state', 'In repair', { asset_state: 'in_repair' }],
  [
    'OS older than',
    'Older than iPadOS 18.2',
    { platform: 'ios', os_version_below: '18.2' },
  ],
  ['Platform', 'iPadOS', { platform: 'ios' }],
])('filters by %s', async (facet, option, expectedFilter) => {
  const { server } = await renderDevicesTab();
  server.setResponse('GET /policies', buildPage([policy]));
  server.setResponse('GET /groups', buildPage([group]));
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

it.each([
  ['OS version', 'Android 9'],
  ['OS older than', 'Older than Android 13'],
])('drops "%s" when a platform is chosen', async (facet, option) => {
  const { server } = await renderDevicesTab();
  await chooseFilter(facet, option);

  await chooseFilter('Platform', 'iPadOS');

  expect(getLastQuery(server)).toEqual({ platform: 'ios', sort: 'name' });
});

it('filters from the chip of a common facet', async () => {
  const { server } = await renderDevicesTab();

  await pressButton('Last seen');
  await pressControl('radio', 'Not seen for 7 days');

  expect(getLastQuery(server)).toMatchObject({ last_seen: 'over_7d' });
});

it('offers no OS threshold that no device is below', async () => {
  await renderDevicesTab();
  await pressButton('Filters');

  await pressButton('OS older than');

  const labels = screen
    .getAllByText(/^Older than/)
    .map(text => text.props.children);
  expect(labels).toEqual(['Older than Android 13', 'Older than iPadOS 18.2']);
});

it("does not show the previous filter's rows while the list loads", async () => {
  const { server } = await renderDevicesTab();
  server.holdResponses('GET /devices');

  await pressButton('Pending: 9');

  expect(screen.queryByText('Bay 2')).toBeNull();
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
    await pressButton('Filters');
    await pressControl('radio', 'Pending');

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
    await pressButton('Filters');
    await pressControl('radio', 'Pending');

    await pressButton('Clear all');

    expect(getLastQuery(server)).toEqual({ model: 'ET40', sort: 'name' });
  });

  it('does not offer the facet that its title names', async () => {
    await openModelList();

    await pressButton('Filters');

    expect(screen.getByRole('button', { name: 'Policy' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Model' })).toBeNull();
  });
});
