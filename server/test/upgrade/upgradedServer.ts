import { readFileSync } from 'node:fs';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { createApp } from '../../src/app';
import { loadConfig } from '../../src/config';
import { openContext } from '../../src/context';
import { SCHEDULED_JOBS } from '../../src/jobList';
import { createLogger } from '../../src/logger';
import { MINUTE_MS } from '../../src/time';
import { FakeClock } from '../support/FakeClock';
import { createTemporaryDatabase } from '../support/temporaryDatabase';
import { getData, TestClient } from '../support/TestClient';

const DOWNTIME_MS = 5 * MINUTE_MS;

function readFixture(fileName) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8');
}

export const RELEASED_CLIENTS = JSON.parse(readFixture('clients-1.0.json'));

/** Maps a path to the body that release 1.0 returned for it. */
export const RELEASED_RESPONSES = new Map(
  readFixture('responses-1.0.jsonl')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line))
    .map(({ path, body }) => [path, body]),
);

async function restoreReleasedDatabase(setupSql) {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(readFixture('database-1.0.sql'));
  await client.query(`RESET search_path; ${setupSql}`);
  await client.end();
  return database.url;
}

/** Starts the app on a copy of the 1.0 database, five minutes after the dump. `setupSql` runs before the migrations. */
export async function createUpgradedServer(setupSql = '') {
  const config = loadConfig({
    DATABASE_URL: await restoreReleasedDatabase(setupSql),
    ENCRYPTION_KEY: RELEASED_CLIENTS.encryption_key,
    PUBLIC_URL: 'https://mdm.example.com',
  });
  const clock = new FakeClock();
  clock.setTime(RELEASED_CLIENTS.dumped_at);
  clock.advanceTime(DOWNTIME_MS);
  const context = await openContext(config, clock, createLogger('error'));
  onTestFinished(() => context.close());
  const server = { app: await createApp(context), context, clock };
  return {
    ...server,
    adminClient: new TestClient(server, RELEASED_CLIENTS.admin.tokens),
  };
}

/** Repeats the tablet's last check-in before the upgrade, and returns the full view. */
export async function repeatCheckin(server, tablet) {
  const client = new TestClient(server, tablet.tokens);
  await client.refreshTokens();
  return getData(client.post('/checkin', tablet.checkin));
}

export async function runScheduledJobs({ context }) {
  for (const job of SCHEDULED_JOBS) {
    await job.run(context, new AbortController().signal);
  }
}
