import { expect, it, onTestFinished, vi } from 'vitest';
import { POOL_OPTIONS } from '../../src/db/pools';
import { createTestServer } from '../support/createTestServer';
import { exhaustPool } from '../support/exhaustPool';
import { runMaintenanceQuery } from '../support/temporaryDatabase';

/** Ends and refuses connections to the test's own database. Returns the function that allows them again. */
async function blockDatabase({ DATABASE_URL }) {
  const databaseName = new URL(DATABASE_URL).pathname.slice(1);
  const setConnectionsAllowed = isAllowed =>
    runMaintenanceQuery(
      `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`,
    );
  const unblockDatabase = () => setConnectionsAllowed(true);
  onTestFinished(unblockDatabase);
  await setConnectionsAllowed(false);
  await runMaintenanceQuery(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
     WHERE datname = $1 AND application_name = 'tabard'`,
    [databaseName],
  );
  return unblockDatabase;
}

it('returns 200 without a token while the database answers', async () => {
  const { anonymousClient } = await createTestServer();

  const response = await anonymousClient.get('/health');

  expect(response).toMatchObject({ status: 200, data: { status: 'ok' } });
});

it('returns 503 while the database refuses connections', async () => {
  const { anonymousClient, environment } = await createTestServer();
  await blockDatabase(environment);

  const response = await anonymousClient.get('/health');

  expect(response).toMatchObject({
    status: 503,
    data: { code: 'unavailable' },
  });
});

it('returns 503 when the database never answers', async () => {
  const { anonymousClient, context } = await createTestServer();
  vi.spyOn(context.healthPool, 'query').mockReturnValue(new Promise(() => {}));

  const response = await anonymousClient.get('/health');

  expect(response.status).toBe(503);
});

it('returns 200 while every other connection is in use', async () => {
  const { anonymousClient, context } = await createTestServer();
  await exhaustPool(context.db, POOL_OPTIONS.general);
  await exhaustPool(context.agentDb, POOL_OPTIONS.agent);

  const response = await anonymousClient.get('/health');

  expect(response.status).toBe(200);
});

it('returns 200 again when the database is back', async () => {
  const { anonymousClient, environment } = await createTestServer();
  const unblockDatabase = await blockDatabase(environment);
  await anonymousClient.get('/health');

  await unblockDatabase();

  expect((await anonymousClient.get('/health')).status).toBe(200);
});
