import { formatEnrollmentLink } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { createTablet } from '../support/createTablet';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

it('replaces the tabs with Sign-in when the server refuses the session', async () => {
  const tablet = await createTablet();
  tablet.server.setFault('*', 401);

  await renderApp(tablet);

  expect(
    await screen.findByRole('heading', { name: 'Sign in' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

it.each([
  ['signed_out', 'Sign in'],
  ['admin', 'Enroll this device'],
] as const)(
  'takes a %s session from a launch link to "%s"',
  async (session, expectedHeading) => {
    const tablet = await createTablet({ session });
    tablet.services.linkListener.launchUrl = formatEnrollmentLink({
      serverUrl: tablet.server.url,
      code: 'ABCD2345',
    });

    await renderApp(tablet);

    expect(
      await screen.findByRole('heading', { name: expectedHeading }),
    ).toBeOnTheScreen();
  },
);
