import type { Policy } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../../api/ApiError';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useToast } from '../../../context/ToastContext';
import { useDeletePolicy } from '../../../queries/policies';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import {
  hasScope,
  openPolicyDevices,
} from '../policies/assignment/policyScope';

interface DeletePolicyDialogProps {
  policy: Policy;
  onDeleted: () => void;
  onEditScope: () => void;
  onClose: () => void;
}

export function DeletePolicyDialog({
  policy,
  onDeleted,
  onEditScope,
  onClose,
}: DeletePolicyDialogProps): ReactNode {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const deletePolicy = useDeletePolicy();
  const [isInUse, setIsInUse] = useState(false);

  async function requestDeletion(): Promise<void> {
    try {
      await deletePolicy(policy.id);
    } catch (error) {
      setIsInUse(hasErrorCode(error, 'policy_in_use'));
      throw error;
    }
    showToast({ message: 'Policy deleted', tone: 'success' });
    onDeleted();
  }

  if (isInUse) {
    const nextStep = hasScope(policy)
      ? { confirmLabel: 'Change groups', onConfirm: onEditScope }
      : {
          confirmLabel: 'View devices',
          onConfirm: () => openPolicyDevices(navigation, policy),
        };
    return (
      <ConfirmDialog
        // The key drops the error that the first dialog holds.
        key="refusal"
        {...nextStep}
        title="Policy in use"
        message="It cannot be deleted while it is assigned. Remove it from its groups and devices first."
        cancelLabel="Close"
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
      onConfirm={requestDeletion}
      onClose={onClose}
    />
  );
}
