import type { Group } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import {
  buildDeviceListItem,
  buildEnrollmentCode,
  buildGroup,
  buildPage,
} from '../../../support/consoleBuilders';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import { openPolicies } from '../policies/openPolicies';

jest.useFakeTimers();

const GROUP = buildGroup({ name: 'Leeds depot', device_count: 12 });

async function openGroups(groups: Group[]) {
  const context = await openPolicies();
  context.server.setResponse('GET /groups', buildPage(groups));
  await pressControl('tab', 'Groups');
  return context;
}

async function openGroup(overrides: Partial<Group> = {}) {
  const context = await openGroups([{ ...GROUP, ...overrides }]);
  await pressButton(/Leeds depot/);
  return context;
}

it('opens a new group, for its policies and code', async () => {
  const { server } = await openGroups([]);
  server.setResponse('POST /groups', GROUP);
  server.setResponse('GET /groups', buildPage([GROUP]));

  await pressButton('Create a group');
  await fillField('Group name', GROUP.name);
  await pressButton('Create group');

  expect(screen.getByRole('heading', { name: GROUP.name })).toBeOnTheScreen();
});

it('renames a group', async () => {
  const { server } = await openGroup();
  server.setResponse('PATCH /groups/:id', GROUP);

  await pressButton('Rename');
  await fillField('Group name', 'Leeds');
  await pressButton('Save');

  expect(server.getLastBody('PATCH /groups/:id')).toMatchObject({
    name: 'Leeds',
  });
});

it('attaches a selected policy to the group', async () => {
  const { server, policy } = await openGroup();
  const route = `PUT /policies/${policy.id}/scope`;
  server.setResponse(route, policy);

  await pressButton(/^Policies/);
  await pressControl('checkbox', /Warehouse/);
  await pressButton('Save');

  expect(server.getLastBody(route)).toMatchObject({ group_ids: [GROUP.id] });
});

it("opens the group's devices", async () => {
  const { server } = await openGroup();

  await pressButton('12 devices');

  expect(server.getRequests('GET /devices').at(-1)?.query).toMatchObject({
    group_id: GROUP.id,
  });
});

it('moves a selected device into the group', async () => {
  const { server } = await openGroup();
  const device = buildDeviceListItem({ name: 'Bay 2' });
  server.setResponse('GET /devices', buildPage([device]));
  server.setResponse('POST /group-assignments', {
    device_count: 1,
    changed_device_count: 1,
  });

  await pressButton(/^Move devices here/);
  await pressControl('checkbox', /Bay 2/);
  await pressButton('Move');

  expect(server.getLastBody('POST /group-assignments')).toMatchObject({
    device_ids: [device.id],
    group_id: GROUP.id,
  });
});

it('offers an enrollment code that carries the group', async () => {
  const { server } = await openGroup();
  server.setResponse('POST /enrollment-codes', buildEnrollmentCode());

  await pressButton(/^Create an enrollment code/);
  await pressButton('Create code');

  expect(server.getLastBody('POST /enrollment-codes')).toMatchObject({
    group_id: GROUP.id,
  });
});

it('does not delete a group that has devices', async () => {
  await openGroup();

  await pressButton('Delete group');

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

it('leads from a refused deletion to the devices of the group', async () => {
  const { server } = await openGroup();
  await pressButton('Delete group');

  await pressButton('View devices');

  expect(server.getRequests('GET /devices').at(-1)?.query).toMatchObject({
    group_id: GROUP.id,
  });
});

it("shows the server's reason for refusing a deletion", async () => {
  const { server } = await openGroup({ device_count: 0 });
  server.setResponse(
    'DELETE /groups/:id',
    buildErrorResponse(409, 'conflict', 'Revoke its code first'),
  );

  await pressButton('Delete group');
  await pressButton('Delete');

  expect(screen.getByText('Revoke its code first')).toBeOnTheScreen();
});
