import { screen } from '@testing-library/react-native';
import { buildEnrollmentCode } from '../../../support/consoleBuilders';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import { startNewPolicy } from './startNewPolicy';

jest.useFakeTimers();

it('keeps the text of a section that is switched off and on again', async () => {
  await startNewPolicy();
  await pressControl('switch', 'Wi-Fi');
  await fillField('Network name (SSID)', 'Depot');

  await pressControl('switch', 'Wi-Fi');
  await pressControl('switch', 'Wi-Fi');

  expect(screen.getByLabelText('Network name (SSID)')).toHaveDisplayValue(
    'Depot',
  );
});

it('shows every error of a section and sends nothing', async () => {
  const { server } = await startNewPolicy();
  await pressControl('switch', 'Wi-Fi');

  await pressButton('Create policy');

  expect(screen.getByText('Enter the network name')).toBeOnTheScreen();
  expect(screen.getByText('Use 8 to 63 characters')).toBeOnTheScreen();
  expect(server.getRequests('POST /policies')).toEqual([]);
});

it.each([500, 'timeout'] as const)(
  'creates the policy on retry after the fault %s',
  async fault => {
    const { server } = await startNewPolicy();
    server.setFault('POST /policies', fault, 1);
    await pressButton('Create policy');

    await pressButton('Retry');

    expect(screen.getByText('Policy created')).toBeOnTheScreen();
  },
);

it('repeats the request id after a lost response', async () => {
  const { server } = await startNewPolicy();
  server.setFault('POST /policies', 'lost_response', 1);
  await pressButton('Create policy');

  await pressButton('Retry');

  const [first, second] = server.getRequests('POST /policies');
  expect(first?.body).toHaveProperty('request_id');
  expect(second?.body).toEqual(first?.body);
});

it('offers an enrollment code that assigns the new policy', async () => {
  const { server, policy } = await startNewPolicy();
  server.setResponse('POST /enrollment-codes', buildEnrollmentCode());
  await pressButton('Create policy');

  await pressButton(/Create an enrollment code/);
  await pressButton('Create code');

  expect(server.getLastBody('POST /enrollment-codes')).toMatchObject({
    policy_ids: [policy.id],
  });
});
