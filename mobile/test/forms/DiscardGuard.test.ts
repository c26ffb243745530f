import { screen } from '@testing-library/react-native';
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
