/** A failure that the person who runs the command can fix. */
export class OperatorError extends Error {}

/** Prints an `OperatorError` as its message and any other error with its stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
