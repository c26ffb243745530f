import type { Pool } from 'pg';
import type { Logger } from 'pino';
import {
  createTokenAuthenticator,
  type TokenAuthenticator,
} from './auth/authenticateToken';
import {
  createFailureLimiter,
  type FailureLimiter,
} from './auth/failureLimits';
import {
  createRequestLimiter,
  type RequestLimiter,
} from './auth/requestLimits';
import type { Config } from './config';
import { createDatabase, type Database } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { createPool, POOL_OPTIONS, verifyConnection } from './db/pools';
import { verifyEncryptionKey } from './encryption/keys';
import { requestJob } from './jobs/requestJob';
import type { Clock } from './time';

export interface ServerContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  /** For the console, jobs and the command line. */
  db: Database;
  /**
   * For tablets' requests, on a pool that admins cannot exhaust. Its statements are prepared and
   * planned as index look-ups, so they pass lists as arrays or JSON and never scan a fleet.
   */
  agentDb: Database;
  /** The pool behind `db`. */
  pool: Pool;
  healthPool: Pool;
  authenticateToken: TokenAuthenticator;
  limitRequestRate: RequestLimiter;
  failureLimiter: FailureLimiter;
  requestJob(name: string): Promise<void>;
  /** Ends every pool. */
  close(): Promise<void>;
}

export function createContext(
  config: Config,
  clock: Clock,
  logger: Logger,
): ServerContext {
  const { databaseUrl } = config;
  const pool = createPool(databaseUrl, logger, POOL_OPTIONS.general);
  const agentPool = createPool(databaseUrl, logger, POOL_OPTIONS.agent);
  const healthPool = createPool(databaseUrl, logger, POOL_OPTIONS.health);
  const agentDb = createDatabase(agentPool, { preparesStatements: true });
  return {
    config,
    clock,
    logger,
    db: createDatabase(pool),
    agentDb,
    pool,
    healthPool,
    authenticateToken: createTokenAuthenticator(agentDb, clock),
    limitRequestRate: createRequestLimiter(clock),
    failureLimiter: createFailureLimiter(agentPool),
    requestJob: name => requestJob(pool, name),
    async close() {
      await Promise.all([pool.end(), agentPool.end(), healthPool.end()]);
    },
  };
}

/** Verifies the connection, applies pending migrations and verifies the encryption key. */
export async function openContext(
  config: Config,
  clock: Clock,
  logger: Logger,
): Promise<ServerContext> {
  const pool = createPool(config.databaseUrl, logger, POOL_OPTIONS.maintenance);
  try {
    await verifyConnection(pool);
    const db = createDatabase(pool);
    await migrateDatabase(db);
    await verifyEncryptionKey(db, config.encryptionKey);
  } finally {
    await pool.end();
  }
  return createContext(config, clock, logger);
}
