import { CsvError, parse, type Options } from 'csv-parse/sync';
import { OperatorError } from '../OperatorError';

export interface CsvRecord {
  /** The line on which the record starts. A quoted cell can span several. */
  lineNumber: number;
  cells: string[];
}

/** Returns the records that are not blank, with trimmed cells. */
export function parseCsvRecords(
  text: string,
  options: Pick<Options, 'delimiter' | 'to_line' | 'skip_records_with_error'>,
): CsvRecord[] {
  const records: CsvRecord[] = [];
  let lineNumber = 1;
  try {
    // csv-parse counts a CRLF inside a quoted cell as two lines.
    parse(text.replace(/\r\n?/g, '\n'), {
      ...options,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      on_record: (cells, { lines }) => {
        records.push({ lineNumber, cells: cells.map(cell => cell.trim()) });
        lineNumber = lines + 1;
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new OperatorError(
          `Line ${lineNumber}: a quotation mark is misplaced or not closed`,
          {
            cause: error,
          },
        )
      : error;
  }
  return records.filter(record => record.cells.some(cell => cell !== ''));
}
