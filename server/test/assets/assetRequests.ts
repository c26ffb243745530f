import { randomUUID } from 'node:crypto';
import { createMemberClient } from '../support/accounts';
import { createEnrollmentCode } from '../support/devices';
import { getData } from '../support/TestClient';

export function createAsset(adminClient, fields = {}) {
  return getData(
    adminClient.post('/assets', { asset_tag: 'TAB-7', ...fields }),
  );
}

export async function listAssets(adminClient, query) {
  return (await getData(adminClient.get('/assets', query))).items;
}

export function editDevice(adminClient, device, fields) {
  return getData(adminClient.patch(`/devices/${device.id}`, fields));
}

/** Enrolls as a new employee with a new code, and resolves to the response. */
export async function sendEnrollment(
  adminClient,
  { name = 'Van 7', ...fields } = {},
) {
  const { code } = await createEnrollmentCode(adminClient);
  const client = await createMemberClient(adminClient);
  const inventory = { name, platform: 'ios', model: 'iPad Air' };
  return client.post('/enroll', {
    code,
    serial: randomUUID(),
    inventory,
    ...fields,
  });
}

export async function enrollTablet(adminClient, fields) {
  return (await getData(sendEnrollment(adminClient, fields))).device;
}

/** Adds the asset TAB-7 and enrolls its tablet. */
export async function enrollTaggedTablet(adminClient, assetFields) {
  const asset = await createAsset(adminClient, assetFields);
  return {
    asset,
    device: await enrollTablet(adminClient, { asset_tag: asset.asset_tag }),
  };
}
