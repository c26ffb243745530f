import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useToast } from '../../../context/ToastContext';
import { useEraseMember, useUpdateMember } from '../../../queries/members';
import { formatCount } from '../../../utils/formatNumber';
import type { AccessChange } from './accessChanges';
import type { MemberOverlayProps } from './MemberOverlayProps';

interface AccessChangeDialogProps extends MemberOverlayProps {
  change: AccessChange;
  /** Called in place of `onClose` once the change is saved. */
  onChanged?: () => void;
}

export function AccessChangeDialog({
  member,
  change,
  onChanged,
  onClose,
}: AccessChangeDialogProps): ReactNode {
  const { showToast } = useToast();
  const updateMember = useUpdateMember(member.user_id);
  const { update, successMessage, ...wording } = change;

  async function saveChange(): Promise<void> {
    await updateMember(update);
    showToast({ message: successMessage, tone: 'success' });
  }

  return (
    <ConfirmDialog
      {...wording}
      onConfirm={saveChange}
      onSuccess={onChanged}
      onClose={onClose}
    />
  );
}

/** Follows the deactivation of a member who has tablets. */
export function RetirementOfferDialog({
  member,
  onAccept,
  onClose,
}: MemberOverlayProps & { onAccept: () => void }): ReactNode {
  const isSingle = member.device_count === 1;
  return (
    <ConfirmDialog
      title={`${member.display_name} still has ${formatCount(member.device_count, 'tablet')}`}
      message="Retire a tablet that will not come back. One that you keep enrolled can be handed over, and has a warning in Devices until then."
      cancelLabel="Keep enrolled"
      confirmLabel={isSingle ? 'Retire tablet' : 'Retire tablets'}
      onSuccess={onAccept}
      onClose={onClose}
    />
  );
}

export function EraseMemberDialog({
  member,
  onClose,
}: MemberOverlayProps): ReactNode {
  const { showToast } = useToast();
  const eraseMember = useEraseMember(member.user_id);

  async function erasePersonalData(): Promise<void> {
    await eraseMember();
    showToast({ message: 'Personal data erased', tone: 'success' });
  }

  return (
    <ConfirmDialog
      title={`Erase the personal data of ${member.display_name}?`}
      message="Their name and e-mail address are replaced everywhere, Activity included, and their locations and network details are deleted. The tablets keep their history. This cannot be undone."
      confirmLabel="Erase"
      isDestructive
      onConfirm={erasePersonalData}
      onClose={onClose}
    />
  );
}
