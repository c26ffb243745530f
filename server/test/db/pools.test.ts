import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../src/db/database';
import { DatabaseUnavailableError } from '../../src/db/errors';
import {
  createPool,
  describeConnectionError,
  verifyConnection,
} from '../../src/db/pools';
import { createTestServer } from '../support/createTestServer';
import { DatabaseProxy } from '../support/DatabaseProxy';

const SELECT_ONE = sql`SELECT 1 AS one`;

async function createProxiedDatabase() {
  const { environment, context } = await createTestServer();
  const proxy = new DatabaseProxy(environment.DATABASE_URL);
  const pool = createPool(await proxy.start(), context.logger, {
    size: 1,
    statementTimeoutMs: 1000,
    settings: {},
  });
  onTestFinished(async () => {
    await pool.end();
    proxy.stop();
  });
  return { db: createDatabase(pool), proxy };
}

it('cancels a statement that exceeds its timeout', async () => {
  const { db } = await createProxiedDatabase();

  const pendingResult = sql`SELECT pg_sleep(600)`.execute(db);

  await expect(pendingResult).rejects.toThrow(DatabaseUnavailableError);
});

it('replaces a connection that goes silent in a transaction', async () => {
  const { db, proxy } = await createProxiedDatabase();

  const pendingTransaction = db.transaction().execute(transaction => {
    proxy.silenceConnections();
    return SELECT_ONE.execute(transaction);
  });

  await expect(pendingTransaction).rejects.toThrow(DatabaseUnavailableError);
  expect((await SELECT_ONE.execute(db)).rows).toEqual([{ one: 1 }]);
});

it.each(['db', 'agentDb'])(
  'limits how long a transaction of %s stays idle',
  async databaseName => {
    const { context } = await createTestServer();

    const { rows } =
      await sql`SHOW idle_in_transaction_session_timeout`.execute(
        context[databaseName],
      );

    expect(rows).toEqual([{ idle_in_transaction_session_timeout: '15s' }]);
  },
);

it("plans a tablet's statement once per connection", async () => {
  const { context } = await createTestServer();

  const { rows } = await context.agentDb
    .connection()
    .execute(async connection => {
      await sql`SELECT ${1}::integer`.execute(connection);
      await sql`SELECT ${2}::integer`.execute(connection);
      return sql`SELECT generic_plans, custom_plans FROM pg_prepared_statements WHERE statement = 'SELECT $1::integer'`.execute(
        connection,
      );
    });

  expect(rows).toEqual([{ generic_plans: 2, custom_plans: 0 }]);
});

it('names the PgBouncer setting when two connections share a session', async () => {
  const { context } = await createTestServer();
  const client = await context.pool.connect();
  const sharedSessionPool = {
    connect: async () => client,
    query: text => client.query(text),
  };

  await expect(verifyConnection(sharedSessionPool)).rejects.toThrow(
    'pool_mode = session',
  );
});

it.each([
  'self-signed certificate',
  'self-signed certificate in certificate chain',
  'unable to verify the first certificate',
])('names sslrootcert for the TLS error "%s"', message => {
  expect(describeConnectionError(new Error(message))).toContain('sslrootcert=');
});
