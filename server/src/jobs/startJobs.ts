import { sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { ServerContext } from '../context';
import { createTaskTracker } from './taskTracker';

export interface ScheduledJob {
  name: string;
  cron: string;
  run(context: ServerContext): Promise<void>;
}

/** Processes that create the same queue at once deadlock in pg-boss, so an advisory lock serializes them. */
function createQueues(
  { db }: ServerContext,
  boss: PgBoss,
  jobs: readonly ScheduledJob[],
): Promise<void> {
  return db.transaction().execute(async transaction => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('job-queues'))`.execute(
      transaction,
    );
    for (const job of jobs) {
      // A stately queue holds at most one waiting and one running job.
      await boss.createQueue(job.name, {
        name: job.name,
        policy: 'stately',
        retryLimit: 0,
        expireInMinutes: 5,
      });
    }
  });
}

/** Runs each job now and then on its schedule, in one process at a time. Returns the function that stops them. */
export async function startJobs(
  context: ServerContext,
  jobs: readonly ScheduledJob[],
): Promise<() => Promise<void>> {
  const { pool, logger } = context;
  // boss.stop() resolves while a worker may still be fetching a job, which then runs and needs the pool.
  const { trackTask, waitUntilIdle } = createTaskTracker();
  const boss = new PgBoss({
    db: { executeSql: (text, values) => trackTask(pool.query(text, values)) },
  });
  boss.on('error', error => logger.error({ err: error }, 'Job queue failed'));
  await boss.start();
  await createQueues(context, boss, jobs);

  for (const job of jobs) {
    await boss.schedule(job.name, job.cron);
    await boss.send(job.name, {});
    await boss.work(job.name, () =>
      trackTask(job.run(context)).catch((error: unknown) => {
        logger.error({ err: error, job: job.name }, 'Job failed');
        throw error;
      }),
    );
  }
  return async () => {
    await boss.stop();
    await waitUntilIdle();
  };
}
