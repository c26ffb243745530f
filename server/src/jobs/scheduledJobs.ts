import { AUTH_JOBS } from '../auth/jobs';
import { CERTIFICATE_JOBS } from '../certificates/jobs';
import { COMPLIANCE_JOBS } from '../compliance/jobs';
import { DEVICE_JOBS } from '../devices/jobs';
import { LOCATION_JOBS } from '../locations/jobs';
import { USAGE_JOBS } from '../usage/jobs';
import type { ScheduledJob } from './startJobs';

export const SCHEDULED_JOBS: readonly ScheduledJob[] = [
  ...AUTH_JOBS,
  ...CERTIFICATE_JOBS,
  ...COMPLIANCE_JOBS,
  ...DEVICE_JOBS,
  ...LOCATION_JOBS,
  ...USAGE_JOBS,
];
