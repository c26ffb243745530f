import type { Usage, UsageSource } from '@tabard/contract';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { formatCode } from '../../utils/formatCode';
import { formatCount } from '../../utils/formatNumber';
import { formatDate, formatRelativeTime } from '../../utils/formatTime';
import { RowGroup } from '../rows/RowGroup';
import { ValueRow } from '../rows/ValueRow';

const SOURCE_LABELS: Record<UsageSource, string> = {
  device: 'Measured on the tablet',
  admin: 'Entered by an administrator',
  import: "Imported from the carrier's report",
};

/** Figures are kept when a policy moves the start of the period past them. */
function describeKeptFigures({
  recorded_at,
  period_starts_at,
}: Usage): string | undefined {
  return recorded_at !== null && recorded_at < period_starts_at
    ? `These figures are from ${formatDate(recorded_at)}, before this period started.`
    : undefined;
}

interface UsagePeriodGroupProps {
  usage: Usage;
  /** Above the rows, in the same card. */
  header?: ReactNode;
}

export function UsagePeriodGroup({
  usage,
  header,
}: UsagePeriodGroupProps): ReactNode {
  const nowMs = useNow();
  const remainingDayCount = Math.ceil(
    dayjs(usage.period_ends_at).diff(nowMs, 'day', true),
  );
  return (
    <RowGroup footnote={describeKeptFigures(usage)}>
      {header}
      <ValueRow label="Period start" value={formatDate(usage.period_start)} />
      <ValueRow
        label="Time left"
        value={
          remainingDayCount > 0
            ? formatCount(remainingDayCount, 'day')
            : 'Period ended'
        }
      />
      {usage.source && (
        <ValueRow
          label="Source"
          value={SOURCE_LABELS[usage.source] ?? formatCode(usage.source)}
        />
      )}
      {usage.recorded_at !== null && (
        <ValueRow
          label="Updated"
          value={formatRelativeTime(usage.recorded_at, nowMs)}
        />
      )}
    </RowGroup>
  );
}
