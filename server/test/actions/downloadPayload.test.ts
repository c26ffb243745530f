import { hash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { createEnrolledDevice } from '../support/devices';
import { unassignPolicy, WIFI } from '../support/policies';
import {
  createCertificateScenario,
  createPolicyScenario,
} from '../support/policyScenario';

it.each([
  ['ios', 'application/x-apple-aspen-config', 'wifi-r-d-sud.mobileconfig'],
  ['android', 'application/json', 'wifi-r-d-sud.json'],
])(
  'serves the %s file as %s with its sha256',
  async (platform, contentType, fileName) => {
    const { device, item } = await createPolicyScenario(
      { wifi: { ...WIFI, ssid: '../R&D "Süd"' } },
      { platform },
    );

    const { headers, bytes } = await device.client.get(
      `/payloads/${item.payload.id}/file`,
    );

    expect(headers).toMatchObject({
      'content-type': contentType,
      'content-disposition': `inline; filename="${fileName}"`,
    });
    expect(item.payload).toMatchObject({
      file_name: fileName,
      sha256: hash('sha256', bytes),
    });
  },
);

it('records the time of the first download', async () => {
  const { context, clock, device, item } = await createPolicyScenario();
  const expectedTime = clock.now().toISOString();

  await device.client.get(`/payloads/${item.payload.id}/file`);
  clock.advanceTime(MINUTE_MS);
  await device.client.get(`/payloads/${item.payload.id}/file`);

  const rows = await context.db
    .selectFrom('action_items')
    .select('downloaded_at')
    .where('id', '=', item.id)
    .execute();
  expect(rows).toEqual([{ downloaded_at: expectedTime }]);
});

describe.each([
  ['GET', 'file'],
  ['POST', 'download-url'],
])('%s /payloads/:id/%s', (method, resource) => {
  function requestPayload(device, item) {
    return device.client.request(
      method,
      `/payloads/${item.payload.id}/${resource}`,
    );
  }

  it('returns 404 to a tablet without an item for the payload', async () => {
    const { adminClient, item } = await createPolicyScenario();
    const otherDevice = await createEnrolledDevice(adminClient);

    const response = await requestPayload(otherDevice, item);

    expect(response.status).toBe(404);
  });

  it('returns 404 after the policy is unassigned', async () => {
    const { adminClient, policy, device, item } = await createPolicyScenario();
    await unassignPolicy(adminClient, policy.id, device.id);

    const response = await requestPayload(device, item);

    expect(response.status).toBe(404);
  });

  it('returns 404 for an expired certificate', async () => {
    const { clock, device, item } = await createCertificateScenario(MINUTE_MS);
    clock.advanceTime(MINUTE_MS);

    const response = await requestPayload(device, item);

    expect(response.status).toBe(404);
  });
});
