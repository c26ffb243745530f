import type { ScheduledJob } from '../jobs/startJobs';
import { resetUsagePeriods } from './resetUsagePeriods';

export const USAGE_JOBS: readonly ScheduledJob[] = [
  { name: 'reset-usage-periods', cron: '* * * * *', run: resetUsagePeriods },
];
