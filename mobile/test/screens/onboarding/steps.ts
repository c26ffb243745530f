import { fireEvent, screen } from '@testing-library/react-native';
import { actAndFlush } from '../../support/actAndFlush';
import { fillField, pressButton } from '../../support/interactions';

export async function enterCode(code: string) {
  await fillField('Enter code manually', code);
  await pressButton('Continue');
}

export async function submitSignIn(member: {
  email: string;
  password: string;
}) {
  await fillField('Work e-mail', member.email);
  await fillField('Password', member.password);
  await pressButton('Sign in');
}

/** Opens the scanner, whose camera then reports `value`. */
export async function runScanner(
  event: 'codeScanned' | 'unavailable',
  value: string,
) {
  await pressButton('Scan enrollment code');
  fireEvent(screen.getByTestId('code-scanner'), event, value);
  await actAndFlush();
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}
