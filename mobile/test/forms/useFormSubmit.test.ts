import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { ApiError, createNetworkError } from '../../src/api/ApiError';
import { spacing } from '../../src/theme';
import { actAndFlush } from '../support/actAndFlush';
import { fillField, pressButton } from '../support/interactions';
import { renderExampleForm } from './renderExampleForm';

jest.useFakeTimers();

function createValidationError(fieldErrors: Record<string, string>) {
  return new ApiError('invalid_input', 'Check the form', {
    status: 422,
    fieldErrors,
  });
}

it("shows the schema's error instead of saving", async () => {
  const { onSave } = await renderExampleForm();
  await fillField('Name', 'Loading bay 2');

  await pressButton('Save');

  expect(screen.getByText('Use at most 10 characters')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

it.each([
  ['a nested field', createValidationError({ 'wifi.password': 'Refused' })],
  [
    'a field that the form lacks',
    createValidationError({ version: 'Refused' }),
  ],
  ['the whole form', new ApiError('conflict', 'Refused', { status: 409 })],
])("shows the server's error for %s", async (_subject, error) => {
  const { onSave } = await renderExampleForm();
  onSave.mockRejectedValue(error);

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Refused' })).toBeOnTheScreen();
});

it("clears the server's field error when that field is edited", async () => {
  const { onSave } = await renderExampleForm();
  onSave.mockRejectedValue(
    createValidationError({ 'wifi.password': 'Refused' }),
  );
  await pressButton('Save');

  await fillField('Password', 'corrected');

  expect(screen.queryByText('Refused')).not.toBeOnTheScreen();
});

it('submits again after a refusal', async () => {
  const { onSave } = await renderExampleForm();
  onSave.mockRejectedValueOnce(
    new ApiError('conflict', 'Refused', { status: 409 }),
  );
  await pressButton('Save');

  await pressButton('Save');

  expect(onSave).toHaveBeenCalledTimes(2);
});

it('resends the input from the toast after a network failure', async () => {
  const { onSave } = await renderExampleForm();
  onSave.mockRejectedValueOnce(createNetworkError());
  await fillField('Name', 'Drivers');
  await pressButton('Save');

  await pressButton('Retry');

  expect(onSave).toHaveBeenNthCalledWith(
    2,
    expect.objectContaining({ name: 'Drivers' }),
  );
});

it('ignores the done key while a save is pending', async () => {
  const { onSave } = await renderExampleForm();
  onSave.mockReturnValue(new Promise(() => {}));
  await pressButton('Save');

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await actAndFlush();

  expect(onSave).toHaveBeenCalledTimes(1);
});

describe('after a network failure', () => {
  async function failSave() {
    const { onSave } = await renderExampleForm();
    onSave.mockRejectedValueOnce(createNetworkError());
    await fillField('Name', 'Drivers');
    await pressButton('Save');
    return onSave;
  }

  it('keeps offering Retry', async () => {
    await failSave();

    await actAndFlush(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('retries with the input that the form now shows', async () => {
    const onSave = await failSave();
    await fillField('Name', 'Pickers');

    await pressButton('Retry');

    expect(onSave.mock.lastCall[0].name).toBe('Pickers');
  });
});

describe('scrolling', () => {
  const FIELD_TOP = 900;

  beforeEach(() => {
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_ancestor, onSuccess) => onSuccess(0, FIELD_TOP));
  });

  it('scrolls once, to just above an invalid field', async () => {
    await renderExampleForm();
    await fillField('Name', 'Loading bay 2');
    await fillField('Port', 'abc');

    await pressButton('Save');

    expect(jest.mocked(ScrollView.prototype.scrollTo).mock.calls).toEqual([
      [{ y: FIELD_TOP - spacing.xxl }],
    ]);
  });

  it('scrolls to a field that the server refuses', async () => {
    const { onSave } = await renderExampleForm();
    onSave.mockRejectedValue(
      createValidationError({ 'wifi.security': 'Refused' }),
    );

    await pressButton('Save');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
  });

  it('does not scroll for an error that appears while typing', async () => {
    const { onSave } = await renderExampleForm();
    onSave.mockRejectedValue(createNetworkError());
    await pressButton('Save');

    await fillField('Port', 'abc');

    expect(screen.getByText('Enter a whole number')).toBeOnTheScreen();
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});
