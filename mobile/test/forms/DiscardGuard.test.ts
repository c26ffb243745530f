import { screen } from '@testing-library/react-native';
import { createNetworkError } from '../../src/api/ApiError';
import { actAndFlush } from '../support/actAndFlush';
import { fillField, pressButton } from '../support/interactions';
import { renderExampleForm } from './renderExampleForm';

jest.useFakeTimers();

it('leaves an unedited form without asking', async () => {
  await renderExampleForm();

  await pressButton('Back');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

describe('with an edited form', () => {
  beforeEach(async () => {
    await renderExampleForm();
    await fillField('Name', 'Drivers');
  });

  it('keeps the input on "Keep editing"', async () => {
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drivers');
  });

  it('leaves on "Discard"', async () => {
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('leaves without asking after a save', async () => {
    await pressButton('Save');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });
});

describe('during a slow save', () => {
  async function pressBackWhileSaving() {
    const { onSave } = await renderExampleForm();
    const save = { resolve: () => {}, reject: (_error: Error) => {} };
    onSave.mockReturnValue(
      new Promise((resolve, reject) =>
        Object.assign(save, { resolve, reject }),
      ),
    );
    await fillField('Name', 'Drivers');
    await pressButton('Save');
    await pressButton('Back');
    return save;
  }

  it('asks before leaving', async () => {
    await pressBackWhileSaving();

    expect(screen.getByText('Leave while saving?')).toBeOnTheScreen();
  });

  it('leaves when the save succeeds behind the question', async () => {
    const save = await pressBackWhileSaving();

    await actAndFlush(() => save.resolve());

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('reports a failure after leaving, without a Retry', async () => {
    const save = await pressBackWhileSaving();
    await pressButton('Leave');

    await actAndFlush(() => save.reject(createNetworkError()));

    expect(screen.getByRole('alert')).toHaveTextContent(/Cannot reach/);
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });
});
