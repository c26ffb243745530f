import type { ReactNode } from 'react';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { EmptyState } from '../../../components/states/EmptyState';
import { useGroupList } from '../../../queries/groups';
import { GroupRow } from './GroupRow';
import { GroupSheet } from './GroupSheet';

interface GroupListProps {
  header: ReactNode;
  openGroupId: string | undefined;
  onOpenChange: (groupId: string | undefined) => void;
  onCreate: () => void;
}

export function GroupList({
  header,
  openGroupId,
  onOpenChange,
  onCreate,
}: GroupListProps): ReactNode {
  const list = useGroupList();
  const openGroup = list.items.find(({ id }) => id === openGroupId);
  return (
    <>
      <PagedItemList
        list={list}
        header={header}
        getKey={group => group.id}
        renderItem={group => (
          <GroupRow group={group} onPress={() => onOpenChange(group.id)} />
        )}
        emptyState={
          <EmptyState
            icon="business-outline"
            title="No groups yet"
            description="Give each site or team its policies once. Tablets get them as they join the group."
            action={{ label: 'Create a group', onPress: onCreate }}
          />
        }
      />
      {openGroup && (
        <GroupSheet group={openGroup} onClose={() => onOpenChange(undefined)} />
      )}
    </>
  );
}
