import type { ImportCounts } from '@tabard/contract';
import type { Tone } from '../../../theme';
import { formatCount, formatNumber } from '../../../utils/formatNumber';

export type Outcome = keyof ImportCounts;

export const OUTCOMES: { outcome: Outcome; label: string; tone: Tone }[] = [
  { outcome: 'added', label: 'To add', tone: 'success' },
  { outcome: 'changed', label: 'To change', tone: 'info' },
  { outcome: 'unchanged', label: 'Unchanged', tone: 'neutral' },
  { outcome: 'refused', label: 'Refused', tone: 'danger' },
];

const OUTCOMES_BY_URGENCY: Outcome[] = ['refused', 'changed', 'added'];

/** The outcome whose rows an admin most needs to check. */
export function getMostUrgentOutcome(counts: ImportCounts): Outcome {
  return (
    OUTCOMES_BY_URGENCY.find(outcome => counts[outcome] > 0) ?? 'unchanged'
  );
}

/** "Import 598 rows, skip 2" */
export function formatImportAction({
  added,
  changed,
  refused,
}: ImportCounts): string {
  if (added + changed === 0) {
    return 'Nothing to import';
  }
  const action = `Import ${formatCount(added + changed, 'row')}`;
  return refused > 0 ? `${action}, skip ${formatNumber(refused)}` : action;
}

/** "590 added, 8 changed, 2 skipped" */
export function formatImportResult({
  refused,
  ...counts
}: ImportCounts): string {
  return Object.entries({ ...counts, skipped: refused })
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${formatNumber(count)} ${outcome}`)
    .join(', ');
}
