import { SESSION_RETENTION_JOB } from './sessions';

export const AUTH_JOBS = [SESSION_RETENTION_JOB];
