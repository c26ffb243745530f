import { sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { ServerContext } from '../context';
import { createTaskTracker } from './taskTracker';

const POLLING_INTERVAL_SECONDS = 1;
// A killed process's job is retried after it has expired and pg-boss's maintenance has run.
const JOB_EXPIRY_SECONDS = 75;
const MAINTENANCE_INTERVAL_SECONDS = 15;

export interface ScheduledJob {
  name: string;
  cron: string;
  /**
   * Returns within a minute, and soon after `stopSignal` is aborted. A job with more to do calls
   * `context.requestJob`, because a run that outlasts `JOB_EXPIRY_SECONDS` overlaps the next.
   */
  run(context: ServerContext, stopSignal: AbortSignal): Promise<void>;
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
      const queue: PgBoss.Queue = {
        name: job.name,
        policy: 'stately',
        retryLimit: 2,
        expireInSeconds: JOB_EXPIRY_SECONDS,
      };
      await boss.createQueue(job.name, queue);
      // createQueue leaves the options of an existing queue as they are.
      await boss.updateQueue(job.name, queue);
    }
  });
}

/** The schedule of a job that an earlier version had would go on queueing runs that nothing takes. */
async function removeUnknownSchedules(
  boss: PgBoss,
  jobs: readonly ScheduledJob[],
): Promise<void> {
  for (const { name } of await boss.getSchedules()) {
    if (!jobs.some(job => job.name === name)) {
      await boss.unschedule(name);
    }
  }
}

/** Runs each job now and then on its schedule, in one process at a time. Returns the function that stops them. */
export async function startJobs(
  context: ServerContext,
  jobs: readonly ScheduledJob[],
): Promise<() => Promise<void>> {
  const { pool, logger } = context;
  // boss.stop() resolves while a worker may still be fetching a job, which then runs and needs the pool.
  const { trackTask, waitUntilIdle } = createTaskTracker();
  const stopController = new AbortController();
  const boss = new PgBoss({
    db: { executeSql: (text, values) => trackTask(pool.query(text, values)) },
    pollingIntervalSeconds: POLLING_INTERVAL_SECONDS,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', error => logger.error({ err: error }, 'Job queue failed'));
  await boss.start();
  await createQueues(context, boss, jobs);
  await removeUnknownSchedules(boss, jobs);

  for (const job of jobs) {
    await boss.schedule(job.name, job.cron);
    await boss.send(job.name, {});
    await boss.work(job.name, () =>
      trackTask(job.run(context, stopController.signal)).catch(
        (error: unknown) => {
          logger.error({ err: error, job: job.name }, 'Job failed');
          throw error;
        },
      ),
    );
  }
  return async () => {
    stopController.abort();
    await boss.stop();
    await waitUntilIdle();
  };
}
