import pg from 'pg';

// SQLSTATE: connection exception, insufficient resources, operator intervention (which includes
// statement_timeout), and idle_in_transaction_session_timeout.
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57|25P03)/;

/** PostgreSQL is unreachable, overloaded or too slow, so the same request can succeed later. */
export class DatabaseUnavailableError extends Error {
  readonly statusCode = 503;
}

/** Rethrows an error of the pg driver, as a `DatabaseUnavailableError` unless the statement was at fault. */
export function rethrowDriverError(error: Error): never {
  const isStatementError =
    error instanceof pg.DatabaseError &&
    !UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
  throw isStatementError
    ? error
    : new DatabaseUnavailableError(error.message, { cause: error });
}

export function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === constraintName
  );
}
