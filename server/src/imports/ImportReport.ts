import { Readable } from 'node:stream';
import { isDeepStrictEqual } from 'node:util';
import type {
  AuditSubject,
  ImportCounts,
  ImportFormatOption,
  ImportPreview,
  ImportRow,
} from '@tabard/contract';
import type { ZodType } from 'zod';
import type { WriteOutcome } from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import { ApiError } from '../http/ApiError';
import {
  readRows,
  type CsvFile,
  type InvalidRow,
  type RowLocation,
  type ValidRow,
} from './csv/csvFile';
import type { ImportRequest } from './ImportRequest';

/** Larger batches save little time, and raise the peak memory by tens of megabytes. */
const BATCH_ROW_COUNT = 500;

export function describeChange(
  label: string,
  oldValue: string | null,
  newValue: string | null,
): string {
  return oldValue === null
    ? `${label}: ${newValue}`
    : `${label}: ${oldValue} → ${newValue}`;
}

export function listRefusals({ rows }: ImportPreview): string[] {
  return rows
    .filter(row => row.outcome === 'refused')
    .flatMap(row =>
      row.details.map(detail => `Line ${row.line_number}: ${detail}`),
    );
}

export class RefusedRowsError extends ApiError {
  constructor(readonly preview: ImportPreview) {
    super(
      'invalid_input',
      [
        'Nothing was imported. Correct these rows:',
        ...listRefusals(preview),
      ].join('\n'),
    );
  }
}

/** Collects what an import does with each row of one file. */
export class ImportReport {
  private readonly counts: ImportCounts = {
    added: 0,
    changed: 0,
    unchanged: 0,
    refused: 0,
  };
  private readonly rows: ImportRow[] = [];
  private readonly missingOptions = new Set<ImportFormatOption>();

  constructor(
    private readonly file: CsvFile,
    private readonly request: ImportRequest,
  ) {}

  addRow(
    { lineNumber, name }: RowLocation,
    outcome: ImportRow['outcome'],
    details: string[] = [],
  ): void {
    this.counts[outcome] += 1;
    if (this.counts[outcome] <= this.request.maxListedRows) {
      this.rows.push({ line_number: lineNumber, outcome, name, details });
    }
  }

  /** Yields the valid rows, for the caller to add. It refuses the others, and reports the progress. */
  async *readBatches<Fields>(
    rowSchema: ZodType<Fields>,
    label = 'Checking rows',
  ): AsyncGenerator<ValidRow<Fields>[]> {
    const { rowCount } = this.file;
    let batch: ValidRow<Fields>[] = [];
    let readCount = 0;
    // A Readable reads ahead, so the next batch is parsed while PostgreSQL works on this one.
    const rows: AsyncIterable<ValidRow<Fields> | InvalidRow> = Readable.from(
      readRows(this.file, rowSchema),
      { highWaterMark: BATCH_ROW_COUNT },
    );
    for await (const row of rows) {
      if ('fields' in row) {
        batch.push(row);
      } else {
        this.addRow(row, 'refused', row.errors);
        row.missingOptions.forEach(option => this.missingOptions.add(option));
      }
      readCount += 1;
      if (readCount % BATCH_ROW_COUNT === 0 || readCount === rowCount) {
        yield batch;
        batch = [];
        this.request.reportProgress({
          label,
          done_count: readCount,
          total_count: rowCount,
        });
      }
    }
  }

  /** `counts` replaces the report's own for a repeated request, which gets the first one's. */
  getPreview(counts = this.counts): ImportPreview {
    const { cells, columns } = this.file.header;
    const usedColumns = [...columns.values()].sort(
      (first, second) => first.cellIndex - second.cellIndex,
    );
    return {
      counts,
      rows: this.rows.toSorted(
        (first, second) => first.line_number - second.line_number,
      ),
      used_columns: usedColumns.map(({ heading, label }) => ({
        heading,
        label,
      })),
      ignored_columns: cells.filter(
        (heading, index) =>
          heading !== '' &&
          !usedColumns.some(column => column.cellIndex === index),
      ),
      missing_options: [...this.missingOptions],
    };
  }

  /** Returns the error that keeps the rows from being written as they were reported, if there is one. */
  findRefusal(): ApiError | undefined {
    const { expected_counts, skips_refused_rows } = this.request;
    if (expected_counts && !isDeepStrictEqual(expected_counts, this.counts)) {
      return new ApiError(
        'target_changed',
        'Nothing was imported, because the records have changed since the preview.',
      );
    }
    return this.counts.refused > 0 && !skips_refused_rows
      ? new RefusedRowsError(this.getPreview())
      : undefined;
  }

  /** Call it inside the admin write: a repeated request has other counts, and must get the first result. */
  assertConfirmed(): void {
    const error = this.findRefusal();
    if (error) {
      throw error;
    }
  }

  getWriteOutcome(type: AuditSubject['type']): WriteOutcome<ImportCounts> {
    const writtenCount = this.counts.added + this.counts.changed;
    const name = `${writtenCount.toLocaleString('en-US')} ${type}${writtenCount === 1 ? '' : 's'}`;
    return {
      result: this.counts,
      subject: { type, id: null, name },
      changes: listChanges(null, this.counts),
      isUnchanged: writtenCount === 0,
    };
  }
}
