import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { createTaskTracker } from '../../src/jobs/taskTracker';

it('waits for a task that starts when a tracked task fails', async () => {
  const { trackTask, waitUntilIdle } = createTaskTracker();
  const onSecondTaskDone = vi.fn();
  trackTask(Promise.reject(new Error('Job failed')))
    .catch(() => trackTask(setImmediate().then(setImmediate)))
    .then(onSecondTaskDone);

  await waitUntilIdle();

  expect(onSecondTaskDone).toHaveBeenCalled();
});
