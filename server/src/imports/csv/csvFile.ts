import type { ImportFormatOption } from '@tabard/contract';
import * as z from 'zod';
import {
  findHeader,
  type CsvHeader,
  type CsvLayout,
  type UsedColumn,
} from './header';
import { parseRecords, type CsvRecord } from './records';

const TOTAL_LABEL_PATTERN =
  /^((grand |sub-?)?totals?|sum|summe|gesamt|totaal|totale)\s*($|[:(])/i;
const TOTAL_VALUE_PATTERN = /^\P{L}*(MB)?$/u;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;
// Running text, such as `Page 1 of 2` or `Source: Finance`.
const NOTE_PATTERN = /: | \p{Ll}{2}/u;

export interface CsvFile {
  text: string;
  header: CsvHeader;
  rowCount: number;
  maxCellCount: number;
}

export interface RowLocation {
  lineNumber: number;
  /** The first filled cell, in the order of the layout's columns. */
  name: string;
}

export interface ValidRow<Fields> extends RowLocation {
  fields: Fields;
  /** For an error message, those of the columns' cells that are filled, each with the file's own heading. */
  describeCells(columnNames: readonly string[]): string[];
}

export interface InvalidRow extends RowLocation {
  errors: string[];
  /** The options that would settle its ambiguous cells. */
  missingOptions: ImportFormatOption[];
}

/** False for a blank row, a rule and a total. */
function isDataRow(cells: readonly string[]): boolean {
  const label = cells.find(cell => ALPHANUMERIC_PATTERN.test(cell));
  if (label === undefined) {
    return false;
  }
  const isTotal =
    TOTAL_LABEL_PATTERN.test(label) &&
    cells.every(cell => cell === label || TOTAL_VALUE_PATTERN.test(cell));
  return !isTotal;
}

/** Leaves out the titles above the header, and its repetitions. */
async function* readDataRecords(
  text: string,
  header: CsvHeader,
): AsyncGenerator<CsvRecord> {
  let isBelowHeader = false;
  for await (const record of parseRecords(text, {
    delimiter: header.delimiter,
  })) {
    if (header.cells.every((cell, index) => cell === record.cells[index])) {
      isBelowHeader = true;
    } else if (isBelowHeader && isDataRow(record.cells)) {
      yield record;
    }
  }
}

function countCellClasses(
  { columns }: CsvHeader,
  cells: readonly string[],
): void {
  for (const { cellIndex, classifyCell, classCounts } of columns.values()) {
    const cell = cells[cellIndex];
    const cellClass = cell && classifyCell?.(cell);
    if (cellClass) {
      classCounts.set(cellClass, (classCounts.get(cellClass) ?? 0) + 1);
    }
  }
}

/** Makes a first pass through the file, which keeps no rows, to learn how its columns are written. */
export async function openCsvFile(
  text: string,
  layout: CsvLayout,
): Promise<CsvFile> {
  const header = await findHeader(text, layout);
  const headingCount = header.cells.length;
  let rowCount = 0;
  // Some programs end every data row with a delimiter, which adds an empty cell.
  let hasTrailingDelimiter = true;
  for await (const { cells } of readDataRecords(text, header)) {
    rowCount += 1;
    hasTrailingDelimiter &&= cells[headingCount] === '';
    countCellClasses(header, cells);
  }
  const maxCellCount = hasTrailingDelimiter ? headingCount + 1 : headingCount;
  return { text, header, rowCount, maxCellCount };
}

function findShapeError(
  { header, maxCellCount }: CsvFile,
  cells: readonly string[],
): string | undefined {
  if (cells.length > maxCellCount) {
    return `the row has more cells than the header. Put quotation marks around a value that contains ${JSON.stringify(header.delimiter)}`;
  }
  const [firstValue = '', secondValue] = cells.filter(cell => cell !== '');
  return maxCellCount > 1 && !secondValue && NOTE_PATTERN.test(firstValue)
    ? `the row holds only ${JSON.stringify(firstValue)}. Delete it if it is a note, or fill in its other cells`
    : undefined;
}

function describeCell(
  { heading, cellIndex }: UsedColumn,
  cells: readonly string[],
): string {
  return `${heading} ${JSON.stringify(cells[cellIndex] ?? '')}`;
}

function parseRow<Fields>(
  file: CsvFile,
  { lineNumber, cells }: CsvRecord,
  rowSchema: z.ZodType<Fields>,
): ValidRow<Fields> | InvalidRow {
  const { header } = file;
  const values: Record<string, string> = {};
  for (const [columnName, { cellIndex }] of header.columns) {
    values[columnName] = cells[cellIndex] ?? '';
  }
  const name = Object.values(values).find(value => value !== '') ?? '';
  const shapeError = findShapeError(file, cells);
  if (shapeError) {
    return { lineNumber, name, errors: [shapeError], missingOptions: [] };
  }
  const result = rowSchema.safeParse(values);
  if (result.success) {
    return {
      lineNumber,
      name,
      fields: result.data,
      describeCells: columnNames =>
        columnNames.flatMap(columnName => {
          const column = header.columns.get(columnName);
          return column && values[columnName]
            ? describeCell(column, cells)
            : [];
        }),
    };
  }
  const { issues } = result.error;
  return {
    lineNumber,
    name,
    errors: issues.map(({ path, message }) => {
      const column = header.columns.get(path.join());
      return column ? `${describeCell(column, cells)}: ${message}` : message;
    }),
    missingOptions: issues.flatMap(
      issue => (issue.code === 'custom' && issue.params?.missingOption) || [],
    ),
  };
}

/** The keys of `rowSchema` are the layout's column names. A column that the file lacks is undefined. */
export async function* readRows<Fields>(
  file: CsvFile,
  rowSchema: z.ZodType<Fields>,
): AsyncGenerator<ValidRow<Fields> | InvalidRow> {
  const compiledSchema = z.compile(rowSchema);
  for await (const record of readDataRecords(file.text, file.header)) {
    yield parseRow(file, record, compiledSchema);
  }
}
