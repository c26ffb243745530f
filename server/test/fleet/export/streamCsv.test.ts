import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE_MS } from '../../../src/time';
import { createTestServer } from '../../support/createTestServer';
import { insertDevices } from '../fixtures';

const POLL_OPTIONS = { timeout: 30_000 };

/** The file is 30 MB, more than the socket buffers hold, so an export waits for its client. */
async function startServerWithLargeExport() {
  const server = await createTestServer();
  await insertDevices(server.adminClient, 5000, '€'.repeat(2000));
  await server.app.listen({ host: '127.0.0.1', port: 0 });
  return server;
}

async function startUnreadExport({ app, adminClient }) {
  const request = get(`${app.listeningOrigin}/devices/export`, {
    headers: { authorization: `Bearer ${adminClient.tokens.access_token}` },
  });
  const [response] = await once(request, 'response');
  onTestFinished(() => response.destroy());
  return response;
}

function countConnectionsInUse({ context: { pool } }) {
  return pool.totalCount - pool.idleCount;
}

it('releases the database connection when the client disconnects', async () => {
  const server = await startServerWithLargeExport();
  const response = await startUnreadExport(server);
  expect(countConnectionsInUse(server)).toBe(1);

  response.destroy();

  await expect.poll(() => countConnectionsInUse(server), POLL_OPTIONS).toBe(0);
});

it('aborts the download and frees the pool slot when the database connection is lost', async () => {
  const server = await startServerWithLargeExport();
  const response = await startUnreadExport(server);

  await server.context.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'FETCH%'`,
  );

  await expect(text(response)).rejects.toThrow('aborted');
  await expect.poll(() => countConnectionsInUse(server), POLL_OPTIONS).toBe(0);
});

it('aborts an export that is still unfinished after 10 minutes', async () => {
  const server = await startServerWithLargeExport();
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout'],
    shouldClearNativeTimers: true,
  });
  onTestFinished(() => vi.useRealTimers());
  const response = await startUnreadExport(server);

  vi.advanceTimersByTime(10 * MINUTE_MS);

  await expect(text(response)).rejects.toThrow('aborted');
});

it('refuses a fifth concurrent export until one of the four ends', async () => {
  const server = await startServerWithLargeExport();
  const requestExport = () =>
    server.adminClient.get('/devices/export', { status: 'retired' });
  const [response] = await Promise.all(
    Array.from({ length: 4 }, () => startUnreadExport(server)),
  );
  expect(await requestExport()).toMatchObject({ status: 429 });

  response.destroy();

  await expect.poll(requestExport, POLL_OPTIONS).toMatchObject({ status: 200 });
});
