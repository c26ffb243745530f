import type { ScheduledJob } from '../jobs/startJobs';
import { recordComplianceSnapshots } from './complianceTrend';

export const DEVICE_JOBS: readonly ScheduledJob[] = [
  {
    name: 'record-compliance-snapshots',
    // UTC offsets are multiples of 15 minutes, so one run falls just before midnight in every time zone.
    cron: '13,28,43,58 * * * *',
    run: recordComplianceSnapshots,
  },
];
