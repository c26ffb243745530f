import type { Policy } from '@tabard/contract';
import type { ReactNode } from 'react';
import { DevicePickerSheet } from '../../../../components/overlays/DevicePickerSheet';
import { useToast } from '../../../../context/ToastContext';
import { useChangePolicyAssignments } from '../../../../queries/policies';
import { formatCount } from '../../../../utils/formatNumber';

interface AssignDevicesSheetProps {
  policy: Policy;
  onSaved: () => void;
  onClose: () => void;
}

export function AssignDevicesSheet({
  policy,
  onSaved,
  onClose,
}: AssignDevicesSheetProps): ReactNode {
  const { showToast } = useToast();
  const changeAssignments = useChangePolicyAssignments();

  async function assignPolicy(deviceIds: string[]): Promise<void> {
    const { added_count } = await changeAssignments({
      device_ids: deviceIds,
      add_policy_ids: [policy.id],
      remove_policy_ids: [],
    });
    showToast({
      message:
        added_count > 0
          ? `Assigned to ${formatCount(added_count, 'device')}`
          : 'Already assigned',
      tone: 'success',
    });
    onSaved();
  }

  return (
    <DevicePickerSheet
      title={`Assign ${policy.name}`}
      confirmLabel="Assign policy"
      initialIds={[]}
      onConfirm={assignPolicy}
      onClose={onClose}
    />
  );
}
