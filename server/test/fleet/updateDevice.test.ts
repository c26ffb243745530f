import { expect, it } from 'vitest';
import { createAdminClient } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';
import { getData } from '../support/TestClient';
import { createNamedDevice } from './fixtures';

const ASSET_FIELDS = {
  name: 'Dock 1',
  asset_tag: 'IT-0042',
  notes: 'Cracked corner',
};

async function createEditedDevice(adminClient) {
  const device = await createNamedDevice(adminClient, 'Reported name');
  await getData(adminClient.patch(`/devices/${device.id}`, ASSET_FIELDS));
  return device;
}

it('keeps the edited fields after a check-in', async () => {
  const { adminClient } = await createTestServer();
  const device = await createEditedDevice(adminClient);

  await device.checkIn({ inventory: { ...device.inventory, name: 'iPad' } });

  const { data } = await adminClient.get(`/devices/${device.id}`);
  expect(data).toMatchObject(ASSET_FIELDS);
});

it('leaves omitted fields unchanged', async () => {
  const { adminClient } = await createTestServer();
  const device = await createEditedDevice(adminClient);

  const { data } = await adminClient.patch(`/devices/${device.id}`, {
    notes: 'Repaired',
  });

  expect(data).toMatchObject({ ...ASSET_FIELDS, notes: 'Repaired' });
});

it.each([null, '', '  '])(
  'clears the fields that are set to %j',
  async value => {
    const { adminClient } = await createTestServer();
    const device = await createEditedDevice(adminClient);

    const { data } = await adminClient.patch(`/devices/${device.id}`, {
      name: value,
      asset_tag: value,
      notes: value,
    });

    expect(data).toMatchObject({
      name: 'Reported name',
      asset_tag: null,
      notes: null,
    });
  },
);

it("refuses another device's asset tag, whatever the case", async () => {
  const { adminClient } = await createTestServer();
  await createEditedDevice(adminClient);
  const device = await createNamedDevice(adminClient, 'Second');

  const response = await adminClient.patch(`/devices/${device.id}`, {
    asset_tag: 'it-0042',
  });

  expect(response.status).toBe(409);
  expect(response.data.field_errors).toEqual({
    asset_tag: "This asset tag belongs to the device 'Dock 1'",
  });
});

it('accepts an asset tag that another organisation uses', async () => {
  const { adminClient } = await createTestServer();
  await createEditedDevice(await createAdminClient(adminClient.server));
  const device = await createNamedDevice(adminClient, 'Tablet');

  const response = await adminClient.patch(
    `/devices/${device.id}`,
    ASSET_FIELDS,
  );

  expect(response.status).toBe(200);
});

it('sends a new name to a tablet that was up to date', async () => {
  const { adminClient } = await createTestServer();
  const device = await createNamedDevice(adminClient, 'Tablet');
  const { sync_version } = await device.checkIn();

  await adminClient.patch(`/devices/${device.id}`, { name: 'Dock 1' });

  const view = await device.checkIn({ sync_version });
  expect(view.device.name).toBe('Dock 1');
});

it('does not send the notes to the tablet', async () => {
  const { adminClient } = await createTestServer();
  const device = await createEditedDevice(adminClient);

  const view = await device.checkIn();

  expect(JSON.stringify(view)).not.toContain(ASSET_FIELDS.notes);
});

it("does not overwrite another admin's notes", async () => {
  const { adminClient } = await createTestServer();
  const device = await createEditedDevice(adminClient);

  const { data } = await adminClient.patch(`/devices/${device.id}`, {
    notes: 'Repaired',
    expected_values: { notes: null },
  });

  expect(data).toMatchObject({
    code: 'version_conflict',
    field_errors: { notes: expect.stringContaining('Cracked corner') },
  });
});

it('saves a field that still has its expected value', async () => {
  const { adminClient } = await createTestServer();
  const device = await createEditedDevice(adminClient);

  const { data } = await adminClient.patch(`/devices/${device.id}`, {
    cost_centre: 'Sales',
    expected_values: { cost_centre: null },
  });

  expect(data).toMatchObject({ ...ASSET_FIELDS, cost_centre: 'Sales' });
});
