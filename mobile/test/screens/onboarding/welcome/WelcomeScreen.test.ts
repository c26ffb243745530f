import { screen } from '@testing-library/react-native';
import {
  fillField,
  LANDSCAPE_TABLET_WINDOW,
  PHONE_WINDOW,
  pressButton,
  resizeWindow,
} from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { enterCode } from '../steps';

jest.useFakeTimers();

beforeEach(() => renderApp({ session: 'signed_out' }));

it('explains that a company server is required', () => {
  expect(screen.getByText(/requires your company's server/)).toBeOnTheScreen();
});

it.each(['abcd2345', 'ABCD-2345', '  ab cd – 23 45\n', 'ABCD23456789'])(
  'shows the input %j as ABCD-2345',
  async text => {
    await fillField('Enter code manually', text);

    expect(screen.getByLabelText('Enter code manually')).toHaveDisplayValue(
      'ABCD-2345',
    );
  },
);

it('refuses a code of 7 characters', async () => {
  await enterCode('ABCD234');

  expect(screen.getByText('Enter all 8 letters and digits')).toBeOnTheScreen();
});

it('shows the typed server on Sign-in', async () => {
  await fillField('Server address', 'MDM.Example.com/');

  await enterCode('ABCD2345');

  expect(screen.getByText('mdm.example.com')).toBeOnTheScreen();
});

it.each(['Continue', 'Administrator sign-in'])(
  'refuses a plain HTTP server on "%s"',
  async buttonName => {
    await fillField('Server address', 'http://mdm.example.com');

    await pressButton(buttonName);

    expect(
      screen.getByText('The server address must start with https://'),
    ).toBeOnTheScreen();
  },
);

it('keeps the typed code when the layout changes', async () => {
  await resizeWindow(PHONE_WINDOW);
  await fillField('Enter code manually', 'ABC');

  await resizeWindow(LANDSCAPE_TABLET_WINDOW);

  expect(screen.getByDisplayValue('ABC')).toBeOnTheScreen();
});
