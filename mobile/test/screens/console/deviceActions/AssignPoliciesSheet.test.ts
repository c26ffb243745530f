import { screen } from '@testing-library/react-native';
import { AssignPoliciesSheet } from '../../../../src/screens/console/deviceActions/AssignPoliciesSheet';
import { buildPage, buildPolicy } from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import { renderDeviceAction, TARGET } from './renderDeviceAction';

jest.useFakeTimers();

const ROUTE = 'POST /policy-assignments';
const policy = buildPolicy({ name: 'Drivers' });

function renderSheet() {
  return renderDeviceAction(AssignPoliciesSheet, server => {
    server.setResponse('GET /policies', buildPage([policy]));
    server.setResponse(ROUTE, {
      device_count: 12,
      changed_device_count: 5,
      added_count: 5,
      removed_count: 0,
    });
  });
}

it.each([
  ['Assign', { add_policy_ids: [policy.id], remove_policy_ids: [] }],
  ['Remove', { add_policy_ids: [], remove_policy_ids: [policy.id] }],
])(
  'sends the selected policies with "%s"',
  async (operation, expectedChange) => {
    const { server } = await renderSheet();

    await pressButton(`${operation} policies`);
    await pressControl('checkbox', /Drivers/);
    await pressButton(operation);

    expect(server.getLastBody(ROUTE)).toMatchObject({
      ...TARGET,
      ...expectedChange,
    });
  },
);

it('counts only the devices that changed', async () => {
  await renderSheet();

  await pressButton('Assign policies');
  await pressControl('checkbox', /Drivers/);
  await pressButton('Assign');

  expect(screen.getByText('Policies updated on 5 devices')).toBeOnTheScreen();
});

it('names the device count before the change is confirmed', async () => {
  await renderSheet();

  await pressButton('Remove policies');

  expect(screen.getByText('Remove from 12 devices')).toBeOnTheScreen();
});

it('keeps the selection when the server fails', async () => {
  const { server, onClose } = await renderSheet();
  server.setFault(ROUTE, 500);

  await pressButton('Assign policies');
  await pressControl('checkbox', /Drivers/);
  await pressButton('Assign');

  expect(screen.getByRole('checkbox', { name: /Drivers/ })).toBeChecked();
  expect(onClose).not.toHaveBeenCalled();
});

it('offers to create the first policy', async () => {
  await renderDeviceAction(AssignPoliciesSheet);

  await pressButton('Assign policies');

  expect(
    screen.getByRole('button', { name: 'Create a policy' }),
  ).toBeOnTheScreen();
});
