import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import { advanceLiveInterval, openDeviceDetail } from './openDeviceDetail';

jest.useFakeTimers();

const UPDATE_ROUTE = 'PATCH /devices/:id';

async function openAssetSheet() {
  const context = await openDeviceDetail();
  context.server.setResponse(UPDATE_ROUTE, context.device);
  await pressControl('tab', 'Inventory');
  await pressButton('Edit asset details');
  return context;
}

it('sends only the edited asset fields', async () => {
  const { server } = await openAssetSheet();

  await fillField('Asset tag', ' AT-0042 ');
  await pressButton('Save');

  expect(server.getLastBody(UPDATE_ROUTE)).toEqual({ asset_tag: 'AT-0042' });
});

it('shows the saved asset tag', async () => {
  const { server, device, deviceRoute } = await openAssetSheet();
  server.setResponse(deviceRoute, { ...device, asset_tag: 'AT-0042' });

  await fillField('Asset tag', 'AT-0042');
  await pressButton('Save');

  expect(screen.getByLabelText('Asset tag: AT-0042')).toBeOnTheScreen();
});

it('keeps a duplicate asset tag in its field beside the error', async () => {
  const { server } = await openAssetSheet();
  const message = 'Another device has this asset tag';
  server.setResponse(
    UPDATE_ROUTE,
    buildErrorResponse(409, 'conflict', message, { asset_tag: message }),
  );

  await fillField('Asset tag', 'AT-0042');
  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Asset tag')).toHaveDisplayValue('AT-0042');
});

it('keeps typed notes when the device is refetched', async () => {
  const { server, device, deviceRoute } = await openAssetSheet();
  server.setResponse(deviceRoute, { ...device, battery_pct: 3 });
  await fillField('Notes', 'Cracked corner');

  await advanceLiveInterval();

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Cracked corner');
});
