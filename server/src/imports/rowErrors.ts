import { OperatorError } from '../OperatorError';

export interface RowError {
  lineNumber: number;
  message: string;
}

/** Throws one error that lists every bad row in line order. */
export function assertNoRowErrors(errors: readonly RowError[]): void {
  if (errors.length === 0) {
    return;
  }
  const lines = errors
    .toSorted((first, second) => first.lineNumber - second.lineNumber)
    .map(error => `Line ${error.lineNumber}: ${error.message}`);
  throw new OperatorError(
    ['Nothing was imported. Correct these rows:', ...lines].join('\n'),
  );
}

/** Reports each row whose value in `columnName` repeats an earlier row's, whatever the case. */
export function findDuplicateRows<ColumnName extends string>(
  rows: readonly (Record<ColumnName, string> & { lineNumber: number })[],
  columnName: ColumnName,
): RowError[] {
  const firstLineNumbers = new Map<string, number>();
  return rows.flatMap(row => {
    const key = row[columnName].toUpperCase();
    const firstLineNumber = firstLineNumbers.get(key);
    if (firstLineNumber === undefined) {
      firstLineNumbers.set(key, row.lineNumber);
      return [];
    }
    return {
      lineNumber: row.lineNumber,
      message: `${columnName} ${JSON.stringify(row[columnName])} is already on line ${firstLineNumber}`,
    };
  });
}
