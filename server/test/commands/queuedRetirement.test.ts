import { describe, expect, it } from 'vitest';
import { lockDeviceAsset } from '../../src/assets/storedAssets';
import { closeEnrollments } from '../../src/deviceState/lifecycle';
import { lockDevices } from '../../src/deviceState/locks';
import { listCommands, sendCommand } from '../support/commands';
import { listAlerts } from '../support/consoleQueries';
import {
  createEnrolledDevice,
  createServerWithDevice,
} from '../support/devices';
import { waitForBlockedQueries } from '../support/waitForBlockedQueries';

it("closes the alert of the employee's unenroll request", async () => {
  const { adminClient, device } = await createServerWithDevice();
  await device.client.post('/unenroll-request');

  await sendCommand(adminClient, device, 'retire');

  expect((await adminClient.get('/alerts')).data.unread_count).toBe(0);
});

it('counts the signed-out devices that it retires at once', async () => {
  const { adminClient, device } = await createServerWithDevice();
  await createEnrolledDevice(adminClient);
  await device.client.post('/auth/logout');

  const response = await adminClient.post('/commands', {
    type: 'retire',
    filter: {},
  });

  expect(response.data).toEqual({ created_count: 2, retired_count: 1 });
});

it('is forced for a lost tablet without a deadlock while that tablet enrolls again', async () => {
  const { adminClient, context, clock, device } =
    await createServerWithDevice();
  await sendCommand(adminClient, device, 'retire');
  let pendingResponse;

  await context.db.transaction().execute(async transaction => {
    await lockDevices(transaction, [device.id]);
    await closeEnrollments(
      transaction,
      [device.id],
      'Enrolled again',
      clock.now(),
    );
    pendingResponse = adminClient.post('/commands', {
      type: 'retire',
      device_ids: [device.id],
      force: true,
      is_lost: true,
    });
    await waitForBlockedQueries(context, 1);
    await lockDeviceAsset(transaction, device.id);
  });

  expect((await pendingResponse).data).toEqual({ created_count: 1 });
});

describe('when another employee enrolls the tablet first', () => {
  async function enrollBeforeRetirement() {
    const server = await createServerWithDevice();
    await sendCommand(server.adminClient, server.device, 'retire');
    await createEnrolledDevice(server.adminClient, {
      serial: server.device.serial,
    });
    return server;
  }

  it('says why it was cancelled', async () => {
    const { adminClient, device } = await enrollBeforeRetirement();

    expect(await listCommands(adminClient, device)).toMatchObject([
      {
        state: 'cancelled',
        cancellation_reason: 'The tablet was enrolled again',
      },
    ]);
  });

  it('alerts the admins', async () => {
    const { adminClient, device } = await enrollBeforeRetirement();

    const [alert] = await listAlerts(adminClient);
    expect(alert).toMatchObject({
      type: 'retirement_cancelled',
      device_id: device.id,
    });
  });
});
