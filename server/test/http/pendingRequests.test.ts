import { expect, it } from 'vitest';
import { POOL_OPTIONS } from '../../src/db/pools';
import { MAX_PENDING_REQUESTS } from '../../src/http/pendingRequests';
import { createTestServer } from '../support/createTestServer';
import { exhaustPool } from '../support/exhaustPool';

/** Sends one request more than the queue holds while the database has no free connection. */
async function overflowQueue({ context }, sendRequest) {
  const releaseConnections = await exhaustPool(
    context.agentDb,
    POOL_OPTIONS.agent,
  );
  const pendingResponses = Array.from(
    { length: MAX_PENDING_REQUESTS + 1 },
    sendRequest,
  );
  await Promise.race(pendingResponses);
  await releaseConnections();
  return Promise.all(pendingResponses);
}

it.each([
  [
    'a route with a token',
    ({ adminClient }) => adminClient.post('/unenroll-request'),
  ],
  [
    'a public route',
    ({ anonymousClient }) =>
      anonymousClient.post('/auth/refresh', { refresh_token: 'unknown' }),
  ],
])(
  'answers 503 only for the request that overflows the queue of %s',
  async (_title, sendRequest) => {
    const server = await createTestServer();

    const responses = await overflowQueue(server, () => sendRequest(server));

    expect(responses.filter(({ status }) => status === 503)).toMatchObject([
      { data: { code: 'unavailable' } },
    ]);
  },
);

it('serves requests again once the queue has drained', async () => {
  const server = await createTestServer();
  const { adminClient } = server;
  await overflowQueue(server, () => adminClient.post('/unenroll-request'));

  const response = await adminClient.get('/me');

  expect(response.status).toBe(200);
});
