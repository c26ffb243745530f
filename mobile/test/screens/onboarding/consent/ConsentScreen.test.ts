import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import { actAndFlush } from '../../../support/actAndFlush';
import { fillField, pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { enterCode, getHeading, submitSignIn } from '../steps';

jest.useFakeTimers();

async function openConsent({ isLocationEnabled = false } = {}) {
  const tablet = await renderApp({ session: 'signed_out' });
  const enrollmentCode = tablet.server.state.addCode({ isLocationEnabled });
  await enterCode(enrollmentCode.code);
  await submitSignIn(tablet.member);
  return { ...tablet, enrollmentCode };
}

it('names the organisation', async () => {
  const { member } = await openConsent();

  expect(
    getHeading(`${member.organisation.name} will manage this tablet`),
  ).toBeOnTheScreen();
});

it.each([
  [false, ['Hardware', 'Software', 'Network', 'Data use']],
  [true, ['Location', 'Hardware', 'Software', 'Network', 'Data use']],
])(
  'with isLocationEnabled %s, lists %j',
  async (isLocationEnabled, expectedTitles) => {
    await openConsent({ isLocationEnabled });

    const titles = screen.getAllByText(
      /^(Location|Hardware|Software|Network|Data use)$/,
    );

    expect(titles.map(title => title.props.children)).toEqual(expectedTitles);
  },
);

it('shows the battery warning before location permission is requested', async () => {
  const { services } = await openConsent({ isLocationEnabled: true });

  expect(screen.getByText(/drain the battery heavily/)).toBeOnTheScreen();
  expect(services.locationTracker.permissionRequestCount).toBe(0);
});

it('enrolls and opens Home on Accept', async () => {
  const { server } = await openConsent();

  await pressButton('Accept');

  expect(getHeading('Home')).toBeOnTheScreen();
  expect(server.state.enrollments).toHaveLength(1);
});

it('returns to Welcome without enrolling on Decline', async () => {
  const { server } = await openConsent();

  await pressButton('Decline');

  expect(screen.getByLabelText('Enter code manually')).toBeOnTheScreen();
  expect(server.getRequests('POST /enroll')).toEqual([]);
});

it.each([500, 'timeout', 'lost_response'] as const)(
  'opens Home by retrying after the fault %s',
  async fault => {
    const { server } = await openConsent();
    server.setFault('POST /enroll', fault, 1);
    await pressButton('Accept');

    await pressButton('Retry');

    expect(getHeading('Home')).toBeOnTheScreen();
  },
);

it('asks for consent again after replacing a code that was used up meanwhile', async () => {
  const { server, enrollmentCode } = await openConsent();
  const { code } = server.state.addCode({ isLocationEnabled: true });
  enrollmentCode.remainingUses = 0;
  await pressButton('Accept');

  await fillField('Enrollment code', code);
  await pressButton('Use this code');

  expect(screen.getByText('Location')).toBeOnTheScreen();
  expect(server.state.enrollments).toEqual([]);
});

it("shows the server's refusal of a lost tablet", async () => {
  const { server } = await openConsent();
  server.setFault(
    'POST /enroll',
    buildErrorResponse(403, 'forbidden', 'This tablet was reported lost'),
  );

  await pressButton('Accept');

  expect(screen.getByText('This tablet was reported lost')).toBeOnTheScreen();
});

it('returns an admin to the console on Back', async () => {
  const { server, services } = await renderApp({ session: 'admin' });
  const { code } = server.state.addCode();
  await actAndFlush(() =>
    services.linkListener.openUrl(
      `tabard://enroll?server=${server.url}&code=${code}`,
    ),
  );
  await pressButton('Continue');

  await pressButton('Back');

  expect(getHeading('Devices')).toBeOnTheScreen();
});

describe('the asset tag', () => {
  async function runTagScanner(event: string, value: string) {
    await pressButton('Scan asset tag');
    fireEvent(screen.getByTestId('code-scanner'), event, value);
    await actAndFlush();
  }

  it.each([
    [' AW-0042 ', 'AW-0042'],
    ['', null],
  ])('typed as %j is sent as %j', async (text, expectedTag) => {
    const { server } = await openConsent();
    await fillField('Asset tag (optional)', text);

    await pressButton('Accept');

    expect(server.getLastBody('POST /enroll').asset_tag).toBe(expectedTag);
  });

  it('can be scanned', async () => {
    const { server } = await openConsent();
    await runTagScanner('codeScanned', 'AW-0042');

    await pressButton('Accept');

    expect(server.getLastBody('POST /enroll').asset_tag).toBe('AW-0042');
  });

  it('is not taken from the enrollment QR code', async () => {
    await openConsent();

    await runTagScanner(
      'codeScanned',
      'tabard://enroll?server=a&code=TB7K2222',
    );

    expect(screen.getByText(/That is the enrollment code/)).toBeOnTheScreen();
  });

  it('asks for typing when the camera is denied', async () => {
    await openConsent();

    await runTagScanner('unavailable', 'permission_denied');

    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
  });
});

describe('Decline after an Accept without an answer', () => {
  async function acceptWithFault(fault: 'lost_response' | 'timeout') {
    const app = await openConsent();
    app.server.setFault('POST /enroll', fault, 1);
    await pressButton('Accept');
    return app;
  }

  it('says that the tablet is enrolled and opens Home, also after a restart', async () => {
    const { restartApp } = await acceptWithFault('lost_response');
    await restartApp();

    await pressButton('Decline');

    expect(screen.getByText(/this tablet is enrolled/)).toBeOnTheScreen();
    expect(getHeading('Home')).toBeOnTheScreen();
  });

  it('signs out without enrolling when the request never arrived', async () => {
    const { server } = await acceptWithFault('timeout');

    await pressButton('Decline');

    expect(screen.getByLabelText('Enter code manually')).toBeOnTheScreen();
    expect(server.state.enrollments).toEqual([]);
  });

  it('stays on Consent while the server cannot be asked', async () => {
    const { server } = await acceptWithFault('lost_response');
    server.setFault('*', 'timeout');

    await pressButton('Decline');

    expect(
      screen.getByText('This tablet may already be enrolled'),
    ).toBeOnTheScreen();
  });

  it('signs out when the Accept was pressed offline', async () => {
    const { services } = await openConsent();
    await actAndFlush(() => services.networkMonitor.setOnline(false));
    await pressButton('Accept');

    await pressButton('Decline');

    expect(screen.getByLabelText('Enter code manually')).toBeOnTheScreen();
  });
});

describe('after a password reset', () => {
  async function acceptAfterReset() {
    const app = await openConsent();
    app.server.state.revokeSessions();
    await pressButton('Accept');
    return app;
  }

  it("asks for a sign-in in an employee's words", async () => {
    await acceptAfterReset();

    expect(getHeading('Use your work account')).toBeOnTheScreen();
  });

  it('keeps the code for that sign-in', async () => {
    const { member } = await acceptAfterReset();

    await submitSignIn(member);

    expect(getHeading('Before you enroll')).toBeOnTheScreen();
  });
});
