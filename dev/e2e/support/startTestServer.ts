import { createApp } from '@tabard/server/src/app';
import type { InProcessServer } from '../../simulation/ApiClient';
import { runScheduledJobs } from '../../simulation/runScheduledJobs';
import { startDevServer } from '../../stack/startDevServer';
import { openTemporaryContext } from './openTemporaryContext';

export interface TestServer extends InProcessServer {
  url: string;
  /** Shifts the server's clock against the real time. A negative offset arranges history. */
  setClockOffset(offsetMs: number): void;
  runJobs(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts the real server on a free port and a temporary database. */
export async function startTestServer(): Promise<TestServer> {
  let clockOffsetMs = 0;
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const { context, database } = await openTemporaryContext(clock);
  const server = await startDevServer(context);
  return {
    url: context.config.publicUrl,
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
