import type { ReactNode } from 'react';
import { PagedItemList } from '../../../../components/screen/PagedItemList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { useGroupList } from '../../../../queries/groups';
import { usePolicyList } from '../../../../queries/policies';
import type { PagedList } from '../../../../queries/usePagedList';
import { OptionRow, type OptionChoice } from './OptionRow';

interface RecordOptionsProps extends OptionChoice {
  list: PagedList<{ id: string; name: string; device_count: number }>;
  filterKey: 'policy_id' | 'group_id';
  emptyTitle: string;
}

function RecordOptions({
  list,
  filterKey,
  emptyTitle,
  ...choice
}: RecordOptionsProps): ReactNode {
  return (
    <PagedItemList
      list={list}
      getKey={record => record.id}
      renderItem={({ id, name, device_count }) => (
        <OptionRow
          option={{
            label: name,
            filter: { [filterKey]: id },
            count: device_count,
          }}
          {...choice}
        />
      )}
      emptyState={
        <EmptyState
          icon="funnel-outline"
          title={emptyTitle}
          description="Create one in the Policies tab."
        />
      }
    />
  );
}

export function PolicyOptions(choice: OptionChoice): ReactNode {
  const list = usePolicyList();
  return (
    <RecordOptions
      list={list}
      filterKey="policy_id"
      emptyTitle="No policies yet"
      {...choice}
    />
  );
}

export function GroupOptions(choice: OptionChoice): ReactNode {
  const list = useGroupList();
  return (
    <RecordOptions
      list={list}
      filterKey="group_id"
      emptyTitle="No groups yet"
      {...choice}
    />
  );
}
