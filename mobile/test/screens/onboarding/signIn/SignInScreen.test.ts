import { formatEnrollmentLink } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import {
  createTablet,
  type TabletOptions,
} from '../../../support/createTablet';
import { fillField, pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { enterCode, getHeading, runScanner, submitSignIn } from '../steps';

jest.useFakeTimers();

async function openSignIn({ remainingUses = 1 } = {}) {
  const tablet = await renderApp({ session: 'signed_out' });
  await enterCode(tablet.server.state.addCode({ remainingUses }).code);
  return tablet;
}

async function launchWithRevokedSession(session: TabletOptions['session']) {
  const tablet = await createTablet({ session });
  tablet.server.state.revokeSessions();
  return renderApp(tablet);
}

it('shows the text of a refused login', async () => {
  const { member } = await openSignIn();

  await submitSignIn({ ...member, password: `${member.password}x` });

  expect(screen.getByText('Wrong e-mail or password')).toBeOnTheScreen();
});

it.each([500, 'timeout', 'captive_portal'] as const)(
  'reaches Consent by retrying after the fault %s',
  async fault => {
    const { server, member } = await openSignIn();
    server.setFault('POST /auth/login', fault, 1);
    await submitSignIn(member);

    await pressButton('Retry');

    expect(getHeading('Before you enroll')).toBeOnTheScreen();
  },
);

it('reports an unresponsive server after the request timeout', async () => {
  const { server, member } = await openSignIn();
  server.setFault('POST /auth/login', 'silence');

  await submitSignIn(member);

  expect(
    await screen.findByText(/Cannot reach the company server/),
  ).toBeOnTheScreen();
});

it('returns to Welcome with the code kept to change the server', async () => {
  await renderApp({ session: 'signed_out' });
  await enterCode('ABCD2345');

  await pressButton('Change');

  expect(screen.getByDisplayValue('ABCD-2345')).toBeOnTheScreen();
});

it('clears the password when a link names another server', async () => {
  const { services, member } = await openSignIn();
  await fillField('Password', member.password);
  const link = formatEnrollmentLink({
    serverUrl: 'https://other.example.com',
    code: 'ABCD2345',
  });

  await actAndFlush(() => services.linkListener.openUrl(link));

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

it('asks an employee who used the administrator sign-in for a code', async () => {
  const { member } = await renderApp({ session: 'signed_out' });
  await pressButton('Administrator sign-in');

  await submitSignIn(member);

  expect(screen.getByLabelText('Enrollment code')).toBeOnTheScreen();
});

describe('after a used-up code', () => {
  async function submitUsedUpCode() {
    const tablet = await openSignIn({ remainingUses: 0 });
    await submitSignIn(tablet.member);
    return tablet;
  }

  it('shows "Code invalid or expired"', async () => {
    await submitUsedUpCode();

    expect(screen.getByText('Code invalid or expired')).toBeOnTheScreen();
  });

  it('accepts a typed code without retyping the password', async () => {
    const { server } = await submitUsedUpCode();

    await fillField('Enrollment code', server.state.addCode().code);
    await pressButton('Sign in');

    expect(getHeading('Before you enroll')).toBeOnTheScreen();
  });

  it('accepts a scanned code without retyping the password', async () => {
    const { server } = await submitUsedUpCode();
    const { code } = server.state.addCode();

    await runScanner(
      'codeScanned',
      formatEnrollmentLink({ serverUrl: server.url, code }),
    );
    await pressButton('Sign in');

    expect(getHeading('Before you enroll')).toBeOnTheScreen();
  });

  it('keeps the form when the camera is denied', async () => {
    const { member } = await submitUsedUpCode();

    await runScanner('unavailable', 'permission_denied');

    expect(screen.getByDisplayValue(member.password)).toBeOnTheScreen();
  });
});

describe('after the session was revoked', () => {
  it('returns the assigned user to Home without a code', async () => {
    const { member } = await launchWithRevokedSession('employee');

    await submitSignIn(member);

    expect(getHeading('Home')).toBeOnTheScreen();
  });

  it('lets another member re-enroll the tablet with a code', async () => {
    const { server } = await launchWithRevokedSession('employee');
    await submitSignIn(server.state.addMember({ email: 'next@example.com' }));

    await fillField('Enrollment code', server.state.addCode().code);
    await pressButton('Sign in');

    expect(getHeading('Before you enroll')).toBeOnTheScreen();
  });

  it('offers an enrolled tablet no other server', async () => {
    await launchWithRevokedSession('employee');

    expect(getHeading('Sign in')).toBeOnTheScreen();
    expect(screen.queryByText('Change')).not.toBeOnTheScreen();
  });

  it('lets an unenrolled admin return to Welcome', async () => {
    await launchWithRevokedSession('admin');

    await pressButton('Change');

    expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
  });
});
