/** Above the number of devices that a write reconciles before its response. */
const BATCH_SIZE = 2000;

/** For writing planned rows. Serializing a whole fleet's rows for one statement would block the event loop. */
export function* splitIntoBatches<Row>(rows: readonly Row[]): Generator<Row[]> {
  for (let index = 0; index < rows.length; index += BATCH_SIZE) {
    yield rows.slice(index, index + BATCH_SIZE);
  }
}

/**
 * Lets `source` produce its next item while the caller works on the current one, so that Node and
 * PostgreSQL do not wait for each other. A caller that leaves its loop waits until `source` is idle.
 */
export async function* readAhead<Item>(
  source: AsyncGenerator<Item, void>,
): AsyncGenerator<Item, void> {
  try {
    let result = await source.next();
    while (!result.done) {
      const pendingResult = source.next();
      // A rejection is thrown below, and must not count as unhandled until then.
      pendingResult.catch(() => {});
      yield result.value;
      result = await pendingResult;
    }
  } finally {
    await source.return();
  }
}
