import { randomBytes } from 'node:crypto';
import { afterAll, onTestFinished } from 'vitest';
import { createApp } from '../../src/app';
import { loadConfig } from '../../src/config';
import { openContext } from '../../src/context';
import { createLogger } from '../../src/logger';
import { createAdminClient } from './accounts';
import { FakeClock } from './FakeClock';
import { createTemporaryDatabase } from './temporaryDatabase';
import { TestClient } from './TestClient';

// Vitest evaluates this module once per test file, so the tests of one file share a database.
let pendingDatabase;
const encryptionKey = randomBytes(32).toString('base64');
afterAll(async () => (await pendingDatabase)?.drop());

/** Starts the app with a new organisation and a clock that stands still. It stops with the test. */
export async function createTestServer({ timeZone, startTime } = {}) {
  pendingDatabase ??= createTemporaryDatabase();
  const environment = {
    DATABASE_URL: (await pendingDatabase).url,
    ENCRYPTION_KEY: encryptionKey,
    PUBLIC_URL: 'https://mdm.example.com',
  };
  const clock = new FakeClock();
  if (startTime) {
    clock.setTime(startTime);
  }
  const logLines = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const context = await openContext(loadConfig(environment), clock, logger);
  const app = await createApp(context);
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail') {
      console.error(logLines.filter(line => line.includes('"err"')).join(''));
    }
    await app.close();
    await context.close();
  });

  const server = { app, context, clock, environment, logLines };
  return {
    ...server,
    anonymousClient: new TestClient(server),
    adminClient: await createAdminClient(server, timeZone),
  };
}
