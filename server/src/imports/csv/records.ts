import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse, type Options } from 'csv-parse';
import { ApiError } from '../../http/ApiError';

/** Other requests run between two chunks. With the `u` flag, no chunk ends inside a character. */
const CHUNK_PATTERN = /[^]{1,16384}/gu;
const LINE_BREAK_PATTERN = /\r\n?|\n/g;

// An export writes `'+44…` or `="0042"`, so that a spreadsheet keeps the value as text.
const TEXT_MARKER_PATTERN = /^'(?=[=+\-@\d])|^="(.*)"$/;

export interface CsvRecord {
  /** The line on which the record starts. A quoted cell can span several. */
  lineNumber: number;
  cells: string[];
}

/** For a fault that keeps the whole file from being imported. */
export function createFileError(message: string): ApiError {
  return new ApiError('invalid_input', message);
}

/** Decodes UTF-8, or the encoding that a byte order mark names. */
export function decodeText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes);
  if (text === '') {
    throw createFileError('The file is empty');
  }
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw createFileError(
      'The file is not UTF-8 text. Save it as UTF-8 ("CSV UTF-8" in Excel) and try again',
    );
  }
  return text;
}

async function* splitIntoChunks(text: string): AsyncGenerator<string> {
  for (const [chunk] of text.matchAll(CHUNK_PATTERN)) {
    yield chunk;
    await setImmediate();
  }
}

function cleanCell(cell: string): string {
  return cell.trim().replace(TEXT_MARKER_PATTERN, '$1');
}

/** Yields every record, blank ones too, with trimmed cells. */
export async function* parseRecords(
  text: string,
  options: Pick<Options, 'delimiter' | 'skip_records_with_error'>,
): AsyncGenerator<CsvRecord> {
  // The parser runs ahead of the reader, and an error discards the records between them.
  const pendingLineNumbers: number[] = [];
  let nextLineNumber = 1;
  const parser = parse({
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    // csv-parse's own count takes a CRLF inside a quoted cell for two lines.
    on_record: cells => {
      pendingLineNumbers.push(nextLineNumber);
      nextLineNumber += cells.join().split(LINE_BREAK_PATTERN).length;
      return cells;
    },
  });
  Readable.from(splitIntoChunks(text), { highWaterMark: 1 }).pipe(parser);
  try {
    for await (const cells of parser) {
      yield {
        lineNumber: pendingLineNumbers.shift() ?? 0,
        cells: cells.map(cleanCell),
      };
    }
  } catch (error) {
    throw error instanceof CsvError
      ? createFileError(
          `Line ${nextLineNumber}: a quotation mark is misplaced or not closed`,
        )
      : error;
  }
}
