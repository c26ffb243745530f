import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Text } from 'react-native';
import { MenuSheet } from '../../../src/components/overlays/MenuSheet';
import { Sheet, type SheetProps } from '../../../src/components/overlays/Sheet';
import { pressButton } from '../../support/interactions';
import { renderComponent } from '../../support/renderComponent';

jest.useFakeTimers();

function ExampleSheet(props: Partial<SheetProps>) {
  return (
    <Sheet title="Edit" onClose={jest.fn()} {...props}>
      <Text>Content</Text>
    </Sheet>
  );
}

it('closes from its close button', async () => {
  const onClose = jest.fn();
  await renderComponent(<ExampleSheet onClose={onClose} />);

  await pressButton('Close');

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

it('stays open when the user keeps unsaved changes', async () => {
  const onClose = jest.fn();
  await renderComponent(<ExampleSheet hasUnsavedChanges onClose={onClose} />);
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByText('Content')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('closes when the user discards unsaved changes', async () => {
  const onClose = jest.fn();
  await renderComponent(<ExampleSheet hasUnsavedChanges onClose={onClose} />);
  await pressButton('Close');

  await pressButton('Discard');

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

it('shares one native modal with a sheet that opens above it', async () => {
  await renderComponent(
    <>
      <ExampleSheet />
      <ExampleSheet title="Policies" />
    </>,
  );

  expect(screen.getByRole('heading')).toHaveTextContent('Policies');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it("closes only the upper layer on Android's back button", async () => {
  const onCloseLower = jest.fn();
  const onCloseUpper = jest.fn();
  await renderComponent(
    <>
      <ExampleSheet onClose={onCloseLower} />
      <ExampleSheet onClose={onCloseUpper} />
    </>,
  );

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() => expect(onCloseUpper).toHaveBeenCalledTimes(1));
  expect(onCloseLower).not.toHaveBeenCalled();
});

it('keeps the native modal mounted when it replaces a menu', async () => {
  function MenuThenSheet() {
    const [overlay, setOverlay] = useState<string | null>('menu');
    const editAction = {
      icon: 'create-outline',
      label: 'Open editor',
      onPress: () => setOverlay('sheet'),
    } as const;
    return (
      <>
        {overlay === 'menu' && (
          <MenuSheet
            title="Menu"
            actions={[editAction]}
            onClose={() => setOverlay(null)}
          />
        )}
        {overlay === 'sheet' && <ExampleSheet />}
      </>
    );
  }
  await renderComponent(<MenuThenSheet />);
  const menuModal = screen.UNSAFE_getByType(Modal).instance;

  await pressButton('Open editor');

  expect(screen.getByRole('heading')).toHaveTextContent('Edit');
  expect(screen.UNSAFE_getByType(Modal).instance === menuModal).toBe(true);
  expect(menuModal).not.toBeNull();
});
