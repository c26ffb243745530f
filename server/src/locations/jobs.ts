import type { ScheduledJob } from '../jobs/startJobs';
import { deleteExpiredLocations } from './retention';

export const LOCATION_JOBS: readonly ScheduledJob[] = [
  {
    name: 'delete-expired-locations',
    cron: '*/15 * * * *',
    run: deleteExpiredLocations,
  },
];
