import type { ImportPreview } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { AppText } from '../../../components/text/AppText';
import { formatNumber } from '../../../utils/formatNumber';
import type { Outcome } from './importOutcomes';

const ROW_GROUP_TITLES: Record<Outcome, string> = {
  added: 'Rows to add',
  changed: 'Rows to change',
  unchanged: 'Unchanged rows',
  refused: 'Refused rows',
};

/** "Tag (Asset tag)", or the heading alone when it starts with the field's own name. */
function formatUsedColumn({
  heading,
  label,
}: ImportPreview['used_columns'][number]): string {
  return heading
    .toLowerCase()
    .replaceAll('_', ' ')
    .startsWith(label.toLowerCase())
    ? heading
    : `${heading} (${label})`;
}

export function ColumnGroup({
  preview,
}: {
  preview: ImportPreview;
}): ReactNode {
  return (
    <RowGroup>
      <ListRow
        title="Columns used"
        subtitle={preview.used_columns.map(formatUsedColumn).join(', ')}
      />
      <ListRow
        title="Columns ignored"
        subtitle={preview.ignored_columns.join(', ') || 'None'}
      />
    </RowGroup>
  );
}

export function OutcomeRowGroup({
  preview,
  outcome,
}: {
  preview: ImportPreview;
  outcome: Outcome;
}): ReactNode {
  const rows = preview.rows.filter(row => row.outcome === outcome);
  const totalCount = preview.counts[outcome];
  if (rows.length === 0) {
    return null;
  }
  return (
    <RowGroup
      title={ROW_GROUP_TITLES[outcome]}
      footnote={
        rows.length < totalCount
          ? `The first ${formatNumber(rows.length)} of ${formatNumber(totalCount)}.`
          : undefined
      }
    >
      {rows.map(({ line_number, name, details }) => (
        <ListRow
          key={line_number}
          title={name || 'No name'}
          isEmphasized
          trailing={
            <AppText variant="caption" color="muted">
              Line {line_number}
            </AppText>
          }
        >
          {details.map(detail => (
            <AppText
              key={detail}
              variant="caption"
              color={outcome === 'refused' ? 'danger' : 'secondary'}
            >
              {detail}
            </AppText>
          ))}
        </ListRow>
      ))}
    </RowGroup>
  );
}
