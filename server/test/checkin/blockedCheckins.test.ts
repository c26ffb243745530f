import { expect, it } from 'vitest';
import { POOL_SIZE } from '../../src/db/database';
import { lockDevices } from '../../src/devices/lockDevices';
import { createServerWithDevice } from '../support/devices';
import { waitForBlockedQueries } from '../support/waitForBlockedQueries';

it('serves the console while more check-ins than the pool holds wait for a bulk action', async () => {
  const { adminClient, context, device } = await createServerWithDevice();
  let pendingCheckins;

  const response = await context.db.transaction().execute(async transaction => {
    await lockDevices(transaction, [device.id]);
    pendingCheckins = Array.from({ length: 2 * POOL_SIZE }, () =>
      device.checkIn(),
    );
    await waitForBlockedQueries(context, 12);
    return adminClient.get('/devices');
  });
  await Promise.all(pendingCheckins);

  expect(response.status).toBe(200);
});
