import { randomBytes } from 'node:crypto';
import { loadConfig } from '@tabard/server/src/config';
import { openContext, type ServerContext } from '@tabard/server/src/context';
import { createLogger } from '@tabard/server/src/logger';
import type { Clock } from '@tabard/server/src/time';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '@tabard/server/test/support/temporaryDatabase';
import { formatLoopbackUrl, probePort } from '../../stack/ports';

export interface TemporaryContext {
  context: ServerContext;
  database: TemporaryDatabase;
}

/** Opens a server context on a new database, configured with a free port. */
export async function openTemporaryContext(
  clock: Clock,
): Promise<TemporaryContext> {
  const database = await createTemporaryDatabase();
  const port = await probePort(0);
  const config = loadConfig({
    DATABASE_URL: database.url,
    ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    PUBLIC_URL: formatLoopbackUrl(port),
    PORT: String(port),
  });
  const context = await openContext(config, clock, createLogger('error'));
  return { context, database };
}
