import type { Pool } from 'pg';
import type { Logger } from 'pino';
import {
  createFailureLimiter,
  type FailureLimiter,
} from './auth/failureLimits';
import type { Config } from './config';
import {
  createAgentTransactionRunner,
  type AgentTransactionRunner,
} from './db/agentTransactions';
import { connectPool, createDatabase, type Database } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { verifyEncryptionKey } from './encryption/verifyEncryptionKey';
import type { Clock } from './time';

export interface ServerContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  failureLimiter: FailureLimiter;
  db: Database;
  /** Every write that a tablet requests and that can wait for a device lock goes through this. */
  runAgentTransaction: AgentTransactionRunner;
  /** The pool behind `db`. Ending it releases everything that the context holds. */
  pool: Pool;
}

export function createContext(
  config: Config,
  clock: Clock,
  logger: Logger,
  pool: Pool,
): ServerContext {
  const db = createDatabase(pool);
  return {
    config,
    clock,
    logger,
    failureLimiter: createFailureLimiter(pool),
    db,
    runAgentTransaction: createAgentTransactionRunner(db),
    pool,
  };
}

/** Connects to the database, applies pending migrations and verifies the encryption key. */
export async function openContext(
  config: Config,
  clock: Clock,
  logger: Logger,
): Promise<ServerContext> {
  const pool = await connectPool(config.databaseUrl, logger);
  const context = createContext(config, clock, logger, pool);
  try {
    await migrateDatabase(context.db);
    await verifyEncryptionKey(context.db, config.encryptionKey);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return context;
}
