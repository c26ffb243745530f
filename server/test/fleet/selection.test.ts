import { MAX_TARGET_DEVICE_IDS } from '@tabard/contract';
import { expect, it } from 'vitest';
import { forceRetireDevice } from '../support/commands';
import { createTestServer } from '../support/createTestServer';
import { createNamedDevice, insertDevices } from './fixtures';

it('lists the ids that a filter selects', async () => {
  const { adminClient } = await createTestServer();
  const device = await createNamedDevice(adminClient, 'Kiosk');
  await createNamedDevice(adminClient, 'Van');

  const { data } = await adminClient.get('/devices/ids', { search: 'kiosk' });

  expect(data).toEqual({ device_count: 1, device_ids: [device.id] });
});

it('only counts more devices than a target can list', async () => {
  const { adminClient } = await createTestServer();
  await insertDevices(adminClient, MAX_TARGET_DEVICE_IDS + 1);

  const { data } = await adminClient.get('/devices/ids');

  expect(data).toEqual({
    device_count: MAX_TARGET_DEVICE_IDS + 1,
    device_ids: null,
  });
});

it('names the devices of a target, and those that were retired meanwhile', async () => {
  const { adminClient } = await createTestServer();
  const device = await createNamedDevice(adminClient, 'Kiosk');
  const retiredDevice = await createNamedDevice(adminClient, 'Van');
  await forceRetireDevice(adminClient, retiredDevice.id);

  const { data } = await adminClient.post('/devices/target-preview', {
    device_ids: [device.id, retiredDevice.id],
  });

  expect(data).toEqual({
    device_count: 1,
    device_names: ['Kiosk'],
    retired_devices: [{ id: retiredDevice.id, name: 'Van' }],
  });
});
