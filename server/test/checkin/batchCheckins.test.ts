import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import {
  createEnrolledDevice,
  createServerWithDevice,
} from '../support/devices';

it('answers the other check-ins of a batch when one fails in the database', async () => {
  const { adminClient, context, device } = await createServerWithDevice();
  const failingDevice = await createEnrolledDevice(adminClient);
  await sql`ALTER TABLE devices ADD CHECK (wifi_ssid <> 'Refused')`.execute(
    context.db,
  );
  failingDevice.inventory.wifi_ssid = 'Refused';

  const responses = await Promise.all(
    [failingDevice, device].map(({ client, inventory }) =>
      client.post('/checkin', { inventory }),
    ),
  );

  expect(responses.map(response => response.status)).toEqual([500, 200]);
});

it('answers the other check-ins of a batch when one has an unknown token', async () => {
  const { app, device } = await createServerWithDevice();
  const payload = { inventory: device.inventory };

  const [refusal, response] = await Promise.all([
    app.inject({
      method: 'POST',
      url: '/checkin',
      headers: { authorization: 'Bearer unknown' },
      payload,
    }),
    device.client.post('/checkin', payload),
  ]);

  expect([refusal.statusCode, response.status]).toEqual([401, 200]);
});

it('counts a check-in toward the rate limit once, although it joins several batches', async () => {
  const { context, device } = await createServerWithDevice();
  const limitRequestRate = vi.spyOn(context, 'limitRequestRate');

  await Promise.all([device.checkIn(), device.checkIn(), device.checkIn()]);

  expect(limitRequestRate).toHaveBeenCalledTimes(3);
});
