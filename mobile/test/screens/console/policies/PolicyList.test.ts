import { screen } from '@testing-library/react-native';
import { buildCertificate, buildPage } from '../../../support/consoleBuilders';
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

  await pressButton(/^6 devices/);

  expect(server.getRequests('GET /devices').at(-1)?.query).toMatchObject({
    policy_id: policy.id,
  });
});

it('opens the devices behind a rollout count', async () => {
  const { server, policy } = await openPolicies({
    device_count: 6,
    rollout: { installed: 4, pending: 2, failed: 0 },
  });

  await pressButton('Pending: 2');

  expect(server.getRequests('GET /devices').at(-1)?.query).toMatchObject({
    policy_id: policy.id,
    rollout_state: 'pending',
  });
});

describe('while a large change is applied', () => {
  const OVERRIDES = {
    device_count: 20_000,
    queued_device_count: 5000,
    rollout: { installed: 5000, pending: 15_000, failed: 0 },
  };

  it('shows its progress', async () => {
    await openPolicies(OVERRIDES);

    expect(screen.getByText('5,000 devices to go')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Applying the change'),
    ).toHaveAccessibilityValue({ now: 75 });
  });

  it('hides the rollout counts, which are out of date', async () => {
    await openPolicies(OVERRIDES);

    expect(screen.queryByLabelText(/^Installed/)).not.toBeOnTheScreen();
  });
});

it.each([
  ['expired', 'Company root has expired'],
  ['expiring', 'Company root expires soon'],
  ['not_yet_valid', 'Company root is not valid yet'],
] as const)(
  'warns of a certificate that is %s',
  async (validity, expectedText) => {
    await openPolicies({ certificates: [buildCertificate({ validity })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('opens a certificate from its warning', async () => {
  const certificate = buildCertificate({ validity: 'expired' });
  const { server } = await openPolicies({ certificates: [certificate] });
  server.setResponse('GET /certificates', buildPage([certificate]));

  await pressButton(/Company root has expired/);

  expect(screen.getByText('SHA-256 fingerprint')).toBeOnTheScreen();
});

it('loads the list on retry after a timeout', async () => {
  const { server } = await renderApp({ session: 'admin' });
  server.setFault('GET /policies', 'timeout');
  await pressControl('tab', 'Policies');
  server.clearFaults();

  await pressButton('Try again');

  expect(screen.getByText('No policies yet')).toBeOnTheScreen();
});
