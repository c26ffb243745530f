import type { ComplianceHistoryEntry } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import {
  REASON_ICONS,
  REASON_TONES,
} from '../../../../components/compliance/reasonCodes';
import { useNow } from '../../../../hooks/useNow';
import { formatDuration } from '../../../../utils/formatTime';
import { formatEntryTime } from '../timeline/formatTimelineTime';
import { TimelineEntry } from '../timeline/TimelineEntry';

export const ReasonEntry = memo(
  ({ reason }: { reason: ComplianceHistoryEntry }): ReactNode => {
    const nowMs = useNow();
    const { code, message, started_at, resolved_at } = reason;
    const startTime = formatEntryTime(started_at);
    const duration = formatDuration(started_at, resolved_at ?? nowMs);
    return (
      <TimelineEntry
        icon={REASON_ICONS[code]}
        tone={REASON_TONES[code]}
        title={message}
        caption={
          resolved_at === null
            ? `Since ${startTime}`
            : `${startTime} – ${formatEntryTime(resolved_at, started_at)}`
        }
        badge={
          resolved_at === null
            ? { label: `Open for ${duration}`, tone: REASON_TONES[code] }
            : { label: `Resolved after ${duration}`, tone: 'success' }
        }
      />
    );
  },
);
