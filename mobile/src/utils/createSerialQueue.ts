type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Each task starts once the previous one has settled. */
export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
