import type { DeviceEvent } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { AppText } from '../../../../components/text/AppText';
import { formatEntryTime } from '../timeline/formatTimelineTime';
import { TimelineEntry } from '../timeline/TimelineEntry';
import { ValueChange } from '../timeline/ValueChange';
import { describeEvent } from './describeEvent';

export const EventEntry = memo(
  ({ event }: { event: DeviceEvent }): ReactNode => {
    const { field, actor, created_at } = event;
    const { detail, ...summary } = describeEvent(event);
    const actorName = actor?.display_name ?? 'Reported by the tablet';
    const detailText = detail && (
      <AppText variant="caption" color="secondary">
        {detail}
      </AppText>
    );
    return (
      <TimelineEntry
        {...summary}
        caption={`${formatEntryTime(created_at)} · ${actorName}`}
      >
        {field ? <ValueChange change={{ ...event, field }} /> : detailText}
      </TimelineEntry>
    );
  },
);
