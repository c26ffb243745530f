import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import {
  buildAsset,
  buildAssetDevice,
  buildPage,
} from '../../../support/consoleBuilders';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import { advanceLiveInterval } from '../deviceList/renderDevicesTab';
import { openDeviceDetail } from './openDeviceDetail';

jest.useFakeTimers();

const UPDATE_ROUTE = 'PATCH /devices/:id';

async function openAssetSheet() {
  const context = await openDeviceDetail();
  context.server.setResponse(UPDATE_ROUTE, context.device);
  await pressControl('tab', 'Inventory');
  await pressButton('Edit asset details');
  return context;
}

it('sends only the edited fields, with the values that they replace', async () => {
  const { server } = await openAssetSheet();

  await fillField('Asset tag', ' AT-0042 ');
  await pressButton('Save');

  expect(server.getLastBody(UPDATE_ROUTE)).toEqual({
    asset_tag: 'AT-0042',
    expected_values: { asset_tag: null },
    request_id: expect.any(String),
  });
});

it('shows the saved asset tag', async () => {
  const { server, device, deviceRoute } = await openAssetSheet();
  server.setResponse(deviceRoute, { ...device, asset_tag: 'AT-0042' });

  await fillField('Asset tag', 'AT-0042');
  await pressButton('Save');

  expect(screen.getByLabelText('Asset tag: AT-0042')).toBeOnTheScreen();
});

it("shows another admin's change beside the notes that would replace it", async () => {
  const { server } = await openAssetSheet();
  server.setResponse(
    UPDATE_ROUTE,
    buildErrorResponse(409, 'version_conflict', 'Not saved', {
      notes: 'Another administrator changed this to "Spare".',
    }),
  );

  await fillField('Notes', 'Cracked corner');
  await pressButton('Save');

  expect(screen.getByText(/changed this to "Spare"/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Cracked corner');
});

it('adds the hyphens to a typed date', async () => {
  const { server } = await openAssetSheet();

  await fillField('Warranty end date', '20280131');
  await pressButton('Save');

  expect(server.getLastBody(UPDATE_ROUTE)).toMatchObject({
    warranty_end_date: '2028-01-31',
  });
});

it.each(['20270230', '2027'])('refuses the date %s', async text => {
  const { server } = await openAssetSheet();

  await fillField('Purchase date', text);
  await pressButton('Save');

  expect(screen.getByText('Enter a date as YYYY-MM-DD')).toBeOnTheScreen();
  expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
});

describe('a tag that another device has', () => {
  const MESSAGE = 'Van 3 has this asset tag';

  async function saveConflictingTag() {
    const { server, device } = await openAssetSheet();
    server.setResponse(
      UPDATE_ROUTE,
      buildErrorResponse(409, 'conflict', MESSAGE, { asset_tag: MESSAGE }),
    );
    server.setResponse(
      'GET /assets',
      buildPage([buildAsset({ device: buildAssetDevice() })]),
    );
    server.setResponse('POST /devices/:id/asset-link', device);
    await fillField('Asset tag', 'AS-1017');
    await pressButton('Save');
  }

  it('stays in its field beside the error', async () => {
    await saveConflictingTag();

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Asset tag')).toHaveDisplayValue('AS-1017');
  });

  it('can be linked, which closes the form', async () => {
    await saveConflictingTag();

    await pressButton('Link to AS-1017');
    await pressButton('Link and retire');

    expect(screen.getByText('Linked to AS-1017')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Notes')).toBeNull();
  });

  it('keeps other unsaved edits after it is linked', async () => {
    await saveConflictingTag();
    await fillField('Notes', 'Reset on Monday');

    await pressButton('Link to AS-1017');
    await pressButton('Link and retire');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(
      'Reset on Monday',
    );
  });
});

it("leads to the asset's earlier device", async () => {
  const earlierDevice = buildAssetDevice({ name: 'Van 3', status: 'retired' });
  const { server } = await openDeviceDetail({ asset_devices: [earlierDevice] });
  await pressControl('tab', 'Inventory');

  await pressButton(/Van 3/);

  expect(server.getRequests(`GET /devices/${earlierDevice.id}`)).toHaveLength(
    1,
  );
});

it('keeps typed notes when the device is refetched', async () => {
  const { server, device, deviceRoute } = await openAssetSheet();
  server.setResponse(deviceRoute, { ...device, battery_pct: 3 });
  await fillField('Notes', 'Cracked corner');

  await advanceLiveInterval();

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Cracked corner');
});
