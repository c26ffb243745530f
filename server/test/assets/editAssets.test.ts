import { beforeEach, describe, expect, it } from 'vitest';
import { listDeviceNames } from '../fleet/fixtures';
import { createAdminClient } from '../support/accounts';
import { forceRetireDevice } from '../support/commands';
import { getDeviceDetail, listEvents } from '../support/consoleQueries';
import { createTestServer } from '../support/createTestServer';
import { getData } from '../support/TestClient';
import {
  createAsset,
  editDevice,
  enrollTablet,
  enrollTaggedTablet,
  listAssets,
} from './assetRequests';

let adminClient;

beforeEach(async () => {
  ({ adminClient } = await createTestServer({
    startTime: '2030-03-01T12:00:00Z',
  }));
});

async function listAssetNames(query) {
  return (await listAssets(adminClient, query)).map(asset => asset.name);
}

describe('adding', () => {
  it('puts a new asset in stock', async () => {
    const response = await adminClient.post('/assets', {
      hardware_serial: 'DMPX7',
    });

    expect(response.status).toBe(201);
    expect(response.data).toMatchObject({
      name: 'DMPX7',
      asset_state: 'in_stock',
      device: null,
    });
  });

  it('needs a tag or a hardware serial', async () => {
    const response = await adminClient.post('/assets', { model: 'iPad Air' });

    expect(response.data.field_errors).toEqual({
      asset_tag: 'Enter an asset tag or a hardware serial',
    });
  });

  it('names the asset that already has the hardware serial', async () => {
    await createAsset(adminClient, { hardware_serial: 'DMPX7' });

    const response = await adminClient.post('/assets', {
      hardware_serial: 'dmpx7',
    });

    expect(response.status).toBe(409);
    expect(response.data.field_errors).toEqual({
      hardware_serial: "This hardware serial belongs to the asset 'TAB-7'",
    });
  });

  it("allows another organisation's tag", async () => {
    await createAsset(await createAdminClient(adminClient.server));

    await createAsset(adminClient);

    expect(await listAssetNames()).toEqual(['TAB-7']);
  });

  it('adds one asset for a repeated request', async () => {
    const expectedAsset = await createAsset(adminClient, {
      request_id: 'first',
    });

    expect(await createAsset(adminClient, { request_id: 'first' })).toEqual(
      expectedAsset,
    );
  });

  it('gives every device an asset', async () => {
    const device = await enrollTablet(adminClient);

    expect(await listAssets(adminClient)).toMatchObject([
      {
        name: 'Untagged',
        model: 'iPad Air',
        asset_state: 'in_use',
        device: { id: device.id },
      },
    ]);
  });
});

describe('editing', () => {
  it.each([
    ['hardware_serial', 'DMPX7'],
    ['purchase_date', '2029-01-31'],
    ['warranty_end_date', '2032-01-31'],
    ['cost_centre', 'Logistics'],
    ['phone_number', '+44 7700 900147'],
    ['asset_state', 'in_repair'],
  ])(
    'shows a new %s on the device and in its history',
    async (field, value) => {
      const { asset, device } = await enrollTaggedTablet(adminClient);

      await getData(
        adminClient.patch(`/assets/${asset.id}`, { [field]: value }),
      );

      const [event] = await listEvents(adminClient, device.id);
      expect(event).toMatchObject({ field, new_value: value });
      expect(await getDeviceDetail(adminClient, device.id)).toMatchObject({
        [field]: value,
      });
    },
  );

  it.each([
    ['hardware_serial', 'DMPX7', 'dmpx'],
    ['cost_centre', 'Logistics', 'logis'],
    ['phone_number', '+44 7700 900147', '07700 900 147'],
  ])('finds the device by its %s', async (field, value, search) => {
    await enrollTablet(adminClient, { name: 'Other' });

    await editDevice(adminClient, await enrollTablet(adminClient), {
      [field]: value,
    });

    expect(await listDeviceNames(adminClient, { search })).toEqual(['Van 7']);
  });

  it('clears a date with empty text', async () => {
    const asset = await createAsset(adminClient, {
      purchase_date: '2029-01-31',
    });

    const { data } = await adminClient.patch(`/assets/${asset.id}`, {
      purchase_date: '',
    });

    expect(data.purchase_date).toBeNull();
  });

  it('keeps the only identifier of an asset that never enrolled', async () => {
    const asset = await createAsset(adminClient);

    const response = await adminClient.patch(`/assets/${asset.id}`, {
      asset_tag: null,
    });

    expect(response.status).toBe(422);
  });

  it("does not overwrite another admin's change", async () => {
    const asset = await createAsset(adminClient, { cost_centre: 'Sales' });

    const response = await adminClient.patch(`/assets/${asset.id}`, {
      cost_centre: 'Logistics',
      expected_values: { cost_centre: null },
    });

    expect(response.data.code).toBe('version_conflict');
  });

  it('records the old and new value in Activity', async () => {
    const asset = await createAsset(adminClient, { cost_centre: 'Sales' });

    await adminClient.patch(`/assets/${asset.id}`, {
      ...asset,
      cost_centre: 'Logistics',
    });

    const { items } = await getData(
      adminClient.get('/audit-events', { subject_id: asset.id }),
    );
    expect(items[0].changes).toEqual([
      { field: 'cost_centre', old_value: 'Sales', new_value: 'Logistics' },
    ]);
  });
});

describe('deleting', () => {
  it('removes an asset that never enrolled', async () => {
    const asset = await createAsset(adminClient);

    await getData(adminClient.delete(`/assets/${asset.id}`));

    expect(await listAssets(adminClient)).toEqual([]);
  });

  it('keeps the asset of a retired device', async () => {
    const { asset, device } = await enrollTaggedTablet(adminClient);
    await forceRetireDevice(adminClient, device.id);

    const response = await adminClient.delete(`/assets/${asset.id}`);

    expect(response.status).toBe(409);
  });
});

describe('listing', () => {
  beforeEach(async () => {
    await enrollTaggedTablet(adminClient, { warranty_end_date: '2030-04-01' });
    await createAsset(adminClient, {
      asset_tag: 'TAB-10',
      asset_state: 'in_repair',
      model: 'Galaxy Tab',
    });
  });

  it.each([
    [{}, ['TAB-7', 'TAB-10']],
    [{ is_enrolled: false }, ['TAB-10']],
    [{ is_enrolled: true }, ['TAB-7']],
    [{ asset_state: 'in_repair' }, ['TAB-10']],
    [{ is_warranty_expiring: true }, ['TAB-7']],
    [{ is_warranty_expiring: false }, ['TAB-10']],
    [{ asset_tag: 'tab-7' }, ['TAB-7']],
    [{ search: 'galaxy' }, ['TAB-10']],
    [{ search: '%' }, []],
  ])('applies the filter %j', async (query, expectedNames) => {
    expect(await listAssetNames(query)).toEqual(expectedNames);
  });

  it('counts what the filters list', async () => {
    expect(await getData(adminClient.get('/assets/summary'))).toEqual({
      total: 2,
      never_enrolled: 1,
      warranty_expiring: 1,
      by_state: { in_use: 1, in_stock: 0, in_repair: 1, lost: 0 },
    });
  });
});

it('pages through a search with the exact match first', async () => {
  for (const asset_tag of ['A-TAB-7', 'TAB-7', 'TAB-70']) {
    await createAsset(adminClient, { asset_tag });
  }

  const firstPage = await getData(
    adminClient.get('/assets', { search: 'tab-7', limit: 1 }),
  );
  const laterAssets = await listAssets(adminClient, {
    search: 'tab-7',
    cursor: firstPage.next_cursor,
  });

  expect([...firstPage.items, ...laterAssets].map(asset => asset.name)).toEqual(
    ['TAB-7', 'A-TAB-7', 'TAB-70'],
  );
});
