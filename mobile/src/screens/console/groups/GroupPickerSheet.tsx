import type { Group } from '@tabard/contract';
import type { ReactNode } from 'react';
import { SingleSelectSheet } from '../../../components/overlays/SingleSelectSheet';
import { EmptyState } from '../../../components/states/EmptyState';
import { useGroupList } from '../../../queries/groups';
import { describeGroup } from './describeGroup';

interface GroupPickerSheetProps {
  title?: string;
  /** Null checks "No group". */
  selectedId?: string | null;
  /** Omits the "No group" row. */
  isRequired?: boolean;
  /** Called after `onClose`, so it can open a dialog that confirms the choice. */
  onSelect: (group: Group | null) => void;
  onClose: () => void;
}

export function GroupPickerSheet({
  title = 'Choose a group',
  selectedId,
  isRequired,
  ...handlers
}: GroupPickerSheetProps): ReactNode {
  const list = useGroupList();
  return (
    <SingleSelectSheet
      {...handlers}
      title={title}
      list={list}
      selectedId={selectedId}
      noneLabel={isRequired ? undefined : 'No group'}
      searchLabel="Search groups"
      getSubtitle={describeGroup}
      emptyState={
        <EmptyState
          icon="business-outline"
          title="No groups yet"
          description="Create one in Policies, under Groups."
        />
      }
    />
  );
}
