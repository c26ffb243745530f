import type {
  ImportFormatOption,
  ImportKind,
  ImportPreview,
  ImportProgress,
  ImportRow,
} from '@tabard/contract';
import { listRefusals, RefusedRowsError } from '../imports/ImportReport';

const PROGRESS_INTERVAL_MS = 1000;

const OPTION_HINTS: Record<ImportFormatOption, string> = {
  date_order: 'Add --date-order day_first or --date-order month_first.',
  decimal_separator:
    'Add --decimal-separator point or --decimal-separator comma.',
};

const ROW_ACTIONS: Partial<Record<ImportRow['outcome'], string>> = {
  added: 'Add',
  changed: 'Change',
  unchanged: 'Leave',
};

/** The returned function prints the end of each step, and otherwise at most one line a second. */
export function createProgressPrinter(): (progress: ImportProgress) => void {
  let lastPrintMs = 0;
  return ({ label, done_count, total_count }) => {
    if (
      done_count === total_count ||
      Date.now() - lastPrintMs >= PROGRESS_INTERVAL_MS
    ) {
      lastPrintMs = Date.now();
      console.error(`${label}: ${done_count} of ${total_count}`);
    }
  };
}

function describeColumns({
  used_columns,
  ignored_columns,
}: ImportPreview): string[] {
  const usedLine = `Columns used: ${used_columns.map(column => column.heading).join(', ')}`;
  return ignored_columns.length === 0
    ? [usedLine]
    : [usedLine, `Columns ignored: ${ignored_columns.join(', ')}`];
}

function describeCounts(kind: ImportKind, { counts }: ImportPreview): string {
  const start = {
    assets: `Assets: ${counts.added} new,`,
    members: `Members: ${counts.added} new,`,
    usage: 'Devices:',
  }[kind];
  const skippedText = counts.refused > 0 ? `, ${counts.refused} skipped` : '';
  return `${start} ${counts.changed} changed, ${counts.unchanged} unchanged${skippedText}.`;
}

export function describeRefusal(preview: ImportPreview): string {
  return [
    ...describeColumns(preview),
    new RefusedRowsError(preview).message,
    ...preview.missing_options.map(option => OPTION_HINTS[option]),
  ].join('\n');
}

export function printImport(
  kind: ImportKind,
  preview: ImportPreview,
  isDryRun: boolean,
): void {
  listRefusals(preview).forEach(line => console.error(line));
  describeColumns(preview).forEach(line => console.log(line));
  if (!isDryRun) {
    console.log(describeCounts(kind, preview));
    return;
  }
  for (const { outcome, name, details } of preview.rows) {
    if (ROW_ACTIONS[outcome] && details.length > 0) {
      console.log(`${ROW_ACTIONS[outcome]} ${name}: ${details.join(', ')}`);
    }
  }
  console.log(`${describeCounts(kind, preview)} Dry run: nothing was written.`);
}
