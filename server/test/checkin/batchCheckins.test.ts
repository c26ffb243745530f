import { sql } from 'kysely';
import { expect, it } from 'vitest';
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
