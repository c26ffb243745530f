import { fireEvent, screen, within } from '@testing-library/react-native';
import { darkPalette } from '../../../src/theme';
import { buildErrorResponse } from '../../fakes/standIn/http';
import { actAndFlush } from '../../support/actAndFlush';
import { generateId } from '../../support/builders';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

jest.useFakeTimers();

async function openAccount() {
  const tablet = await renderApp();
  await pressButton('Account');
  return tablet;
}

async function submitPasswordChange(
  currentPassword: string,
  newPassword: string,
) {
  await pressButton('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', newPassword);
  await pressButton('Save password');
}

it('shows the member, organisation, server and version', async () => {
  const { member } = await openAccount();

  expect(screen.getByText(member.display_name)).toBeOnTheScreen();
  expect(screen.getByText(member.organisation.name)).toBeOnTheScreen();
  expect(screen.getByText('tabard.example.com')).toBeOnTheScreen();
  expect(screen.getByText('Tabard version 1.0.0')).toBeOnTheScreen();
});

it('does not offer to enroll an enrolled tablet', async () => {
  await openAccount();

  expect(screen.queryByText('Enroll this device')).not.toBeOnTheScreen();
});

it('switches to the dark palette', async () => {
  await openAccount();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Account' })).toHaveStyle({
    color: darkPalette.text.default,
  });
});

it('sends the current and the new password', async () => {
  const { server, member } = await openAccount();
  const newPassword = generateId();

  await submitPasswordChange(member.password, newPassword);

  expect(server.getLastBody('PUT /me/password')).toEqual({
    current_password: member.password,
    new_password: newPassword,
  });
  expect(screen.getByText('Password changed')).toBeOnTheScreen();
});

it('reports a password change whose retry follows a lost response', async () => {
  const { server, member } = await openAccount();
  server.setFault('PUT /me/password', 'lost_response', 1);
  await submitPasswordChange(member.password, generateId());

  await pressButton('Retry');

  expect(screen.getByText('Password changed')).toBeOnTheScreen();
});

it('keeps the new password when the current one is refused', async () => {
  const { server } = await openAccount();
  const message = 'This is not your current password';
  server.setResponse(
    'PUT /me/password',
    buildErrorResponse(400, 'invalid_input', message, {
      current_password: message,
    }),
  );
  const newPassword = generateId();

  await submitPasswordChange(generateId(), newPassword);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(newPassword)).toBeOnTheScreen();
});

it('warns that signing out stops check-ins', async () => {
  await openAccount();

  await pressButton('Sign out');

  expect(screen.getByText(/stops checking in/)).toBeOnTheScreen();
});

it('shows Sign-in once sign-out is confirmed', async () => {
  await openAccount();
  await pressButton('Sign out');
  const dialog = within(screen.getByLabelText('Sign out?'));

  fireEvent.press(dialog.getByRole('button', { name: 'Sign out' }));
  await actAndFlush();

  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});
