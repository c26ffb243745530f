import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Button } from '../../../src/components/buttons/Button';
import { Sheet } from '../../../src/components/overlays/Sheet';
import { useToast } from '../../../src/context/ToastContext';
import { actAndFlush } from '../../support/actAndFlush';
import { pressButton } from '../../support/interactions';
import { renderComponent } from '../../support/renderComponent';

jest.useFakeTimers();

function ToastButton({ onRetry }: { onRetry?: () => void }) {
  const { showToast } = useToast();
  return (
    <Button
      label="Save"
      onPress={() =>
        showToast({ message: 'Not saved', tone: 'error', onRetry })
      }
    />
  );
}

it('calls onRetry when Retry is pressed', async () => {
  const onRetry = jest.fn();
  await renderComponent(<ToastButton onRetry={onRetry} />);
  await pressButton('Save');

  await pressButton('Retry');

  expect(onRetry).toHaveBeenCalledTimes(1);
});

it('removes the toast after its duration', async () => {
  await renderComponent(<ToastButton />);
  await pressButton('Save');
  const toast = screen.getByText('Not saved');

  await actAndFlush(() => jest.advanceTimersByTime(8000));

  expect(toast).not.toBeOnTheScreen();
});

it("draws the toast only inside an open sheet's modal", async () => {
  await renderComponent(
    <Sheet title="Edit" onClose={jest.fn()}>
      <ToastButton />
    </Sheet>,
  );

  await pressButton('Save');

  const modal = within(screen.UNSAFE_getByType(Modal));
  expect(modal.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getAllByText('Not saved')).toHaveLength(1);
});
