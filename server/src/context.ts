import type { Pool } from 'pg';
import type { Logger } from 'pino';
import {
  createFailureLimiter,
  type FailureLimiter,
} from './auth/failureLimits';
import type { Config } from './config';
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
  /** The pool behind `db`. Ending it releases everything that the context holds. */
  pool: Pool;
}

/** Connects to the database, applies pending migrations and verifies the encryption key. */
export async function openContext(
  config: Config,
  clock: Clock,
  logger: Logger,
): Promise<ServerContext> {
  const pool = await connectPool(config.databaseUrl, logger);
  const db = createDatabase(pool);
  try {
    await migrateDatabase(db);
    await verifyEncryptionKey(db, config.encryptionKey);
  } catch (error) {
    await pool.end();
    throw error;
  }
  const failureLimiter = createFailureLimiter(pool);
  return { config, clock, logger, failureLimiter, db, pool };
}
