import { expect, it } from 'vitest';
import { getAuthorizedClient } from '../access/accessTable';
import { createServerWithRecords } from '../support/routeScenario';
import { buildValidRequest, sendRequest } from '../support/validRequests';

// Scripts rely on these lists, so a field that is added to a request must be optional.
it.each([
  ['POST /auth/login', ['email', 'password']],
  ['POST /enroll', ['code', 'serial']],
  ['POST /checkin', ['inventory']],
  ['POST /actions/:id/state', ['state']],
  ['PATCH /devices/:id', []],
  ['POST /commands', ['type', 'filter']],
  ['POST /policies', ['name']],
  ['PUT /policies/:id', ['name', 'version']],
  ['POST /policy-assignments', ['device_ids']],
  ['POST /certificates', ['name', 'content_base64']],
  ['POST /enrollment-codes', ['expires_at', 'max_uses']],
  ['POST /messages', ['title', 'body', 'device_ids']],
  ['POST /members', ['email', 'display_name', 'password']],
  ['PATCH /members/:user_id', []],
])('accepts %s with only the fields %j', async (route, fields) => {
  const { records } = await createServerWithRecords();
  const client = getAuthorizedClient(route, records);
  const { id, body } = await buildValidRequest(route, records, client);

  const response = await sendRequest(client, route, {
    id,
    body: Object.fromEntries(fields.map(field => [field, body[field]])),
  });

  expect(response.status).toBeLessThan(300);
});
