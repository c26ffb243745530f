import { promisify } from 'node:util';
import {
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  type Transaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../OperatorError';
import type { AccountTables } from './tables/accounts';
import type { CommandTables } from './tables/commands';
import type { DeviceTables } from './tables/devices';
import type { EnrollmentTables } from './tables/enrollment';
import type { MessageTables } from './tables/messages';
import type { MonitoringTables } from './tables/monitoring';
import type { PolicyTables } from './tables/policies';

export const POOL_SIZE = 16;
// JIT compilation takes longer than it saves, and a fleet-wide sort spills to disk at the default 4 MB.
const SESSION_SETTINGS = "SET jit = off; SET work_mem = '32MB'";

export type Tables = AccountTables &
  DeviceTables &
  PolicyTables &
  EnrollmentTables &
  MessageTables &
  CommandTables &
  MonitoringTables;
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

/** Rows carry the values that the API returns: ISO 8601 text for times, numbers for bigint. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { INT8, DATE, TIMESTAMPTZ } = pg.types.builtins;
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(INT8, Number);
  typeParsers.setTypeParser(DATE, String);
  typeParsers.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());
  return typeParsers;
}

export function describeConnectionError(error: unknown): string {
  // A host name with several addresses fails with an AggregateError whose message is empty.
  const cause: unknown =
    error instanceof AggregateError ? error.errors[0] : error;
  return `Cannot connect to PostgreSQL at DATABASE_URL: ${cause instanceof Error ? cause.message : String(cause)}`;
}

export async function connectPool(
  databaseUrl: string,
  logger: Logger,
): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'tabard',
    max: POOL_SIZE,
    types: createTypeParsers(),
    onConnect: client => client.query(SESSION_SETTINGS),
  });
  // A lost connection emits `error` on its client and, when idle, on the pool. Unhandled, either ends the process.
  pool.on('error', error =>
    logger.debug({ err: error }, 'Idle database connection removed'),
  );
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({ err: error }, 'Database connection lost'),
    ),
  );
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    throw new OperatorError(describeConnectionError(error), { cause: error });
  }
  return pool;
}

/**
 * V8 allocates the closure behind pg's own promises in the old generation, where it keeps each result
 * until a major collection and adds 100 MB under load. The callback form of `query` does not.
 */
async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect();
  return {
    // The type also has an overload for cursors, which Kysely calls only when `cursor` is configured.
    query: promisify<string, unknown[], unknown>(
      client.query.bind(client),
    ) as PostgresPoolClient['query'],
    release: client.release,
  };
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: () => acquireClient(pool), end: () => pool.end() },
    }),
  });
}
