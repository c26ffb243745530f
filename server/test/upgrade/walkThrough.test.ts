import { expect, it } from 'vitest';
import { createSignedInClient } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';
import { getData } from '../support/TestClient';

it("answers the walk-through of 1.0's docs/api.md with its documented results", async () => {
  const server = await createTestServer({ startTime: '2026-03-30T15:00:00Z' });
  const { adminClient } = server;
  const tabletClient = await createSignedInClient(
    server,
    adminClient.credentials,
  );

  const policy = await getData(
    adminClient.post('/policies', {
      name: 'Guests',
      wifi: { ssid: 'Guest', security: 'open' },
    }),
  );
  const { code } = await getData(
    adminClient.post('/enrollment-codes', {
      expires_at: '2026-03-30T16:00:00Z',
      max_uses: 1,
      policy_ids: [policy.id],
    }),
  );
  const { device } = await getData(
    tabletClient.post('/enroll', { code, serial: 'EXAMPLE-1' }),
  );
  const view = await getData(
    tabletClient.post('/checkin', { inventory: { platform: 'ios' } }),
  );
  const page = await getData(adminClient.get('/devices?search=EXAMPLE-1'));
  const retirement = await getData(
    adminClient.post('/commands', {
      type: 'retire',
      force: true,
      device_ids: [device.id],
    }),
  );

  expect(view.device.compliance_reasons).toEqual([
    "Wi-Fi profile 'Guest' is not installed yet",
  ]);
  expect(page.items).toMatchObject([
    { serial: 'EXAMPLE-1', compliance: 'pending' },
  ]);
  expect(retirement).toEqual({ created_count: 1 });
});
