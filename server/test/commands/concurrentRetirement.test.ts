import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { enrollTablet, enrollTaggedTablet } from '../assets/assetRequests';
import { createMemberClient } from '../support/accounts';
import { getDeviceDetail } from '../support/consoleQueries';
import { createTestServer } from '../support/createTestServer';
import {
  createEnrollmentCode,
  createServerWithDevice,
} from '../support/devices';
import { getData } from '../support/TestClient';
import { runOverlappingRequests } from '../support/waitForBlockedQueries';

function queueRetirement(adminClient, device) {
  return getData(
    adminClient.post('/commands', { type: 'retire', device_ids: [device.id] }),
  );
}

function retireAsLost(adminClient, device) {
  return getData(
    adminClient.post('/commands', {
      type: 'retire',
      device_ids: [device.id],
      force: true,
      is_lost: true,
    }),
  );
}

it('retires a lost tablet at once while another request queues its retirement', async () => {
  const { adminClient, context, device } = await createServerWithDevice();

  await runOverlappingRequests(
    context,
    sql`LOCK TABLE audit_event_subjects IN SHARE MODE`,
    () => queueRetirement(adminClient, device),
    () => retireAsLost(adminClient, device),
  );

  expect((await getDeviceDetail(adminClient, device.id)).status).toBe(
    'retired',
  );
});

it('retires a lost tablet whose new enrollment is about to commit', async () => {
  const { adminClient, context, device } = await createServerWithDevice();
  const { code } = await createEnrollmentCode(adminClient);
  const memberClient = await createMemberClient(adminClient);

  await runOverlappingRequests(
    context,
    sql`SELECT FROM enrollment_codes WHERE code = ${code} FOR UPDATE`,
    () =>
      getData(memberClient.post('/enroll', { code, serial: device.serial })),
    () => retireAsLost(adminClient, device),
  );

  expect((await getDeviceDetail(adminClient, device.id)).status).toBe(
    'retired',
  );
});

it('retires the old device of a relinked asset while another request queues its retirement', async () => {
  const { adminClient, context } = await createTestServer();
  const { asset, device: oldDevice } = await enrollTaggedTablet(adminClient);
  const newDevice = await enrollTablet(adminClient);

  await runOverlappingRequests(
    context,
    sql`LOCK TABLE audit_event_subjects IN SHARE MODE`,
    () => queueRetirement(adminClient, oldDevice),
    () =>
      getData(
        adminClient.post(`/devices/${newDevice.id}/asset-link`, {
          asset_id: asset.id,
          retire_device_id: oldDevice.id,
        }),
      ),
  );

  expect((await getDeviceDetail(adminClient, oldDevice.id)).status).toBe(
    'retired',
  );
});
