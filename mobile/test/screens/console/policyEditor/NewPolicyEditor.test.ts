import { screen } from '@testing-library/react-native';
import {
  buildCertificate,
  buildEnrollmentCode,
  buildPage,
} from '../../../support/consoleBuilders';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import { openPolicies } from '../policies/openPolicies';

jest.useFakeTimers();

async function startNewPolicy() {
  const { server, policy } = await openPolicies();
  server.setResponse('POST /policies', policy);
  await pressButton('New policy');
  await fillField('Policy name', policy.name);
  return { server, policy };
}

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

it('sends the selected certificates', async () => {
  const { server } = await startNewPolicy();
  const certificate = buildCertificate();
  server.setResponse('GET /certificates', buildPage([certificate]));
  await pressControl('switch', 'Certificates');

  await pressButton('Choose certificates');
  await pressControl('checkbox', /Company root/);
  await pressButton('Done');
  await pressButton('Create policy');

  expect(server.getLastBody('POST /policies')).toMatchObject({
    cert_ids: [certificate.id],
  });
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
