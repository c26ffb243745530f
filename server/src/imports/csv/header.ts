import { createFileError, parseRecords, type CsvRecord } from './records';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 100;
const MAX_HEADER_OFFSET = 100_000;

// Google Workspace adds these to its headings.
const ANNOTATION_PATTERN = /\[(required|read only|upload only)\]/i;

export interface CsvColumn {
  label: string;
  /** Other headings that mean this column. Its name is preferred, then these in order. */
  aliases: readonly string[];
  /** Sorts a filled cell into a class, so that the whole column can settle how it is read. */
  classifyCell?(cell: string): string | undefined;
}

export interface CsvLayout {
  /** By name. The columns that identify a row come first. */
  columns: Record<string, CsvColumn>;
  /** A file needs one column of each entry. */
  requiredColumns: readonly { names: readonly string[]; hint?: string }[];
}

export interface UsedColumn extends CsvColumn {
  heading: string;
  cellIndex: number;
  /** The number of cells in each class of `classifyCell`. */
  classCounts: Map<string, number>;
}

export interface CsvHeader extends CsvRecord {
  delimiter: string;
  /** The layout's columns that the file has, by name. */
  columns: Map<string, UsedColumn>;
}

/** Removes the case, accents, spaces and punctuation of a heading or keyword. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function normalizeHeading(heading: string): string {
  return normalizeKeyword(heading.replace(ANNOTATION_PATTERN, ''));
}

function findColumns(
  cells: readonly string[],
  layout: CsvLayout,
): CsvHeader['columns'] {
  const headings = cells.map(normalizeHeading);
  const columns: CsvHeader['columns'] = new Map();
  for (const [name, column] of Object.entries(layout.columns)) {
    const cellIndex = [name, ...column.aliases]
      .map(heading => headings.indexOf(normalizeKeyword(heading)))
      .find(index => index >= 0);
    if (cellIndex !== undefined) {
      const heading = (cells[cellIndex] ?? name).replace(/\s+/g, ' ');
      columns.set(name, {
        ...column,
        heading,
        cellIndex,
        classCounts: new Map(),
      });
    }
  }
  return columns;
}

function assertHeaderValid(
  { lineNumber, cells, columns }: CsvHeader,
  layout: CsvLayout,
): void {
  const headings = cells.map(normalizeHeading);
  for (const { heading, cellIndex } of columns.values()) {
    if (headings.lastIndexOf(normalizeHeading(heading)) !== cellIndex) {
      throw createFileError(
        `Line ${lineNumber}: the header has more than one ${heading} column`,
      );
    }
  }
  for (const {
    names,
    hint = 'Add or rename a column',
  } of layout.requiredColumns) {
    if (!names.some(name => columns.has(name))) {
      throw createFileError(
        `Line ${lineNumber}: the header ${JSON.stringify(cells)} has no ${names[0]} column. ${hint}`,
      );
    }
  }
}

/** The header is the first row that names the most columns, under any delimiter. Rows above it are titles. */
export async function findHeader(
  text: string,
  layout: CsvLayout,
): Promise<CsvHeader> {
  const declaredDelimiter = /^sep=([^"\r\n])/i.exec(text)?.[1];
  let header: CsvHeader | undefined;
  for (const delimiter of declaredDelimiter
    ? [declaredDelimiter]
    : DELIMITERS) {
    const records = parseRecords(text.slice(0, MAX_HEADER_OFFSET), {
      delimiter,
      // Quoted cells are malformed under a wrong delimiter.
      skip_records_with_error: true,
    });
    for await (const record of records) {
      if (record.lineNumber > MAX_HEADER_LINE_NUMBER) {
        break;
      }
      const columns = findColumns(record.cells, layout);
      if (columns.size > (header?.columns.size ?? 0)) {
        header = { ...record, delimiter, columns };
      }
    }
  }
  if (!header) {
    const names = layout.requiredColumns.map(column => column.names[0]);
    throw createFileError(
      `The file has no header row with a known column. Expected: ${names.join(',')}`,
    );
  }
  assertHeaderValid(header, layout);
  return header;
}
