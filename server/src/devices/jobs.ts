import type { ScheduledJob } from '../jobs/startJobs';

export const DEVICE_JOBS: readonly ScheduledJob[] = [];
