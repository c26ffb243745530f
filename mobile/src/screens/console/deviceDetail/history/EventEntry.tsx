import type { DeviceEvent } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { AppText } from '../../../../components/text/AppText';
import { formatEntryTime } from '../../../../components/timeline/formatTimelineTime';
import { TimelineEntry } from '../../../../components/timeline/TimelineEntry';
import { DeviceFieldChange } from '../changes/DeviceFieldChange';
import { describeActor, describeEvent } from './describeEvent';

export const EventEntry = memo(
  ({ event }: { event: DeviceEvent }): ReactNode => {
    const { field, created_at } = event;
    const { detail, ...summary } = describeEvent(event);
    const detailText = detail && (
      <AppText variant="caption" color="secondary">
        {detail}
      </AppText>
    );
    return (
      <TimelineEntry
        {...summary}
        caption={[formatEntryTime(created_at), describeActor(event)]
          .filter(Boolean)
          .join(' · ')}
      >
        {field ? (
          <DeviceFieldChange change={{ ...event, field }} />
        ) : (
          detailText
        )}
      </TimelineEntry>
    );
  },
);
