import { screen } from '@testing-library/react-native';
import { recordTouch } from '../../../src/components/buttons/doubleTapGuard';
import { FloatingActionButton } from '../../../src/components/buttons/FloatingActionButton';
import { renderComponent } from '../../support/renderComponent';

jest.useFakeTimers();

it('refuses presses when it appears just after a touch', async () => {
  recordTouch();

  await renderComponent(
    <FloatingActionButton label="Add" onPress={jest.fn()} />,
  );

  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});
