import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { renderExampleForm } from './renderExampleForm';

jest.useFakeTimers();

it.each([
  ['443', 443],
  ['0', 0],
  ['1,500', 1500],
  ['1 000 000', 1_000_000],
  ['', null],
])('submits the number text "%s" as %s', async (text, expectedPort) => {
  const { onSave } = await renderExampleForm();
  await fillField('Port', text);

  await pressButton('Save');

  expect(onSave.mock.lastCall[0].port).toBe(expectedPort);
});

it.each(['1,5', '0,500', '1.000', '1e3'])(
  'refuses the number text "%s" and keeps it',
  async text => {
    await renderExampleForm();
    await fillField('Port', text);

    await pressButton('Save');

    expect(screen.getByText('Enter a whole number')).toBeOnTheScreen();
    expect(screen.getByLabelText('Port')).toHaveDisplayValue(text);
  },
);

it('submits a toggled switch', async () => {
  const { onSave } = await renderExampleForm();
  await pressControl('switch', 'SSL');

  await pressButton('Save');

  expect(onSave.mock.lastCall[0].ssl).toBe(true);
});

it('submits the chosen option', async () => {
  const { onSave } = await renderExampleForm();
  await pressControl('radio', 'Open');

  await pressButton('Save');

  expect(onSave.mock.lastCall[0].wifi.security).toBe('open');
});

it('counts characters past the limit', async () => {
  await renderExampleForm();

  await fillField('Name', 'Loading bay 2');

  expect(screen.getByText('13 / 10')).toBeOnTheScreen();
});

it('masks a password by default', async () => {
  await renderExampleForm();

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

it('reveals a password on request', async () => {
  await renderExampleForm();

  await pressButton('Show characters');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});
