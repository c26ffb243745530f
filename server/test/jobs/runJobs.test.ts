import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import PgBoss from 'pg-boss';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startJobs } from '../../src/jobs/startJobs';
import { createTestServer } from '../support/createTestServer';

const POLL_OPTIONS = { timeout: 30_000 };

/** Starts a yearly job, and waits until its first run has begun. */
async function startJob(context, run = async () => {}) {
  const job = { name: randomUUID(), cron: '0 0 1 1 *', run: vi.fn(run) };
  const stopJobs = await startJobs(context, [job]);
  onTestFinished(stopJobs);
  await expect.poll(() => job.run, POLL_OPTIONS).toHaveBeenCalled();
  return { job, stopJobs };
}

it('ignores a request for a job before any server has started', async () => {
  const { context } = await createTestServer();

  await expect(context.requestJob('unknown')).resolves.toBeUndefined();
});

it('runs a job again on request', async () => {
  const { context } = await createTestServer();
  const { job } = await startJob(context);

  await context.requestJob(job.name);

  await expect.poll(() => job.run, POLL_OPTIONS).toHaveBeenCalledTimes(2);
});

it('removes the schedule of a job that no longer exists', async () => {
  const { context } = await createTestServer();
  await startJob(context);

  const { job } = await startJob(context);

  const { rows } = await context.pool.query('SELECT name FROM pgboss.schedule');
  expect(rows).toEqual([{ name: job.name }]);
});

it('tells a running job that the server is stopping', async () => {
  const { context } = await createTestServer();
  const { job, stopJobs } = await startJob(context, (_context, stopSignal) =>
    once(stopSignal, 'abort'),
  );

  await stopJobs();

  expect(job.run).toHaveResolvedTimes(1);
});

it('runs a job again whose process was killed 80 seconds ago', async () => {
  const { context } = await createTestServer();
  const { pool } = context;
  const { job } = await startJob(context);
  const restoreActiveRun = () =>
    pool.query(
      `UPDATE pgboss.job SET state = 'active', started_on = now() - interval '80 seconds'
       WHERE name = $1 AND state = 'completed'`,
      [job.name],
    );
  await expect
    .poll(restoreActiveRun, POLL_OPTIONS)
    .toMatchObject({ rowCount: 1 });

  await new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
  }).maintain();

  await expect.poll(() => job.run, POLL_OPTIONS).toHaveBeenCalledTimes(2);
});
