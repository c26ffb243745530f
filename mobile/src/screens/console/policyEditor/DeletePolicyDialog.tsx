import type { Policy } from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../../api/ApiError';
import { deletePolicy } from '../../../api/policies';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useApi } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { openPolicyDevices } from '../policies/openPolicyDevices';

interface DeletePolicyDialogProps {
  policy: Policy;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeletePolicyDialog({
  policy,
  onDeleted,
  onClose,
}: DeletePolicyDialogProps): ReactNode {
  const api = useApi();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const deletion = useMutation({
    mutationFn: () => deletePolicy(api, policy.id),
    onSuccess() {
      showToast({ message: 'Policy deleted', tone: 'success' });
      onDeleted();
    },
  });

  if (hasErrorCode(deletion.error, 'policy_in_use')) {
    return (
      <ConfirmDialog
        // The key drops the error that the first dialog holds.
        key="refusal"
        title="Policy in use"
        message="It cannot be deleted while it is assigned. Remove it from its devices first."
        confirmLabel="View devices"
        cancelLabel="Close"
        onConfirm={() => openPolicyDevices(navigation, policy)}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title={`Delete ${policy.name}?`}
      message="Its settings and passwords are deleted for good, and enrollment codes stop assigning it."
      confirmLabel="Delete"
      isDestructive
      onConfirm={deletion.mutateAsync}
      onClose={onClose}
    />
  );
}
