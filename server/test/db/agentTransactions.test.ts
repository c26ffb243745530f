import { expect, it } from 'vitest';
import { cancelActionItems } from '../../src/actions/cancelActionItems';
import { MAX_AGENT_TRANSACTIONS } from '../../src/db/agentTransactions';
import { POOL_OPTIONS } from '../../src/db/pools';
import { lockDevices } from '../../src/devices/lockDevices';
import { createServerWithRecords } from '../support/routeScenario';
import { sendValidRequest } from '../support/validRequests';
import { waitForBlockedQueries } from '../support/waitForBlockedQueries';

/** Lists the devices while twice as many calls of `sendWrite` as the pool holds wait for a bulk action. */
async function listDevicesDuringWrites(
  { adminClient, context, records },
  sendWrite,
) {
  const deviceIds = [records.device.id];
  let pendingWrites;
  const response = await context.db.transaction().execute(async transaction => {
    await lockDevices(transaction, deviceIds);
    await cancelActionItems(transaction, deviceIds, records.now);
    pendingWrites = Array.from(
      { length: 2 * POOL_OPTIONS.general.size },
      sendWrite,
    );
    await waitForBlockedQueries(context, MAX_AGENT_TRANSACTIONS);
    return adminClient.get('/devices');
  });
  await Promise.all(pendingWrites);
  return response;
}

it.each([
  'POST /checkin',
  'POST /actions/:id/state',
  'POST /messages/:id/read',
  'POST /unenroll-request',
  'GET /payloads/:id/file',
  'POST /payloads/:id/download-url',
  'GET /downloads/:id',
])('serves the console while %s waits for a bulk action', async route => {
  const server = await createServerWithRecords();
  const { records } = server;

  const response = await listDevicesDuringWrites(server, () =>
    sendValidRequest(records.device.client, route, records),
  );

  expect(response.status).toBe(200);
});

it('serves the console while re-enrollments wait for a bulk action', async () => {
  const server = await createServerWithRecords();
  const { code, device } = server.records;

  const response = await listDevicesDuringWrites(server, () =>
    device.client.post('/enroll', { code, serial: device.serial }),
  );

  expect(response.status).toBe(200);
});
