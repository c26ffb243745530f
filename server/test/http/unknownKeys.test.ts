import { expect, it } from 'vitest';
import { ADMIN_WRITE_ROUTES } from '../access/accessTable';
import { createTestServer } from '../support/createTestServer';
import { createServerWithDevice } from '../support/devices';
import { WIFI } from '../support/policies';
import { createServerWithRecords } from '../support/routeScenario';
import { getData } from '../support/TestClient';
import { buildValidRequest, sendRequest } from '../support/validRequests';

it.each(ADMIN_WRITE_ROUTES)('%s names an unknown key', async route => {
  const { adminClient, records } = await createServerWithRecords();
  const request = await buildValidRequest(route, records, adminClient);

  const response = await sendRequest(adminClient, route, {
    ...request,
    body: { ...request.body, colour: 'red' },
  });

  expect(response.status).toBe(422);
  expect(response.data.field_errors).toEqual({ colour: 'Unknown field' });
});

it('names a nested unknown key by its path', async () => {
  const { adminClient } = await createTestServer();

  const response = await adminClient.post('/policies', {
    name: 'Office',
    wifi: { ...WIFI, hidden: true },
  });

  expect(response.data.field_errors).toEqual({
    'wifi.hidden': 'Unknown field',
  });
});

it('refuses a body of deeply nested arrays', async () => {
  const { app, adminClient } = await createTestServer();

  const response = await app.inject({
    method: 'POST',
    url: '/groups',
    headers: {
      authorization: `Bearer ${adminClient.tokens.access_token}`,
      'content-type': 'application/json',
    },
    body: '['.repeat(50_000) + ']'.repeat(50_000),
  });

  expect(response.statusCode).toBe(422);
});

it.each([
  ['a policy', 'PUT', ({ policy }) => `/policies/${policy.id}`],
  ['a device', 'PATCH', ({ device }) => `/devices/${device.id}`],
  ['a member', 'PATCH', ({ userId }) => `/members/${userId}`],
])('accepts %s exactly as it was read', async (_title, method, getPath) => {
  const { adminClient, records } = await createServerWithRecords();
  const record = await getData(adminClient.get(getPath(records)));

  const response = await adminClient.request(method, getPath(records), record);

  expect(response.status).toBe(200);
});

it('ignores a key that a newer app adds to its check-in', async () => {
  const { device } = await createServerWithDevice();

  const response = await device.client.post('/checkin', {
    inventory: { ...device.inventory, colour: 'red' },
  });

  expect(response.status).toBe(200);
});
