import { randomBytes } from 'node:crypto';
import { createApp } from '@tabard/server/src/app';
import { loadConfig } from '@tabard/server/src/config';
import { openContext } from '@tabard/server/src/context';
import { createLogger } from '@tabard/server/src/logger';
import { createTemporaryDatabase } from '@tabard/server/test/support/temporaryDatabase';
import type { InProcessServer } from '../../simulation/ApiClient';
import { runScheduledJobs } from '../../simulation/runScheduledJobs';
import { formatLoopbackUrl, probePort } from '../../stack/ports';
import { startDevServer } from '../../stack/startDevServer';

export interface TestServer extends InProcessServer {
  url: string;
  /** Shifts the server's clock against the real time. A negative offset arranges history. */
  setClockOffset(offsetMs: number): void;
  runJobs(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts the real server on a free port and a temporary database. */
export async function startTestServer(): Promise<TestServer> {
  const database = await createTemporaryDatabase();
  const port = await probePort(0);
  const config = loadConfig({
    DATABASE_URL: database.url,
    ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    PUBLIC_URL: formatLoopbackUrl(port),
    PORT: String(port),
  });
  let clockOffsetMs = 0;
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const context = await openContext(config, clock, createLogger('error'));
  const server = await startDevServer(context);
  return {
    url: config.publicUrl,
    context,
    app: await createApp(context),
    setClockOffset(offsetMs) {
      clockOffsetMs = offsetMs;
    },
    runJobs: () => runScheduledJobs(context),
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
