/** Above the number of devices that a write reconciles before its response. */
const BATCH_SIZE = 2000;

/** For writing planned rows. Serializing a whole fleet's rows for one statement would block the event loop. */
export function* splitIntoBatches<Row>(rows: readonly Row[]): Generator<Row[]> {
  for (let index = 0; index < rows.length; index += BATCH_SIZE) {
    yield rows.slice(index, index + BATCH_SIZE);
  }
}
