import { screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/ApiError';
import { ConfirmDialog } from '../../../src/components/overlays/ConfirmDialog';
import { pressButton } from '../../support/interactions';
import { renderComponent } from '../../support/renderComponent';

jest.useFakeTimers();

async function renderDialog() {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  await renderComponent(
    <ConfirmDialog
      title="Delete policy?"
      message="This cannot be undone."
      confirmLabel="Delete"
      {...handlers}
    />,
  );
  return handlers;
}

it('closes after the action succeeds', async () => {
  const { onClose } = await renderDialog();

  await pressButton('Delete');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes without the action when cancelled', async () => {
  const { onConfirm, onClose } = await renderDialog();

  await pressButton('Cancel');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('stays open with the error when the action is refused', async () => {
  const { onConfirm, onClose } = await renderDialog();
  onConfirm.mockRejectedValue(new ApiError('policy_in_use', 'Policy in use'));

  await pressButton('Delete');

  expect(
    screen.getByRole('alert', { name: 'Policy in use' }),
  ).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('ignores a second press while the action is pending', async () => {
  const { onConfirm } = await renderDialog();
  onConfirm.mockReturnValue(new Promise(() => {}));
  await pressButton('Delete');

  await pressButton('Delete');

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it("shows a refusal's field errors, because it has no fields", async () => {
  const { onConfirm } = await renderDialog();
  onConfirm.mockRejectedValue(
    new ApiError('invalid_input', 'Some fields are not valid', {
      fieldErrors: { device_ids: 'Choose fewer devices' },
    }),
  );

  await pressButton('Delete');

  expect(screen.getByText('Choose fewer devices')).toBeOnTheScreen();
});
