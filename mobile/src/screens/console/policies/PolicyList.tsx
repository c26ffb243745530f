import type { Policy } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { EmptyState } from '../../../components/states/EmptyState';
import { usePolicyList } from '../../../queries/usePolicyList';
import { useLiveInterval } from '../../../queries/useLiveInterval';
import { AssignDevicesSheet } from './AssignDevicesSheet';
import { PolicyCard } from './PolicyCard';

interface PolicyListProps {
  header: ReactNode;
  onCreate: () => void;
}

export function PolicyList({ header, onCreate }: PolicyListProps): ReactNode {
  const list = usePolicyList(useLiveInterval());
  const [policyToAssign, setPolicyToAssign] = useState<Policy | null>(null);
  return (
    <>
      <PagedItemList
        list={list}
        layout="cards"
        header={header}
        getKey={policy => policy.id}
        renderItem={policy => (
          <PolicyCard policy={policy} onAssign={setPolicyToAssign} />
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
        <AssignDevicesSheet
          policy={policyToAssign}
          onClose={() => setPolicyToAssign(null)}
        />
      )}
    </>
  );
}
