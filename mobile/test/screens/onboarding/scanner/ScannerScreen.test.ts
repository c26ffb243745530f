import { formatEnrollmentLink } from '@tabard/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { runScanner } from '../steps';

jest.useFakeTimers();

const LINK = formatEnrollmentLink({
  serverUrl: 'https://scanned.example.com',
  code: 'ABCD2345',
});

it('opens Sign-in on the scanned server', async () => {
  await renderApp({ session: 'signed_out' });

  await runScanner('codeScanned', LINK);

  expect(screen.getByText('scanned.example.com')).toBeOnTheScreen();
});

it('acts once on a code that the camera reports twice', async () => {
  const { services } = await renderApp({ session: 'signed_out' });
  await pressButton('Scan enrollment code');
  const scanner = screen.getByTestId('code-scanner');

  await actAndFlush(() => {
    fireEvent(scanner, 'codeScanned', LINK);
    fireEvent(scanner, 'codeScanned', LINK);
  });

  expect(services.haptics.triggeredFeedback).toEqual(['success']);
});

it('names an unrelated QR code and keeps scanning', async () => {
  await renderApp({ session: 'signed_out' });

  await runScanner('codeScanned', 'https://example.com/menu');

  expect(
    screen.getByText('This is not a Tabard enrollment code.'),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('code-scanner')).toBeOnTheScreen();
});

it.each([
  ['permission_denied', /Camera access is off/],
  ['no_camera', /No camera is available/],
])(
  'returns to manual entry with the reason for %s',
  async (failure, expectedReason) => {
    await renderApp({ session: 'signed_out' });

    await runScanner('unavailable', failure);

    expect(screen.getByLabelText('Enter code manually')).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  },
);
