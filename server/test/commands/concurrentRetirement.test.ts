import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { enrollTablet, enrollTaggedTablet } from '../assets/assetRequests';
import { sendCommand } from '../support/commands';
import { getDeviceDetail } from '../support/consoleQueries';
import { createTestServer } from '../support/createTestServer';
import { createServerWithDevice } from '../support/devices';
import { getData } from '../support/TestClient';
import {
  runDuringEnrollment,
  runOverlappingRequests,
} from '../support/waitForBlockedQueries';

function retireAsLost(adminClient, device) {
  return sendCommand(adminClient, device, 'retire', {
    force: true,
    is_lost: true,
  });
}

it('retires a lost tablet at once while another request queues its retirement', async () => {
  const { adminClient, context, device } = await createServerWithDevice();

  await runOverlappingRequests(
    context,
    sql`LOCK TABLE audit_event_subjects IN SHARE MODE`,
    () => sendCommand(adminClient, device, 'retire'),
    () => retireAsLost(adminClient, device),
  );

  expect((await getDeviceDetail(adminClient, device.id)).status).toBe(
    'retired',
  );
});

it('retires a lost tablet whose new enrollment is about to commit', async () => {
  const server = await createServerWithDevice();
  const { adminClient, device } = server;

  await runDuringEnrollment(server, () => retireAsLost(adminClient, device));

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
    () => sendCommand(adminClient, oldDevice, 'retire'),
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
