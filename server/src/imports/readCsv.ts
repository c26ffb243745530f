import { isDeepStrictEqual } from 'node:util';
import type { ZodType } from 'zod';
import { OperatorError } from '../OperatorError';
import { findCsvHeader, type CsvColumn, type CsvHeader } from './findCsvHeader';
import { parseCsvRecords, type CsvRecord } from './parseCsvRecords';
import type { RowError } from './rowErrors';

export type CsvRow<Fields> = Fields & { lineNumber: number };

interface CsvContent<Fields> {
  rows: CsvRow<Fields>[];
  errors: RowError[];
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new OperatorError(
      'The file is not UTF-8 text. Save it as UTF-8 ("CSV UTF-8" in Excel) and try again',
      { cause: error },
    );
  }
}

/** Some programs end every data row with a delimiter, which adds an empty cell. */
function getMaxCellCount(
  header: CsvHeader,
  records: readonly CsvRecord[],
): number {
  const headingCount = header.cells.length;
  const hasTrailingDelimiter = records.every(
    ({ cells }) => cells[headingCount] === '',
  );
  return hasTrailingDelimiter ? headingCount + 1 : headingCount;
}

function getCellsByColumnName(
  header: CsvHeader,
  cells: readonly string[],
): Record<string, string> {
  return Object.fromEntries(
    [...header.cellIndexes].map(([name, cellIndex]) => [
      name,
      cells[cellIndex] ?? '',
    ]),
  );
}

/** Returns the rows that match `rowSchema`, whose keys are the names of `columns`, and an error for each other row. */
export function readCsv<Fields extends object>(
  bytes: Uint8Array,
  columns: readonly CsvColumn[],
  rowSchema: ZodType<Fields>,
): CsvContent<Fields> {
  const text = decodeText(bytes);
  const header = findCsvHeader(text, columns);
  const records = parseCsvRecords(text, { delimiter: header.delimiter }).filter(
    ({ lineNumber, cells }) =>
      lineNumber > header.lineNumber && !isDeepStrictEqual(cells, header.cells),
  );
  const maxCellCount = getMaxCellCount(header, records);

  const content: CsvContent<Fields> = { rows: [], errors: [] };
  for (const { lineNumber, cells } of records) {
    if (cells.length > maxCellCount) {
      content.errors.push({
        lineNumber,
        message: `the row has more cells than the header. Put quotation marks around a value that contains ${JSON.stringify(header.delimiter)}`,
      });
      continue;
    }
    const values = getCellsByColumnName(header, cells);
    const result = rowSchema.safeParse(values);
    if (result.success) {
      content.rows.push({ ...result.data, lineNumber });
      continue;
    }
    for (const issue of result.error.issues) {
      const columnName = issue.path.join('.');
      const message = `${columnName} ${JSON.stringify(values[columnName])}: ${issue.message}`;
      content.errors.push({ lineNumber, message });
    }
  }
  return content;
}
