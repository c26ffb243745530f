import { OperatorError } from '../OperatorError';
import { parseCsvRecords, type CsvRecord } from './parseCsvRecords';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 100;

export interface CsvColumn {
  name: string;
  /** Other headings that mean this column. `name` is preferred, then these in order. */
  aliases: readonly string[];
  isOptional?: boolean;
  /** Added to the error when the column is missing. */
  hint?: string;
}

export interface CsvHeader extends CsvRecord {
  delimiter: string;
  /** The cell index of each column that the file has, by column name. */
  cellIndexes: Map<string, number>;
}

function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function findCellIndexes(
  cells: readonly string[],
  columns: readonly CsvColumn[],
): Map<string, number> {
  const headings = cells.map(normalizeHeading);
  const cellIndexes = new Map<string, number>();
  for (const { name, aliases } of columns) {
    const cellIndex = [name, ...aliases]
      .map(heading => headings.indexOf(normalizeHeading(heading)))
      .find(index => index >= 0);
    if (cellIndex !== undefined) {
      cellIndexes.set(name, cellIndex);
    }
  }
  return cellIndexes;
}

function assertColumnsOccurOnce(
  { lineNumber, cells, cellIndexes }: CsvHeader,
  columns: readonly CsvColumn[],
): void {
  const headings = cells.map(normalizeHeading);
  for (const [name, cellIndex] of cellIndexes) {
    if (
      headings.filter(heading => heading === headings[cellIndex]).length > 1
    ) {
      throw new OperatorError(
        `Line ${lineNumber}: the header has more than one ${name} column`,
      );
    }
  }
  const missingColumn = columns.find(
    column => !column.isOptional && !cellIndexes.has(column.name),
  );
  if (missingColumn) {
    const { name, hint = 'Add or rename a column' } = missingColumn;
    throw new OperatorError(
      `Line ${lineNumber}: the header ${JSON.stringify(cells)} has no ${name} column. ${hint}`,
    );
  }
}

/** The header is the first row that names the most columns, under any delimiter. Rows above it are titles. */
export function findCsvHeader(
  text: string,
  columns: readonly CsvColumn[],
): CsvHeader {
  const declaredDelimiter = /^sep=([^"\r\n])/i.exec(text)?.[1];
  const delimiters = declaredDelimiter ? [declaredDelimiter] : DELIMITERS;
  const [header] = delimiters
    .flatMap(delimiter =>
      parseCsvRecords(text, {
        delimiter,
        to_line: MAX_HEADER_LINE_NUMBER,
        // Quoted cells are malformed under a wrong delimiter.
        skip_records_with_error: true,
      }).map(record => ({
        ...record,
        delimiter,
        cellIndexes: findCellIndexes(record.cells, columns),
      })),
    )
    .filter(candidate => candidate.cellIndexes.size > 0)
    .sort((first, second) => second.cellIndexes.size - first.cellIndexes.size);
  if (!header) {
    const columnNames = columns.map(column => column.name).join(',');
    throw new OperatorError(
      `The file has no header row. Expected: ${columnNames}`,
    );
  }
  assertColumnsOccurOnce(header, columns);
  return header;
}
