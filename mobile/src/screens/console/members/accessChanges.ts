import type { Member, MemberUpdate } from '@tabard/contract';
import { formatCount } from '../../../utils/formatNumber';

/** An update, with the wording of the dialog that confirms it. */
export interface AccessChange {
  update: MemberUpdate;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive: boolean;
  successMessage: string;
}

export function describeRoleChange(
  member: Member,
  isCurrentUser: boolean,
): AccessChange {
  if (member.role !== 'admin') {
    return {
      update: { role: 'admin' },
      title: `Make ${member.display_name} an administrator?`,
      message:
        'Administrators see every tablet and its location, and can change policies and members.',
      confirmLabel: 'Change role',
      isDestructive: false,
      successMessage: 'Role changed',
    };
  }
  return {
    update: { role: 'employee' },
    title: `Make ${isCurrentUser ? 'yourself' : member.display_name} an employee?`,
    message: isCurrentUser
      ? 'You lose the console at once. Only another administrator can give it back.'
      : 'They lose the console at once. Their own tablets stay enrolled.',
    confirmLabel: 'Change role',
    isDestructive: true,
    successMessage: 'Role changed',
  };
}

export function describeActivationChange(
  member: Member,
  isCurrentUser: boolean,
): AccessChange {
  if (!member.is_active) {
    return {
      update: { is_active: true },
      title: `Reactivate ${member.display_name}?`,
      message: 'They can sign in again with their existing password.',
      confirmLabel: 'Reactivate',
      isDestructive: false,
      successMessage: 'Member reactivated',
    };
  }
  const accountEffect = isCurrentUser
    ? 'You are signed out at once. Only another administrator can reactivate you.'
    : 'They are signed out at once and cannot sign in until reactivated.';
  return {
    update: { is_active: false },
    title: `Deactivate ${isCurrentUser ? 'yourself' : member.display_name}?`,
    message:
      member.device_count === 0
        ? accountEffect
        : `${accountEffect} ${formatCount(member.device_count, 'device')} will stop checking in, but stay enrolled until retired.`,
    confirmLabel: 'Deactivate',
    isDestructive: true,
    successMessage: 'Member deactivated',
  };
}
