import { expect, it } from 'vitest';
import { recordDeviceEvents } from '../../src/deviceState/deviceEvents';
import { lockDevices } from '../../src/deviceState/locks';
import { applyImport } from '../imports/importRequests';
import { generateCredentials } from '../support/accounts';
import {
  createEnrolledDevice,
  createServerWithDevice,
} from '../support/devices';
import { waitForBlockedQueries } from '../support/waitForBlockedQueries';

it("changes an e-mail address while the member's tablet records an event", async () => {
  const { adminClient, context, clock, device } =
    await createServerWithDevice();
  const userId = device.client.account.user_id;
  let pendingResponse;

  await context.db.transaction().execute(async transaction => {
    await lockDevices(transaction, [device.id]);
    pendingResponse = adminClient.patch(`/members/${userId}`, {
      email: generateCredentials().email,
    });
    await waitForBlockedQueries(context, 1);
    await recordDeviceEvents(
      transaction,
      [
        {
          device_id: device.id,
          type: 'payload_installed',
          actor_user_id: userId,
        },
      ],
      clock.now(),
    );
  });

  expect((await pendingResponse).status).toBe(200);
});

it('imports new names while a bulk action is locking their devices', async () => {
  const { adminClient, context } = await createServerWithDevice();
  const devices = await Promise.all(
    Array.from({ length: 10 }, () => createEnrolledDevice(adminClient)),
  );
  const [firstId, ...remainingIds] = devices.map(device => device.id).sort();
  const lines = [
    'email,display_name',
    ...devices.map(device => `${device.client.account.email},New Name`),
  ];
  let pendingResult;

  await context.db.transaction().execute(async transaction => {
    await lockDevices(transaction, [firstId]);
    pendingResult = applyImport(adminClient, 'members', lines);
    await waitForBlockedQueries(context, 1);
    await lockDevices(transaction, remainingIds);
  });

  expect((await pendingResult).counts.changed).toBe(10);
});
