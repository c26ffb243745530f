import { setImmediate } from 'node:timers/promises';

interface TaskTracker {
  trackTask<Result>(task: Promise<Result>): Promise<Result>;
  /** Also waits for the tasks that start when a tracked task settles. */
  waitUntilIdle(): Promise<void>;
}

export function createTaskTracker(): TaskTracker {
  const pendingTasks = new Set<Promise<unknown>>();
  return {
    trackTask(task) {
      pendingTasks.add(task);
      return task.finally(() => pendingTasks.delete(task));
    },
    async waitUntilIdle() {
      while (pendingTasks.size > 0) {
        await Promise.allSettled(pendingTasks);
        await setImmediate();
      }
    },
  };
}
