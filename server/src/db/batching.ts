import { setImmediate, setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;
/** How long a batch waits for the previous one, so that a slow or stalled one overlaps the next. */
const MAX_WAIT_MS = 25;
/** A batch of this size does not wait, so that Node and PostgreSQL work at the same time. */
const MIN_OVERLAPPING_BATCH_SIZE = 12;

/**
 * Returns a function whose concurrent calls share one call of `runBatch`. A batch collects calls
 * until the previous batch and the event loop iteration have ended, so batches grow with the load.
 * `runBatch` returns one result per input, in order. An `Error` result rejects only its own call.
 */
export function createBatcher<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<(Result | Error)[]>,
): (input: Input) => Promise<Result> {
  let previousBatch: Promise<unknown> = Promise.resolve();
  let waitingCount = 0;
  let stopWaiting: (() => void) | undefined;

  function startBatch(inputs: readonly Input[]): Promise<(Result | Error)[]> {
    const batch = runBatch(inputs);
    previousBatch = Promise.allSettled([batch]);
    return batch;
  }

  async function scheduleBatch(dispatchBatch: () => void): Promise<void> {
    await Promise.race([
      previousBatch,
      setTimeout(MAX_WAIT_MS),
      new Promise<void>(resolve => {
        stopWaiting = resolve;
      }),
    ]);
    await setImmediate();
    waitingCount = 0;
    dispatchBatch();
  }

  const loader = new DataLoader(startBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: scheduleBatch,
  });
  return input => {
    const result = loader.load(input);
    waitingCount += 1;
    if (waitingCount >= MIN_OVERLAPPING_BATCH_SIZE) {
      stopWaiting?.();
    }
    return result;
  };
}
