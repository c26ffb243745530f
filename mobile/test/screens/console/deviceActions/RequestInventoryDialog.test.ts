import { screen } from '@testing-library/react-native';
import { RequestInventoryDialog } from '../../../../src/screens/console/deviceActions/RequestInventoryDialog';
import { buildDeviceListItem } from '../../../support/consoleBuilders';
import { pressButton } from '../../../support/interactions';
import { renderDeviceAction, TARGET } from './renderDeviceAction';

jest.useFakeTimers();

it('asks with the device count', async () => {
  await renderDeviceAction(RequestInventoryDialog);

  expect(
    screen.getByText('Request inventory from 12 devices?'),
  ).toBeOnTheScreen();
});

it('names the devices', async () => {
  await renderDeviceAction(RequestInventoryDialog);

  expect(screen.getByText('Van 1, Van 2, Van 3 and 9 more')).toBeOnTheScreen();
});

it('says that a device retired after it was selected', async () => {
  await renderDeviceAction(RequestInventoryDialog, server =>
    server.setResponse('POST /devices/target-preview', {
      device_count: 11,
      device_names: ['Van 1'],
      retired_devices: [buildDeviceListItem()],
    }),
  );

  expect(screen.getByText(/^1 selected device is retired/)).toBeOnTheScreen();
});

it('sends an inventory command to the target', async () => {
  const { server, onDone } = await renderDeviceAction(RequestInventoryDialog);
  server.setResponse('POST /commands', { created_count: 12 });

  await pressButton('Request');

  expect(server.getLastBody('POST /commands')).toMatchObject({
    ...TARGET,
    type: 'inventory',
  });
  expect(onDone).toHaveBeenCalled();
});

it('says so when every device already has an open request', async () => {
  const { server } = await renderDeviceAction(RequestInventoryDialog);
  server.setResponse('POST /commands', { created_count: 0 });

  await pressButton('Request');

  expect(screen.getByText('Inventory is already requested')).toBeOnTheScreen();
});

it('stays open with the error when the server fails', async () => {
  const { server, onDone, onClose } = await renderDeviceAction(
    RequestInventoryDialog,
  );
  server.setFault('POST /commands', 500);

  await pressButton('Request');

  expect(
    screen.getByText('The server had a problem. Try again.'),
  ).toBeOnTheScreen();
  expect(onDone).not.toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});
