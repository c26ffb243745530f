import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import { buildAssignedPolicy } from '../../../support/builders';
import {
  buildCommand,
  buildGroup,
  buildPage,
  buildPolicy,
} from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import { openDeviceDetail, renderDeviceList } from './openDeviceDetail';

jest.useFakeTimers();

it('sends only the policies that the admin added or removed', async () => {
  const keptPolicy = buildPolicy({ name: 'Baseline' });
  const removedPolicy = buildPolicy({ name: 'Warehouse' });
  const addedPolicy = buildPolicy({ name: 'Drivers' });
  const { server, device } = await openDeviceDetail({
    policies: [keptPolicy, removedPolicy].map(buildAssignedPolicy),
  });
  server.setResponse(
    'GET /policies',
    buildPage([keptPolicy, removedPolicy, addedPolicy]),
  );

  await pressButton('Assign policy');
  await pressControl('checkbox', /Warehouse/);
  await pressControl('checkbox', /Drivers/);
  await pressButton('Save');

  expect(server.getLastBody('POST /policy-assignments')).toMatchObject({
    device_ids: [device.id],
    add_policy_ids: [addedPolicy.id],
    remove_policy_ids: [removedPolicy.id],
  });
});

it("does not offer to remove a policy that comes from the device's group", async () => {
  const policy = buildPolicy({ name: 'Depot' });
  const { server } = await openDeviceDetail({
    group: buildGroup({ name: 'Leeds' }),
    policies: [buildAssignedPolicy({ ...policy, source: 'group' })],
  });
  server.setResponse('GET /policies', buildPage([policy]));

  await pressButton('Assign policy');

  expect(
    screen.getByRole('checkbox', {
      name: /Already applies · From the group Leeds/,
    }),
  ).not.toBeChecked();
});

it('moves the device to another group', async () => {
  const group = buildGroup({ name: 'Leeds' });
  const { server, device } = await openDeviceDetail();
  server.setResponse('GET /groups', buildPage([group]));

  await pressButton('Group: None');
  await pressControl('radio', /Leeds/);
  await pressButton('Move');

  expect(server.getLastBody('POST /group-assignments')).toMatchObject({
    device_ids: [device.id],
    group_id: group.id,
  });
});

it('requests a check-in from the menu', async () => {
  const { server, device } = await openDeviceDetail();
  server.setResponse('POST /commands', { created_count: 1 });

  await pressButton('Device actions');
  await pressButton(/Request check-in/);

  expect(server.getLastBody('POST /commands')).toMatchObject({
    type: 'checkin',
    device_ids: [device.id],
  });
});

it('retries a failed check-in request from its toast', async () => {
  const { server } = await openDeviceDetail();
  server.setResponse('POST /commands', { created_count: 1 });
  server.setFault('POST /commands', 500, 1);
  await pressButton('Device actions');
  await pressButton(/Request check-in/);

  await pressButton('Retry');

  expect(screen.getByText('Check-in requested')).toBeOnTheScreen();
});

it('reports no check-in request for a device that was retired meanwhile', async () => {
  const { server } = await openDeviceDetail();
  server.setResponse('POST /commands', { created_count: 0 });
  await pressButton('Device actions');

  await pressButton(/Request check-in/);

  expect(screen.getByText('This device is retired')).toBeOnTheScreen();
});

it('asks to retire the device when an unenroll request is approved', async () => {
  await openDeviceDetail({ status: 'retire_requested' });

  await pressButton('Approve');

  expect(screen.getByText('Retire Bay 2?')).toBeOnTheScreen();
});

it('declines an unenroll request after a confirmation', async () => {
  const { server } = await openDeviceDetail({ status: 'retire_requested' });
  server.setResponse('DELETE /devices/:id/unenroll-request');

  await pressButton('Decline');
  await pressButton('Decline request');

  expect(screen.getByText('Request declined')).toBeOnTheScreen();
});

it('replaces an approved unenroll request with the queued retirement', async () => {
  await openDeviceDetail({
    status: 'retire_requested',
    is_retire_queued: true,
  });

  expect(screen.getByText('Retirement is queued')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Decline' })).toBeNull();
});

it('cancels the queued retire command to keep the tablet enrolled', async () => {
  const { server } = await renderDeviceList({ is_retire_queued: true });
  const retireCommand = buildCommand({ type: 'retire' });
  server.setResponse(
    'GET /devices/:id/commands',
    buildPage([buildCommand(), retireCommand]),
  );
  server.setResponse(
    `POST /commands/${retireCommand.id}/cancel`,
    retireCommand,
  );
  await pressButton(/Bay 2/);
  await actAndFlush();

  await pressButton('Keep enrolled');
  await pressButton('Cancel command');

  expect(screen.getByText('Retirement cancelled')).toBeOnTheScreen();
});

it('offers to force a queued retirement', async () => {
  await openDeviceDetail({ is_retire_queued: true });

  await pressButton('Retire now');

  expect(screen.getByRole('switch', { name: 'Do not wait' })).toBeChecked();
});

it('offers no commands for a retired device', async () => {
  await openDeviceDetail({ status: 'retired' });

  expect(screen.getByText('Retired')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Request inventory' }),
  ).toBeNull();
});
