import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { createTestServer } from '../../support/createTestServer';
import { insertDevices } from '../fixtures';

const POLL_OPTIONS = { timeout: 30_000 };

/** The file is 30 MB, more than the socket buffers hold, so the export waits for the client. */
async function startUnreadExport({ app, adminClient }) {
  await insertDevices(adminClient, 5000, '€'.repeat(2000));
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  const request = get(`${address}/devices/export`, {
    headers: { authorization: `Bearer ${adminClient.tokens.access_token}` },
  });
  const [response] = await once(request, 'response');
  return response;
}

function countConnectionsInUse({ context: { pool } }) {
  return pool.totalCount - pool.idleCount;
}

it('releases the database connection when the client disconnects', async () => {
  const server = await createTestServer();
  const response = await startUnreadExport(server);
  expect(countConnectionsInUse(server)).toBe(1);

  response.destroy();

  await expect.poll(() => countConnectionsInUse(server), POLL_OPTIONS).toBe(0);
});

it('aborts the download and frees the pool slot when the database connection is lost', async () => {
  const server = await createTestServer();
  const response = await startUnreadExport(server);

  await server.context.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'FETCH%'`,
  );

  await expect(text(response)).rejects.toThrow('aborted');
  await expect.poll(() => countConnectionsInUse(server), POLL_OPTIONS).toBe(0);
});
