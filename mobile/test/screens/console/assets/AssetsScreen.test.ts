import type { Asset } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import {
  buildAsset,
  buildAssetDevice,
  buildAssetSummary,
  buildPage,
} from '../../../support/consoleBuilders';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../support/interactions';
import {
  advanceLiveInterval,
  getLastQuery,
  renderDevicesTab,
} from '../deviceList/renderDevicesTab';

jest.useFakeTimers();

const SPARE_ASSET = buildAsset({
  model: 'ET40',
  warranty_end_date: '2028-01-31',
});

async function openAssets(assets: Asset[] = [SPARE_ASSET]) {
  const tablet = await renderDevicesTab(server => {
    server.setResponse('GET /assets', buildPage(assets));
    server.setResponse(
      'GET /assets/summary',
      buildAssetSummary({ total: 4, never_enrolled: 4 }),
    );
  });
  await pressButton('Assets');
  return tablet;
}

it('opens on the assets that never enrolled', async () => {
  const { server } = await openAssets();

  expect(
    screen.getByRole('radio', { name: 'Never enrolled · 4' }),
  ).toBeChecked();
  expect(getLastQuery(server, 'GET /assets')).toEqual({ is_enrolled: 'false' });
});

it.each([
  [/^Lost/, { asset_state: 'lost' }],
  [/^In repair/, { asset_state: 'in_repair' }],
  [/^In stock/, { asset_state: 'in_stock' }],
  [/^Warranty ending/, { is_warranty_expiring: 'true' }],
  [/^All/, {}],
])('filters by %s', async (label, expectedQuery) => {
  const { server } = await openAssets();

  await pressControl('radio', label);

  expect(getLastQuery(server, 'GET /assets')).toEqual(expectedQuery);
});

it('searches the whole register', async () => {
  const { server } = await openAssets();

  await fillField('Search assets', '1017');
  await advanceLiveInterval();

  expect(getLastQuery(server, 'GET /assets')).toEqual({ search: '1017' });
});

it('describes an asset in its row', async () => {
  await openAssets();

  expect(screen.getByRole('button', { name: /AS-1017/ })).toHaveTextContent(
    /Never enrolled · ET40.*In stock.*Warranty to 31 Jan 2028/,
  );
});

it("opens an enrolled asset on its device's screen", async () => {
  const device = buildAssetDevice();
  const { server } = await openAssets([buildAsset({ device })]);

  await pressButton(/AS-1017/);

  expect(server.getRequests(`GET /devices/${device.id}`)).toHaveLength(1);
});

it('adds an asset as in stock', async () => {
  const { server } = await openAssets();
  await pressButton('Add asset');

  await fillField('Asset tag', 'AS-2000');
  await pressButton('Add');

  expect(server.getLastBody('POST /assets')).toMatchObject({
    asset_tag: 'AS-2000',
    asset_state: 'in_stock',
  });
});

it('refuses an asset without a tag or a serial', async () => {
  const { server } = await openAssets();
  await pressButton('Add asset');

  await pressButton('Add');

  expect(
    screen.getByText('Enter an asset tag or a hardware serial'),
  ).toBeOnTheScreen();
  expect(server.getRequests('POST /assets')).toEqual([]);
});

it('sends only the edited fields of an asset', async () => {
  const { server } = await openAssets();
  await pressButton(/AS-1017/);
  await pressButton('Edit');

  await fillField('Cost centre', 'Logistics');
  await pressButton('Save');

  expect(server.getLastBody(`PATCH /assets/${SPARE_ASSET.id}`)).toEqual({
    cost_centre: 'Logistics',
    expected_values: { cost_centre: null },
    request_id: expect.any(String),
  });
});

it('deletes an asset after a confirmation', async () => {
  const { server } = await openAssets();
  server.setResponse('DELETE /assets/:id');
  await pressButton(/AS-1017/);

  await pressButton('Delete');
  await pressButton('Delete asset');

  expect(server.getRequests(`DELETE /assets/${SPARE_ASSET.id}`)).toHaveLength(
    1,
  );
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('reports a deletion on Retry after its response was lost', async () => {
  const { server } = await openAssets();
  await pressButton(/AS-1017/);
  await pressButton('Delete');
  server.setFault('DELETE /assets/:id', 'lost_response', 1);
  server.setResponse('GET /assets', buildPage([]));
  await pressButton('Delete asset');

  await pressButton('Retry');

  expect(screen.getByText('AS-1017 deleted')).toBeOnTheScreen();
});

it('says that an empty register has no assets', async () => {
  const { server } = await openAssets([]);
  server.setResponse('GET /assets/summary', buildAssetSummary({ total: 0 }));

  await advanceLiveInterval();

  expect(screen.getByText('No assets yet')).toBeOnTheScreen();
});
