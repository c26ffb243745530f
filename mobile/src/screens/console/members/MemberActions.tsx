import type { Member } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { RetireDialog } from '../deviceActions/RetireDialog';
import { describeActivationChange, describeRoleChange } from './accessChanges';
import { EditMemberSheet } from './EditMemberSheet';
import {
  AccessChangeDialog,
  EraseMemberDialog,
  RetirementOfferDialog,
} from './memberDialogs';
import type { MemberOverlayProps } from './MemberOverlayProps';
import { MemberSheet, type MemberAction } from './MemberSheet';
import { ResetPasswordSheet } from './ResetPasswordSheet';

interface Step {
  action: MemberAction | 'offerRetirement';
  /** As it was when the action was chosen. A refetched member would turn "Deactivate" into "Reactivate". */
  member: Member;
}

/** Shows the member's sheet, then replaces it with the sheet or dialog of the chosen action. */
export function MemberActions({
  member: currentMember,
  isCurrentUser,
  onClose,
}: MemberOverlayProps & { isCurrentUser: boolean }): ReactNode {
  const [step, setStep] = useState<Step | null>(null);
  if (step === null) {
    return (
      <MemberSheet
        member={currentMember}
        isCurrentUser={isCurrentUser}
        onSelect={action => setStep({ action, member: currentMember })}
        onClose={onClose}
      />
    );
  }

  const { action, member } = step;
  const overlayProps = { member, onClose };
  const shouldOfferRetirement =
    member.is_active && member.device_count > 0 && !isCurrentUser;
  switch (action) {
    case 'edit':
      return <EditMemberSheet {...overlayProps} />;
    case 'resetPassword':
      return <ResetPasswordSheet {...overlayProps} />;
    case 'changeRole':
      return (
        <AccessChangeDialog
          {...overlayProps}
          change={describeRoleChange(member, isCurrentUser)}
        />
      );
    case 'changeActivation':
      return (
        <AccessChangeDialog
          {...overlayProps}
          change={describeActivationChange(member, isCurrentUser)}
          onChanged={
            shouldOfferRetirement
              ? () => setStep({ action: 'offerRetirement', member })
              : onClose
          }
        />
      );
    case 'offerRetirement':
      return (
        <RetirementOfferDialog
          {...overlayProps}
          onAccept={() => setStep({ action: 'retireDevices', member })}
        />
      );
    case 'retireDevices':
      return (
        <RetireDialog
          target={{
            filter: { user_id: member.user_id },
            expected_device_count: member.device_count,
          }}
          deviceCount={member.device_count}
          onClose={onClose}
        />
      );
    case 'erase':
      return <EraseMemberDialog {...overlayProps} />;
  }
}
