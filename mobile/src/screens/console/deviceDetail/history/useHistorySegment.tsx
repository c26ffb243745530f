import { useState, type ReactNode } from 'react';
import { ChoiceChips } from '../../../../components/inputs/ChoiceChips';
import type { Option } from '../../../../components/inputs/Option';
import { EmptyState } from '../../../../components/states/EmptyState';
import type { DeviceSectionProps } from '../DeviceSectionProps';
import type { SegmentContent } from '../SegmentContent';
import type { TimelineItem } from '../timeline/TimelineRow';
import { EnrollmentGroup } from './EnrollmentGroup';
import { EventEntry } from './EventEntry';
import { ReasonEntry } from './ReasonEntry';
import { useEnrollmentList } from './useEnrollmentList';
import {
  isDeviceEvent,
  useHistoryList,
  type HistoryItem,
  type HistoryKind,
} from './useHistoryList';

const KIND_OPTIONS: Option<HistoryKind>[] = [
  { value: 'changes', label: 'Changes' },
  { value: 'compliance', label: 'Compliance' },
];

const EMPTY_STATES: Record<HistoryKind, ReactNode> = {
  changes: (
    <EmptyState
      icon="time-outline"
      title="No changes yet"
      description="Updates, edits, assignments and installs appear here."
    />
  ),
  compliance: (
    <EmptyState
      icon="checkmark-circle-outline"
      tone="success"
      title="Always compliant"
      description="Any reason for being pending or non-compliant appears here, with how long it lasted."
    />
  ),
};

function buildTimelineItem(item: HistoryItem): TimelineItem {
  return isDeviceEvent(item)
    ? {
        key: `event-${item.id}`,
        timestamp: item.created_at,
        entry: <EventEntry event={item} />,
      }
    : {
        key: `reason-${item.id}`,
        timestamp: item.started_at,
        entry: <ReasonEntry reason={item} />,
      };
}

export function useHistorySegment(
  { device, onOpenOverlay }: DeviceSectionProps,
  isSelected: boolean,
): SegmentContent {
  const [kind, setKind] = useState<HistoryKind>('changes');
  const list = useHistoryList(device.id, kind, isSelected);
  const enrollmentList = useEnrollmentList(device.id, isSelected);
  return {
    header: (
      <>
        <EnrollmentGroup
          list={enrollmentList}
          onShowAll={() => onOpenOverlay('enrollments')}
        />
        <ChoiceChips
          label="History of"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      </>
    ),
    timeline: { ...list, items: list.items.map(buildTimelineItem) },
    emptyState: EMPTY_STATES[kind],
    onRefreshHeader: enrollmentList.refresh,
  };
}
