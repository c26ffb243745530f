import { useState, type ReactNode } from 'react';
import type { Option } from '../../../components/inputs/Option';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import type { PagedList } from '../../../queries/usePagedList';
import { useCommandsSegment } from './commands/useCommandsSegment';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { DeviceHeader } from './header/DeviceHeader';
import { useHistorySegment } from './history/useHistorySegment';
import { InventorySegment } from './inventory/InventorySegment';
import { OverviewSegment } from './overview/OverviewSegment';
import type { SegmentContent } from './SegmentContent';
import { TimelineRow, type TimelineItem } from './timeline/TimelineRow';

type Segment = 'overview' | 'inventory' | 'commands' | 'history';

const SEGMENT_OPTIONS: Option<Segment>[] = [
  { value: 'overview', label: 'Overview' },
  { value: 'inventory', label: 'Inventory' },
  { value: 'commands', label: 'Commands' },
  { value: 'history', label: 'History' },
];

interface DeviceSegmentsProps extends DeviceSectionProps {
  fetchedAtMs: number;
  onRefreshDevice: () => Promise<unknown>;
}

function buildEmptyTimeline(updatedAtMs: number): PagedList<TimelineItem> {
  return {
    items: [],
    isLoading: false,
    error: null,
    isLoadingMore: false,
    updatedAtMs,
    refresh: () => Promise.resolve(),
    loadMore: () => Promise.resolve(),
  };
}

/** All segments render into one list, so that switching keeps the scroll offset and the screen reader's focus. */
export function DeviceSegments({
  fetchedAtMs,
  onRefreshDevice,
  ...sectionProps
}: DeviceSegmentsProps): ReactNode {
  const [segment, setSegment] = useState<Segment>('overview');
  const contentBySegment: Record<Segment, SegmentContent> = {
    overview: { header: <OverviewSegment {...sectionProps} /> },
    inventory: { header: <InventorySegment {...sectionProps} /> },
    commands: useCommandsSegment(sectionProps.device, segment === 'commands'),
    history: useHistorySegment(sectionProps, segment === 'history'),
  };
  const content = contentBySegment[segment];
  const timeline = content.timeline ?? buildEmptyTimeline(fetchedAtMs);
  return (
    <PagedItemList
      list={timeline}
      layout="timeline"
      getKey={item => item.key}
      header={
        <>
          <DeviceHeader {...sectionProps} />
          <SegmentedControl
            options={SEGMENT_OPTIONS}
            value={segment}
            onChange={setSegment}
          />
          {content.header}
        </>
      }
      renderItem={(item, index) => (
        <TimelineRow
          item={item}
          previousItem={timeline.items[index - 1]}
          nextItem={timeline.items[index + 1]}
        />
      )}
      emptyState={content.emptyState}
      onRefreshHeader={() =>
        Promise.all([onRefreshDevice(), content.onRefreshHeader?.()])
      }
    />
  );
}
