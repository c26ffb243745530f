import type {
  ComplianceHistoryEntry,
  ReasonResolution,
} from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { describeReasonCode } from '../../../../components/compliance/reasonCodes';
import type { StatusBadgeProps } from '../../../../components/status/StatusBadge';
import { formatEntryTime } from '../../../../components/timeline/formatTimelineTime';
import { TimelineEntry } from '../../../../components/timeline/TimelineEntry';
import { useNow } from '../../../../hooks/useNow';
import { formatDuration } from '../../../../utils/formatTime';

/** Only a reason whose cause was removed counts as a success. */
function describeResolution(
  resolution: ReasonResolution | null,
): StatusBadgeProps {
  switch (resolution) {
    case 'fixed':
      return { label: 'Fixed', tone: 'success' };
    case 'not_required':
      return {
        label: 'No longer required',
        tone: 'neutral',
        icon: 'remove-circle',
      };
    case 'retired':
      return { label: 'Ended by retirement', tone: 'neutral', icon: 'archive' };
    case 'superseded':
      return { label: 'Replaced', tone: 'neutral', icon: 'swap-horizontal' };
    default:
      return { label: 'Ended', tone: 'neutral', icon: 'stop-circle' };
  }
}

export const ReasonEntry = memo(
  ({ reason }: { reason: ComplianceHistoryEntry }): ReactNode => {
    const nowMs = useNow();
    const { code, message, started_at, resolved_at } = reason;
    const { icon, tone } = describeReasonCode(code);
    const resolution = describeResolution(reason.resolution);
    const startTime = formatEntryTime(started_at);
    const duration = formatDuration(started_at, resolved_at ?? nowMs);
    return (
      <TimelineEntry
        icon={icon}
        tone={tone}
        title={message}
        caption={
          resolved_at === null
            ? `Since ${startTime}`
            : `${startTime} – ${formatEntryTime(resolved_at, started_at)}`
        }
        badge={
          resolved_at === null
            ? { label: `Open for ${duration}`, tone }
            : { ...resolution, label: `${resolution.label} after ${duration}` }
        }
      />
    );
  },
);
