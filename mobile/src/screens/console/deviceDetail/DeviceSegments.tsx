import type { CommandState } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import type { Option } from '../../../components/inputs/Option';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { TimelineRow } from '../../../components/timeline/TimelineRow';
import { useEnrollmentList } from '../../../queries/deviceHistory';
import type { PagedList } from '../../../queries/usePagedList';
import { CommandEntry } from './commands/CommandEntry';
import { CommandFilter, EmptyCommandList } from './commands/CommandFilter';
import { EnrollmentGroup } from './history/EnrollmentGroup';
import { EventEntry } from './history/EventEntry';
import {
  EmptyHistory,
  HistoryFilter,
  type HistoryKind,
} from './history/HistoryFilter';
import { ReasonEntry } from './history/ReasonEntry';
import { InventorySegment } from './inventory/InventorySegment';
import type { DeviceSectionProps } from './overlays/DeviceSectionProps';
import { OverviewSegment } from './overview/OverviewSegment';
import {
  useTimeline,
  type TimelineItem,
  type TimelineSource,
} from './useTimeline';

export type Segment = 'overview' | 'inventory' | 'commands' | 'history';

const SEGMENT_OPTIONS: Option<Segment>[] = [
  { value: 'overview', label: 'Overview' },
  { value: 'inventory', label: 'Inventory' },
  { value: 'commands', label: 'Commands' },
  { value: 'history', label: 'History' },
];

/** What a segment puts into the screen's list. */
interface SegmentContent {
  /** Between the segmented control and the timeline. */
  header: ReactNode;
  timelineSource?: TimelineSource;
  emptyState?: ReactNode;
}

interface DeviceSegmentsProps extends DeviceSectionProps {
  /** Scrolls with the list, above the segmented control. */
  header?: ReactNode;
  segment: Segment;
  fetchedAtMs: number;
  onSegmentChange: (segment: Segment) => void;
  onRefreshDevice: () => Promise<unknown>;
}

function buildEmptyTimeline(updatedAtMs: number): PagedList<TimelineItem> {
  return {
    items: [],
    firstPage: undefined,
    isPlaceholder: false,
    isComplete: true,
    isLoading: false,
    error: null,
    isLoadingMore: false,
    updatedAtMs,
    refreshItems: () => Promise.resolve(),
    loadMore: () => Promise.resolve(),
  };
}

/** All segments render into one list, so that switching keeps the scroll offset and the screen reader's focus. */
export function DeviceSegments({
  header,
  segment,
  fetchedAtMs,
  onSegmentChange,
  onRefreshDevice,
  ...sectionProps
}: DeviceSegmentsProps): ReactNode {
  const { device } = sectionProps;
  const [commandState, setCommandState] = useState<CommandState>();
  const [historyKind, setHistoryKind] = useState<HistoryKind>('changes');
  const enrollmentList = useEnrollmentList(device.id, segment === 'history');
  const contentBySegment: Record<Segment, SegmentContent> = {
    overview: { header: <OverviewSegment {...sectionProps} /> },
    inventory: { header: <InventorySegment {...sectionProps} /> },
    commands: {
      header: <CommandFilter state={commandState} onChange={setCommandState} />,
      timelineSource: 'commands',
      emptyState: (
        <EmptyCommandList state={commandState} onChange={setCommandState} />
      ),
    },
    history: {
      header: (
        <>
          <EnrollmentGroup deviceName={device.name} list={enrollmentList} />
          <HistoryFilter kind={historyKind} onChange={setHistoryKind} />
        </>
      ),
      timelineSource: historyKind,
      emptyState: <EmptyHistory kind={historyKind} />,
    },
  };
  const content = contentBySegment[segment];
  const timeline =
    useTimeline(device.id, content.timelineSource, commandState) ??
    buildEmptyTimeline(fetchedAtMs);

  function renderEntry({ source, record }: TimelineItem): ReactNode {
    switch (source) {
      case 'commands':
        return (
          <CommandEntry
            command={record}
            isDeviceRetired={device.status === 'retired'}
          />
        );
      case 'changes':
        return <EventEntry event={record} />;
      case 'compliance':
        return <ReasonEntry reason={record} />;
    }
  }

  return (
    <PagedItemList
      list={timeline}
      layout="timeline"
      getKey={({ source, record }) => `${source}-${record.id}`}
      header={
        <>
          {header}
          <SegmentedControl
            options={SEGMENT_OPTIONS}
            value={segment}
            onChange={onSegmentChange}
          />
          {content.header}
        </>
      }
      renderItem={(item, index) => (
        <TimelineRow
          timestamp={item.timestamp}
          previousTimestamp={timeline.items[index - 1]?.timestamp}
          nextTimestamp={timeline.items[index + 1]?.timestamp}
        >
          {renderEntry(item)}
        </TimelineRow>
      )}
      emptyState={content.emptyState}
      onRefreshHeader={() =>
        Promise.all([
          onRefreshDevice(),
          segment === 'history' && enrollmentList.refreshItems(),
        ])
      }
    />
  );
}
