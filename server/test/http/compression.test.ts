import { gunzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { createMemberClient } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';

function getWithGzip({ server, tokens }, url) {
  return server.app.inject({
    url,
    headers: {
      authorization: `Bearer ${tokens.access_token}`,
      'accept-encoding': 'gzip, deflate, br',
    },
  });
}

it('compresses a large response', async () => {
  const { adminClient } = await createTestServer();
  await Promise.all(
    Array.from({ length: 5 }, () => createMemberClient(adminClient)),
  );

  const response = await getWithGzip(adminClient, '/members');

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(gunzipSync(response.rawPayload)).toEqual(
    (await adminClient.get('/members')).bytes,
  );
});

it('sends a small response as it is', async () => {
  const { adminClient } = await createTestServer();

  const response = await getWithGzip(adminClient, '/me');

  expect(response.json()).toEqual(adminClient.account);
});

it('sends a readable error when an export fails before its first row', async () => {
  const { adminClient, context } = await createTestServer();
  await context.pool.query('ALTER TABLE audit_events RENAME TO missing_table');
  onTestFinished(() =>
    context.pool.query('ALTER TABLE missing_table RENAME TO audit_events'),
  );

  const response = await getWithGzip(adminClient, '/audit-events/export');

  expect(response.headers).not.toHaveProperty('content-encoding');
  expect(response.json()).toMatchObject({ code: 'internal_error' });
});
