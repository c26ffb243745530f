import type { Policy } from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { changePolicyAssignments } from '../../../api/policies';
import { DevicePickerSheet } from '../../../components/overlays/DevicePickerSheet';
import { useApi } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { describeAssignmentResult } from '../deviceActions/describeOutcomes';

interface AssignDevicesSheetProps {
  policy: Policy;
  onDone?: () => void;
  onClose: () => void;
}

export function AssignDevicesSheet({
  policy,
  onDone,
  onClose,
}: AssignDevicesSheetProps): ReactNode {
  const api = useApi();
  const { showToast } = useToast();
  const assignment = useMutation({
    mutationFn: (deviceIds: string[]) =>
      changePolicyAssignments(api, {
        device_ids: deviceIds,
        add_policy_ids: [policy.id],
        remove_policy_ids: [],
      }),
    onSuccess(result) {
      showToast({ message: describeAssignmentResult(result), tone: 'success' });
      onDone?.();
    },
  });
  return (
    <DevicePickerSheet
      title={`Assign ${policy.name}`}
      confirmLabel="Assign"
      initialIds={[]}
      onConfirm={assignment.mutateAsync}
      onClose={onClose}
    />
  );
}
