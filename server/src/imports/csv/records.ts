import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse, type Options } from 'csv-parse';
import { ApiError } from '../../http/ApiError';

/** Other requests run between two chunks. With the `u` flag, no chunk ends inside a character. */
const CHUNK_PATTERN = /[^]{1,4096}/gu;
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

function cleanCell(cell: string): string {
  return cell.trim().replace(TEXT_MARKER_PATTERN, '$1');
}

/** Yields every record, blank ones too, with trimmed cells. */
export async function* parseRecords(
  text: string,
  options: Pick<Options, 'delimiter' | 'skip_records_with_error'>,
): AsyncGenerator<CsvRecord> {
  const parser = parse({
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
  });
  const pendingError = finished(parser).catch((error: Error) => error);
  const records: CsvRecord[] = [];
  // csv-parse's own count takes a CRLF inside a quoted cell for two lines.
  let lineNumber = 1;
  parser.on('data', (cells: string[]) => {
    records.push({ lineNumber, cells: cells.map(cleanCell) });
    lineNumber += 1 + (cells.join().match(LINE_BREAK_PATTERN)?.length ?? 0);
  });

  for (const [chunk] of text.matchAll(CHUNK_PATTERN)) {
    parser.write(chunk);
    await setImmediate();
    yield* records.splice(0);
  }
  parser.end();
  const error = await pendingError;
  if (error) {
    throw error instanceof CsvError
      ? createFileError(
          `Line ${lineNumber}: a quotation mark is misplaced or not closed`,
        )
      : error;
  }
  yield* records;
}
