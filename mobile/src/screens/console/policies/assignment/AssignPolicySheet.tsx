import type { Policy } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Sheet } from '../../../../components/overlays/Sheet';
import { ScrollContent } from '../../../../components/screen/ScrollContent';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import { AssignmentOptions } from './AssignmentOptions';

interface AssignPolicySheetProps {
  policy: Policy;
  onClose: () => void;
}

export function AssignPolicySheet({
  policy,
  onClose,
}: AssignPolicySheetProps): ReactNode {
  const navigation = useAppNavigation();

  function openCodeForm(): void {
    onClose();
    navigation.push('Enrollment', { policyId: policy.id });
  }

  return (
    <Sheet title={`Assign ${policy.name}`} onClose={onClose}>
      <ScrollContent>
        <AssignmentOptions
          policy={policy}
          onAssigned={onClose}
          onCreateCode={openCodeForm}
        />
      </ScrollContent>
    </Sheet>
  );
}
