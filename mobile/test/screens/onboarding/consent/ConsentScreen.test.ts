import { screen } from '@testing-library/react-native';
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
