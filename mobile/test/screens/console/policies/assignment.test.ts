import type { Policy } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import {
  buildDeviceListItem,
  buildGroup,
  buildPage,
} from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import { openPolicies } from './openPolicies';

jest.useFakeTimers();

const LEEDS = buildGroup({ name: 'Leeds' });
const BRISTOL = buildGroup({ name: 'Bristol' });
const LEEDS_SCOPE = { group_ids: [LEEDS.id], groups: [LEEDS] };

it.each([
  [{ includes_all_devices: true }, 'All devices'],
  [LEEDS_SCOPE, 'Leeds'],
  [{ device_count: 2 }, 'Chosen devices'],
  [{}, 'Not assigned'],
])('describes the assignment %j as "%s"', async (overrides, expectedText) => {
  await openPolicies(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('to groups or all devices', () => {
  const ROUTE = 'PUT /policies/:id/scope';

  async function openScope(overrides: Partial<Policy> = {}) {
    const { server, policy } = await openPolicies(overrides);
    server.setResponse('GET /groups', buildPage([BRISTOL, LEEDS]));
    server.setResponse(ROUTE, policy);
    await pressButton('Assign');
    await pressButton(/^Groups or all devices/);
    return { server, policy };
  }

  it('attaches the policy to all devices', async () => {
    const { server } = await openScope();

    await pressControl('checkbox', /All devices/);
    await pressButton('Save');

    expect(server.getLastBody(ROUTE)).toMatchObject({
      includes_all_devices: true,
      group_ids: [],
    });
  });

  it('moves the policy from one group to another', async () => {
    const { server } = await openScope(LEEDS_SCOPE);

    await pressControl('checkbox', /Leeds/);
    await pressControl('checkbox', /Bristol/);
    await pressButton('Save');

    expect(server.getLastBody(ROUTE)).toMatchObject({
      group_ids: [BRISTOL.id],
    });
  });

  it('keeps what another admin attached meanwhile', async () => {
    const { server, policy } = await openScope();
    server.setResponse('GET /policies/:id', {
      ...policy,
      ...LEEDS_SCOPE,
      includes_all_devices: true,
    });

    await pressControl('checkbox', /Bristol/);
    await pressButton('Save');

    expect(server.getLastBody(ROUTE)).toMatchObject({
      includes_all_devices: true,
      group_ids: [LEEDS.id, BRISTOL.id],
    });
  });
});

describe('to chosen devices', () => {
  const DEVICES = ['Bay 1', 'Bay 2'].map(name => buildDeviceListItem({ name }));

  async function assignToBothDevices() {
    const { server, policy } = await openPolicies();
    server.setResponse('GET /devices', buildPage(DEVICES));
    server.setResponse('POST /policy-assignments', {
      device_count: 2,
      changed_device_count: 1,
      added_count: 1,
      removed_count: 0,
    });
    await pressButton('Assign');
    await pressButton(/^Chosen devices/);
    await pressControl('checkbox', /Bay 1/);
    await pressControl('checkbox', /Bay 2/);
    await pressButton('Assign policy');
    return { server, policy };
  }

  it('sends the selection', async () => {
    const { server, policy } = await assignToBothDevices();

    expect(server.getLastBody('POST /policy-assignments')).toMatchObject({
      device_ids: DEVICES.map(device => device.id),
      add_policy_ids: [policy.id],
    });
  });

  it('counts only the devices that changed', async () => {
    await assignToBothDevices();

    expect(screen.getByText('Assigned to 1 device')).toBeOnTheScreen();
  });
});
