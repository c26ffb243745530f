import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;

/**
 * Returns a function whose calls in one event loop iteration share one call of `runBatch`.
 * `runBatch` returns one result per input, in order. An `Error` result rejects only its own call.
 */
export function createBatcher<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<(Result | Error)[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return input => loader.load(input);
}
