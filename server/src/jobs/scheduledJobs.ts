import type { ScheduledJob } from './startJobs';

export const SCHEDULED_JOBS: readonly ScheduledJob[] = [];
