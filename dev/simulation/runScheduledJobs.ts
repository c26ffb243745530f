import type { ServerContext } from '@tabard/server/src/context';
import { SCHEDULED_JOBS } from '@tabard/server/src/jobList';

export async function runScheduledJobs(context: ServerContext): Promise<void> {
  for (const job of SCHEDULED_JOBS) {
    await job.run(context, new AbortController().signal);
  }
}
