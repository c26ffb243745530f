import { expect, it } from 'vitest';
import { getAuthorizedClient } from '../access/accessTable';
import { createServerWithRecords } from '../support/routeScenario';
import { buildValidRequest, sendRequest } from '../support/validRequests';

/** Repeats the first element of a list, or the first character of a text. */
function resizeValue(value, length) {
  return Array.isArray(value)
    ? Array(length).fill(value[0])
    : value[0].repeat(length);
}

it.each([
  ['POST /messages', 'device_ids', 10_000],
  ['POST /messages', 'title', 80],
  ['POST /messages', 'body', 2000],
  ['POST /policy-assignments', 'add_policy_ids', 100],
  ['POST /enrollment-codes', 'policy_ids', 100],
  ['POST /policies', 'cert_ids', 50],
  ['POST /policies', 'name', 60],
  ['POST /certificates', 'name', 60],
  ['POST /checkin', 'acked_command_ids', 1000],
  ['POST /checkin', 'failed_commands', 1000],
  ['POST /checkin', 'locations', 1000],
  ['POST /members', 'display_name', 100],
  ['POST /members', 'password', 256],
  ['PATCH /devices/:id', 'name', 100],
  ['PATCH /devices/:id', 'asset_tag', 60],
  ['PATCH /devices/:id', 'notes', 2000],
])('%s limits the length of %s to %i', async (route, field, maxLength) => {
  const { records } = await createServerWithRecords();
  const client = getAuthorizedClient(route, records);
  const { id, body } = await buildValidRequest(route, records, client);
  const sendWithLength = length =>
    sendRequest(client, route, {
      id,
      body: { ...body, [field]: resizeValue(body[field], length) },
    });

  const responseAtLimit = await sendWithLength(maxLength);
  const responsePastLimit = await sendWithLength(maxLength + 1);

  expect(responseAtLimit.status).toBeLessThan(300);
  expect(responsePastLimit.status).toBe(422);
  expect(responsePastLimit.data.field_errors).toHaveProperty(field);
});
