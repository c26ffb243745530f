import { useState, type ReactNode } from 'react';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { EmptyState } from '../../../components/states/EmptyState';
import { usePolicyList } from '../../../queries/policies';
import { AssignPolicySheet } from './assignment/AssignPolicySheet';
import { PolicyCard } from './PolicyCard';

interface PolicyListProps {
  header: ReactNode;
  onCreate: () => void;
}

export function PolicyList({ header, onCreate }: PolicyListProps): ReactNode {
  const list = usePolicyList();
  const [policyIdToAssign, setPolicyIdToAssign] = useState<string | null>(null);
  const policyToAssign = list.items.find(({ id }) => id === policyIdToAssign);
  return (
    <>
      <PagedItemList
        list={list}
        layout="cards"
        header={header}
        getKey={policy => policy.id}
        renderItem={policy => (
          <PolicyCard policy={policy} onAssign={setPolicyIdToAssign} />
        )}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title="No policies yet"
            description="Set up passcode, Wi-Fi, mail and VPN once, then assign them to any number of tablets."
            action={{ label: 'Create a policy', onPress: onCreate }}
          />
        }
      />
      {policyToAssign && (
        <AssignPolicySheet
          policy={policyToAssign}
          onClose={() => setPolicyIdToAssign(null)}
        />
      )}
    </>
  );
}
