import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { describeActivationChange, describeRoleChange } from './accessChanges';
import { EditMemberSheet } from './EditMemberSheet';
import type { MemberOverlayProps } from './MemberOverlayProps';
import { MemberSheet, type MemberAction } from './MemberSheet';
import { ResetPasswordSheet } from './ResetPasswordSheet';
import { useMemberUpdate } from './useMemberUpdate';

/** Shows the member's sheet, then replaces it with the sheet or dialog of the chosen action. */
export function MemberActions({
  member,
  isCurrentUser,
  onClose,
}: MemberOverlayProps & { isCurrentUser: boolean }): ReactNode {
  const [action, setAction] = useState<MemberAction | null>(null);
  const saveUpdate = useMemberUpdate(member);

  if (action === null) {
    return (
      <MemberSheet
        member={member}
        isCurrentUser={isCurrentUser}
        onSelect={setAction}
        onClose={onClose}
      />
    );
  }
  if (action === 'edit') {
    return <EditMemberSheet member={member} onClose={onClose} />;
  }
  if (action === 'resetPassword') {
    return <ResetPasswordSheet member={member} onClose={onClose} />;
  }
  const { update, successMessage, ...dialogProps } =
    action === 'changeRole'
      ? describeRoleChange(member, isCurrentUser)
      : describeActivationChange(member, isCurrentUser);
  return (
    <ConfirmDialog
      {...dialogProps}
      onConfirm={() => saveUpdate(update, successMessage)}
      onClose={onClose}
    />
  );
}
