import type { ScheduledJob } from '../jobs/startJobs';
import { deleteExpiredSessions } from './sessions';

export const AUTH_JOBS: readonly ScheduledJob[] = [
  {
    name: 'delete-expired-sessions',
    cron: '0 * * * *',
    run: deleteExpiredSessions,
  },
];
