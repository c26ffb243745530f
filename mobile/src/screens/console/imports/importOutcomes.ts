import type { ImportCounts, ImportPreview } from '@tabard/contract';
import type { IconName } from '../../../components/icons/Icon';
import type { Tone } from '../../../theme';
import { formatCount, formatNumber } from '../../../utils/formatNumber';

export type Outcome = keyof ImportCounts;

interface OutcomeDescription {
  outcome: Outcome;
  label: string;
  tone: Tone;
  icon: IconName;
}

export const OUTCOMES: OutcomeDescription[] = [
  { outcome: 'added', label: 'To add', tone: 'success', icon: 'add-circle' },
  { outcome: 'changed', label: 'To change', tone: 'info', icon: 'sync-circle' },
  {
    outcome: 'unchanged',
    label: 'Unchanged',
    tone: 'neutral',
    icon: 'remove-circle',
  },
  {
    outcome: 'refused',
    label: 'Refused',
    tone: 'danger',
    icon: 'alert-circle',
  },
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
  counts: { added, changed, refused },
  missing_options,
}: ImportPreview): string {
  if (added + changed === 0) {
    return missing_options.length > 0
      ? 'Answer to continue'
      : 'Nothing to import';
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
