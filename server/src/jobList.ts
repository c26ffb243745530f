import { SESSION_RETENTION_JOB } from './auth/sessions';
import { CERTIFICATE_ALERT_JOB } from './certificates/jobs';
import { COMMAND_CLEANUP_JOB } from './commands/undeliverableCommands';
import { RECONCILIATION_JOB } from './deviceState/reconciliationQueue';
import { COMPLIANCE_SNAPSHOT_JOB } from './fleet/complianceTrend';
import { IMPORT_PASSWORD_JOB } from './imports/members/passwords';
import type { ScheduledJob } from './jobs/startJobs';
import { LOCATION_RETENTION_JOB } from './locations/locations';

export const SCHEDULED_JOBS: readonly ScheduledJob[] = [
  SESSION_RETENTION_JOB,
  COMMAND_CLEANUP_JOB,
  RECONCILIATION_JOB,
  CERTIFICATE_ALERT_JOB,
  COMPLIANCE_SNAPSHOT_JOB,
  IMPORT_PASSWORD_JOB,
  LOCATION_RETENTION_JOB,
];
