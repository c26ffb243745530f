import { expect, it } from 'vitest';
import { SCHEDULED_JOBS } from '../../src/jobList';
import { startJobs } from '../../src/jobs/startJobs';
import { createTestServer } from '../support/createTestServer';

it('starts several schedulers at once on a new database', async () => {
  const { context } = await createTestServer();

  const results = await Promise.allSettled(
    Array.from({ length: 3 }, () => startJobs(context, SCHEDULED_JOBS)),
  );
  await Promise.all(results.map(({ value: stopJobs }) => stopJobs?.()));

  expect(results.filter(result => result.status === 'rejected')).toEqual([]);
});
