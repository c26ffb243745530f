import { useState, type ReactNode } from 'react';
import { ChoiceChips } from '../../../../components/inputs/ChoiceChips';
import type { Option } from '../../../../components/inputs/Option';
import { EmptyState } from '../../../../components/states/EmptyState';
import type { ListSegmentProps } from '../DeviceSectionProps';
import { TimelineList } from '../timeline/TimelineList';
import { EnrollmentGroup } from './EnrollmentGroup';
import { EventEntry } from './EventEntry';
import { ReasonEntry } from './ReasonEntry';
import { useEnrollmentList } from './useEnrollmentList';
import {
  isDeviceEvent,
  useHistoryList,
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

export function HistorySegment({
  device,
  header,
  onRefreshHeader,
  onOpenOverlay,
}: ListSegmentProps): ReactNode {
  const [kind, setKind] = useState<HistoryKind>('changes');
  const list = useHistoryList(device.id, kind);
  const enrollmentList = useEnrollmentList(device.id);
  return (
    <TimelineList
      list={list}
      header={
        <>
          {header}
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
      }
      onRefreshHeader={() =>
        Promise.all([onRefreshHeader(), enrollmentList.refresh()])
      }
      getTimestamp={item =>
        isDeviceEvent(item) ? item.created_at : item.started_at
      }
      renderEntry={item =>
        isDeviceEvent(item) ? (
          <EventEntry event={item} />
        ) : (
          <ReasonEntry reason={item} />
        )
      }
      emptyState={EMPTY_STATES[kind]}
    />
  );
}
