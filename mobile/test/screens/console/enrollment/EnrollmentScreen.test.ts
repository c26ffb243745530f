import type { EnrollmentCode } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  buildEnrollmentCode,
  buildGroup,
  buildPage,
  buildPolicy,
} from '../../../support/consoleBuilders';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import { refetchLiveQueries } from '../../../support/refetchLiveQueries';
import { renderApp } from '../../../support/renderApp';

jest.mock('react-native-qrcode-svg', () => jest.fn());
jest.useFakeTimers();

async function openEnrollment(overrides: Partial<EnrollmentCode> = {}) {
  const { server, services } = await renderApp({ session: 'admin' });
  const code = buildEnrollmentCode(overrides);
  server.setResponse('GET /enrollment-codes', buildPage([code]));
  server.setResponse('POST /enrollment-codes', { ...code, code: 'ABCD2345' });
  await pressControl('tab', 'Enrollment');
  return { server, services, code };
}

async function revokeCode() {
  await pressButton(/K7M2-Q9XA/);
  await pressButton('Revoke code');
  await pressButton('Revoke');
}

it.each([
  ['active', 'Active'],
  ['expired', 'Expired'],
  ['used_up', 'Used up'],
  ['revoked', 'Revoked'],
] as const)('labels the state %s as "%s"', async (state, expectedLabel) => {
  await openEnrollment({ state });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('encodes the enrollment link in the QR code', async () => {
  const { code } = await openEnrollment();

  await pressButton(/K7M2-Q9XA/);

  expect(jest.mocked(QRCode).mock.lastCall?.[0]).toMatchObject({
    value: code.enrollment_url,
  });
});

it('hides the QR code once the open code is used up', async () => {
  const { server, code } = await openEnrollment();
  await pressButton(/K7M2-Q9XA/);
  const qrCode = screen.getByLabelText('Enrollment QR code');
  server.setResponse(
    'GET /enrollment-codes',
    buildPage([{ ...code, used: 1, state: 'used_up' }]),
  );

  await refetchLiveQueries();

  expect(qrCode).not.toBeOnTheScreen();
});

it('creates a code with the selected uses and policies', async () => {
  const { server } = await openEnrollment();
  const policy = buildPolicy();
  server.setResponse('GET /policies', buildPage([policy]));
  await pressButton('New code');

  await fillField('Maximum uses', '25');
  await pressButton('Choose policies');
  await pressControl('checkbox', /Warehouse/);
  await pressButton('Done');
  await pressButton('Create code');

  expect(server.getLastBody('POST /enrollment-codes')).toMatchObject({
    max_uses: 25,
    policy_ids: [policy.id],
  });
});

it("sends a lifetime, so that the tablet's clock does not set the expiry", async () => {
  const { server } = await openEnrollment();
  await pressButton('New code');

  await pressControl('radio', '1 hour');
  await pressButton('Create code');

  const body = server.getLastBody('POST /enrollment-codes');
  expect(body).toHaveProperty('lifetime_min', 60);
  expect(body).not.toHaveProperty('expires_at');
});

describe('with a selected group', () => {
  const GROUP = buildGroup({ name: 'Leeds depot' });

  async function selectGroup() {
    const { server } = await openEnrollment();
    server.setResponse('GET /groups', buildPage([GROUP]));
    await pressButton('New code');
    await pressButton('Choose a group');
    await pressControl('radio', /Leeds depot/);
    return server;
  }

  it('creates a code that carries it', async () => {
    const server = await selectGroup();

    await pressButton('Create code');

    expect(server.getLastBody('POST /enrollment-codes')).toMatchObject({
      group_id: GROUP.id,
    });
  });

  it('drops and names it when another admin deletes it', async () => {
    const server = await selectGroup();
    server.setResponse('GET /groups', buildPage([]));

    await refetchLiveQueries();

    expect(screen.getByText(/'Leeds depot' was deleted/)).toBeOnTheScreen();
    expect(screen.getByText('Choose a group')).toBeOnTheScreen();
  });
});

it('shares the link, with the code for manual entry', async () => {
  const { services, code } = await openEnrollment();
  await pressButton(/K7M2-Q9XA/);

  await pressButton('Share link');

  expect(services.shareSheet.sharedLinks).toMatchObject([
    { url: code.enrollment_url, message: expect.stringContaining('K7M2-Q9XA') },
  ]);
});

it('shows a new code with the server address for manual entry', async () => {
  await openEnrollment();
  await pressButton('New code');

  await pressButton('Create code');

  expect(screen.getByText('ABCD-2345')).toBeOnTheScreen();
  expect(screen.getByText('https://tabard.example.com')).toBeOnTheScreen();
});

it.each(['', '0', '2.5'])('refuses "%s" as the maximum uses', async text => {
  await openEnrollment();
  await pressButton('New code');

  await fillField('Maximum uses', text);
  await pressButton('Create code');

  expect(
    screen.getByText('Enter a whole number from 1 to 1,000,000'),
  ).toBeOnTheScreen();
});

it('revokes a code after confirmation', async () => {
  const { server, code } = await openEnrollment();
  server.setResponse('POST /enrollment-codes/K7M2Q9XA/revoke', code);

  await revokeCode();

  expect(screen.getByText('Code revoked')).toBeOnTheScreen();
});

it('shows the error when revocation fails', async () => {
  const { server } = await openEnrollment();
  server.setFault('POST /enrollment-codes/K7M2Q9XA/revoke', 500);

  await revokeCode();

  expect(
    screen.getByText('The server had a problem. Try again.'),
  ).toBeOnTheScreen();
});
