import { describe, expect, it } from 'vitest';
import { createTestServer } from '../support/createTestServer';
import { createPolicy } from '../support/policies';

function sendRawBody({ server, tokens }, method, url, contentType, body) {
  return server.app.inject({
    method,
    url,
    body,
    headers: {
      authorization: `Bearer ${tokens.access_token}`,
      'content-type': contentType,
    },
  });
}

describe.each([
  ['application/json', ''],
  ['application/json', '{}'],
  ['application/json', 'null'],
  ['application/x-www-form-urlencoded', ''],
])('%s with the body "%s"', (contentType, body) => {
  it('works for a POST that takes no body', async () => {
    const { adminClient } = await createTestServer();

    const response = await sendRawBody(
      adminClient,
      'POST',
      '/alerts/read-all',
      contentType,
      body,
    );

    expect(response.statusCode).toBe(204);
  });

  it('works for a DELETE', async () => {
    const { adminClient } = await createTestServer();
    const { id } = await createPolicy(adminClient);

    const response = await sendRawBody(
      adminClient,
      'DELETE',
      `/policies/${id}`,
      contentType,
      body,
    );

    expect(response.statusCode).toBe(204);
  });
});

it.each([
  ['no body', 422, 'application/json', ''],
  ['a list', 422, 'application/json', '[]'],
  [
    'deep nesting',
    422,
    'application/json',
    `{"name":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
  ],
  ['truncated JSON', 400, 'application/json', '{"name":'],
  ['a __proto__ key', 400, 'application/json', '{"__proto__":{}}'],
  ['a form', 415, 'application/x-www-form-urlencoded', 'name=Depot'],
  ['more than 1 MiB', 413, 'application/json', ' '.repeat(2 ** 20 + 1)],
])(
  'answers %s with %i where a body is required',
  async (_description, expectedStatus, contentType, body) => {
    const { adminClient } = await createTestServer();

    const response = await sendRawBody(
      adminClient,
      'POST',
      '/policies',
      contentType,
      body,
    );

    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json()).toMatchObject({ code: 'invalid_input' });
  },
);
