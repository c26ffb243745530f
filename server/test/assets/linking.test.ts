import { beforeEach, describe, expect, it } from 'vitest';
import { listDeviceNames } from '../fleet/fixtures';
import { forceRetireDevice } from '../support/commands';
import {
  getDeviceDetail,
  listAlerts,
  listAuditEvents,
  listEventsOfType,
} from '../support/consoleQueries';
import { createTestServer } from '../support/createTestServer';
import { assignPolicy, createPolicy } from '../support/policies';
import {
  createAsset,
  editDevice,
  enrollTablet,
  enrollTaggedTablet,
  listAssets,
} from './assetRequests';

let adminClient;

beforeEach(async () => {
  ({ adminClient } = await createTestServer());
});

function enrollResetTablet() {
  return enrollTablet(adminClient, {
    name: 'Reset tablet',
    asset_tag: 'tab-7',
  });
}

function sendLink(device, asset, fields) {
  return adminClient.post(`/devices/${device.id}/asset-link`, {
    asset_id: asset.id,
    ...fields,
  });
}

async function expectUnlinked(device, expectedCause) {
  expect(await getDeviceDetail(adminClient, device.id)).toMatchObject({
    asset_tag: null,
    claimed_asset_tag: 'tab-7',
  });
  expect(await listAlerts(adminClient)).toMatchObject([
    {
      type: 'asset_tag_unlinked',
      device_id: device.id,
      body: expect.stringContaining(expectedCause),
    },
  ]);
}

describe('a tag at enrollment', () => {
  it('links an asset in stock and puts it in use', async () => {
    const asset = await createAsset(adminClient);

    const device = await enrollResetTablet();

    expect(await listAssets(adminClient)).toMatchObject([
      { id: asset.id, asset_state: 'in_use', device: { id: device.id } },
    ]);
    expect(await listAlerts(adminClient)).toEqual([]);
  });

  it('makes the device searchable by it', async () => {
    await enrollTaggedTablet(adminClient);

    expect(await listDeviceNames(adminClient, { search: 'TAB-7' })).toEqual([
      'Van 7',
    ]);
  });

  it('alerts when it is unknown', async () => {
    await expectUnlinked(await enrollResetTablet(), 'is not in the register');
  });

  it('alerts when its asset is lost', async () => {
    await createAsset(adminClient, { asset_state: 'lost' });

    await expectUnlinked(await enrollResetTablet(), "the lost asset 'TAB-7'");
  });

  it('alerts when an active device has it', async () => {
    await enrollTaggedTablet(adminClient);

    await expectUnlinked(await enrollResetTablet(), "the device 'Van 7'");
  });

  it('links only one of two tablets that claim it at once', async () => {
    await createAsset(adminClient);

    await Promise.all([enrollResetTablet(), enrollResetTablet()]);

    expect(await listAssets(adminClient, { is_enrolled: true })).toMatchObject([
      { name: 'TAB-7' },
      { name: 'Untagged' },
    ]);
  });

  it('does not move a tagged device to another asset', async () => {
    const { asset, device } = await enrollTaggedTablet(adminClient);
    await createAsset(adminClient, { asset_tag: 'TAB-8' });

    await enrollTablet(adminClient, {
      serial: device.serial,
      asset_tag: 'TAB-8',
    });

    expect(await getDeviceDetail(adminClient, device.id)).toMatchObject({
      asset_id: asset.id,
      claimed_asset_tag: 'TAB-8',
    });
  });

  it("grants none of the earlier device's policies", async () => {
    const { device: oldDevice } = await enrollTaggedTablet(adminClient);
    await assignPolicy(
      adminClient,
      (await createPolicy(adminClient)).id,
      oldDevice.id,
    );
    await forceRetireDevice(adminClient, oldDevice.id);

    const device = await enrollResetTablet();

    expect(await getDeviceDetail(adminClient, device.id)).toMatchObject({
      asset_tag: 'TAB-7',
      policies: [],
    });
  });
});

describe('after a factory reset of a retired tablet', () => {
  let oldDevice;
  let device;

  beforeEach(async () => {
    ({ device: oldDevice } = await enrollTaggedTablet(adminClient));
    await forceRetireDevice(adminClient, oldDevice.id);
    device = await enrollResetTablet();
  });

  it('leads from each device to the other', async () => {
    expect(
      (await getDeviceDetail(adminClient, device.id)).asset_devices,
    ).toMatchObject([{ id: oldDevice.id, status: 'retired' }]);
    expect(
      (await getDeviceDetail(adminClient, oldDevice.id)).asset_devices,
    ).toMatchObject([{ id: device.id }]);
  });

  it('leaves the asset with the new device when the old one enrolls again', async () => {
    await enrollTablet(adminClient, { serial: oldDevice.serial });

    expect(await listAssets(adminClient)).toMatchObject([
      { name: 'TAB-7', device: { id: device.id } },
      { name: 'Untagged', device: { id: oldDevice.id } },
    ]);
  });

  it('returns the asset to the old device once the new one is retired', async () => {
    await forceRetireDevice(adminClient, device.id);

    await enrollTablet(adminClient, { serial: oldDevice.serial });

    expect(await listAssets(adminClient)).toMatchObject([
      { name: 'TAB-7', device: { id: oldDevice.id } },
    ]);
  });

  it('gives the asset back to the old device when a mistyped tag is corrected', async () => {
    await createAsset(adminClient, { asset_tag: 'TAB-8' });

    await editDevice(adminClient, device, { asset_tag: 'TAB-8' });

    expect(await listAssets(adminClient)).toMatchObject([
      { name: 'TAB-7', device: { id: oldDevice.id } },
      { name: 'TAB-8', device: { id: device.id } },
    ]);
  });
});

describe('a tag that an admin sets', () => {
  it('joins what both records knew', async () => {
    const asset = await createAsset(adminClient, { hardware_serial: 'DMPX7' });
    const device = await editDevice(
      adminClient,
      await enrollTablet(adminClient),
      { cost_centre: 'Logistics' },
    );

    await editDevice(adminClient, device, { ...device, asset_tag: 'TAB-7' });

    expect(await listAssets(adminClient)).toMatchObject([
      {
        id: asset.id,
        hardware_serial: 'DMPX7',
        cost_centre: 'Logistics',
        device: { id: device.id },
      },
    ]);
  });

  it('names the active device that has it', async () => {
    await enrollTaggedTablet(adminClient);
    const device = await enrollTablet(adminClient, { name: 'Van 8' });

    const response = await adminClient.patch(`/devices/${device.id}`, {
      asset_tag: 'TAB-7',
    });

    expect(response.status).toBe(409);
    expect(response.data.field_errors).toEqual({
      asset_tag: "This asset tag belongs to the device 'Van 7'",
    });
  });

  it('closes the alert about an unknown tag', async () => {
    const device = await enrollResetTablet();

    const detail = await editDevice(adminClient, device, {
      asset_tag: 'TAB-7',
    });

    expect(detail.claimed_asset_tag).toBeNull();
    expect(await listAlerts(adminClient)).toMatchObject([
      { read_at: expect.any(String) },
    ]);
  });
});

describe('relinking', () => {
  it('links the new device and retires the old one in one action', async () => {
    const { asset, device: oldDevice } = await enrollTaggedTablet(adminClient);
    const device = await enrollResetTablet();

    const { data } = await sendLink(device, asset, {
      retire_device_id: oldDevice.id,
    });

    expect(data).toMatchObject({
      asset_id: asset.id,
      claimed_asset_tag: null,
      asset_devices: [{ id: oldDevice.id, status: 'retired' }],
    });
  });

  it('names the retired device in Activity', async () => {
    const { asset, device: oldDevice } = await enrollTaggedTablet(adminClient);
    await editDevice(adminClient, oldDevice, { name: 'Van 7' });

    await sendLink(await enrollResetTablet(), asset, {
      retire_device_id: oldDevice.id,
    });

    const [event] = await listAuditEvents(adminClient);
    expect(event.changes).toContainEqual({
      field: 'retired_device',
      old_value: null,
      new_value: 'Van 7',
    });
  });

  it('retires no device that the admin did not confirm', async () => {
    const { asset, device: oldDevice } = await enrollTaggedTablet(adminClient);

    const response = await sendLink(await enrollResetTablet(), asset);

    expect(response.data.code).toBe('target_changed');
    expect((await getDeviceDetail(adminClient, oldDevice.id)).status).toBe(
      'enrolled',
    );
  });

  it('puts a lost asset back in use', async () => {
    const asset = await createAsset(adminClient, { asset_state: 'lost' });

    const { data } = await sendLink(await enrollResetTablet(), asset);

    expect(data).toMatchObject({ asset_id: asset.id, asset_state: 'in_use' });
  });

  it("is recorded in the device's history", async () => {
    const device = await enrollTablet(adminClient);

    await sendLink(device, await createAsset(adminClient));

    expect(
      await listEventsOfType(adminClient, device.id, 'asset_linked'),
    ).toMatchObject([
      { subject: 'TAB-7', actor: { display_name: 'Test Admin' } },
    ]);
  });
});
