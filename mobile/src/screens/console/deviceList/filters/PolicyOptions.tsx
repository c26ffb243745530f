import type { ReactNode } from 'react';
import { PagedItemList } from '../../../../components/screen/PagedItemList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { usePolicyList } from '../../../../queries/usePolicyList';
import { OptionRow, type OptionChoice } from './OptionRow';

export function PolicyOptions(choice: OptionChoice): ReactNode {
  const list = usePolicyList();
  return (
    <PagedItemList
      list={list}
      getKey={policy => policy.id}
      renderItem={({ id, name, device_count }) => (
        <OptionRow
          option={{
            label: name,
            filter: { policy_id: id },
            count: device_count,
          }}
          {...choice}
        />
      )}
      emptyState={
        <EmptyState
          icon="shield-checkmark-outline"
          title="No policies yet"
          description="Create one in the Policies tab."
        />
      }
    />
  );
}
