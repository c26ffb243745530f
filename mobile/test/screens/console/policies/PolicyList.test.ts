import { screen } from '@testing-library/react-native';
import {
  buildDeviceListItem,
  buildPage,
} from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { openPolicies } from './openPolicies';

jest.useFakeTimers();

it('shows an icon only for the sections that are on', async () => {
  await openPolicies({ roaming_limit_mb: 0 });

  expect(screen.getByLabelText('Data limits')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Wi-Fi')).not.toBeOnTheScreen();
});

it('shows the rollout counts', async () => {
  await openPolicies({
    device_count: 6,
    rollout: { installed: 3, pending: 2, failed: 1 },
  });

  expect(screen.getByLabelText('Installed: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pending: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Failed: 1')).toBeOnTheScreen();
});

it("opens the policy's devices from its device count", async () => {
  const { server, policy } = await openPolicies({ device_count: 6 });

  await pressButton('6 devices');

  expect(server.getRequests('GET /devices').at(-1)?.query).toMatchObject({
    policy_id: policy.id,
  });
});

it('assigns an unassigned policy to the selected devices', async () => {
  const { server, policy } = await openPolicies();
  const device = buildDeviceListItem({ name: 'Bay 2' });
  server.setResponse('GET /devices', buildPage([device]));
  server.setResponse('POST /policy-assignments', {
    device_count: 1,
    added_count: 1,
    removed_count: 0,
  });

  await pressButton('Assign to devices');
  await pressControl('checkbox', /Bay 2/);
  await pressButton('Assign');

  expect(server.getLastBody('POST /policy-assignments')).toMatchObject({
    device_ids: [device.id],
    add_policy_ids: [policy.id],
  });
});

it('loads the list on retry after a timeout', async () => {
  const { server } = await renderApp({ session: 'admin' });
  server.setFault('GET /policies', 'timeout');
  await pressControl('tab', 'Policies');
  server.clearFaults();

  await pressButton('Try again');

  expect(screen.getByText('No policies yet')).toBeOnTheScreen();
});
