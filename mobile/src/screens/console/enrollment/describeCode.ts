import { ENROLLMENT_CODE_LENGTH, type EnrollmentCode } from '@tabard/contract';
import type { StatusBadgeProps } from '../../../components/status/StatusBadge';
import { formatNumber } from '../../../utils/formatNumber';

export const CODE_STATE_BADGES: Record<
  EnrollmentCode['state'],
  StatusBadgeProps
> = {
  active: { label: 'Active', tone: 'success' },
  expired: { label: 'Expired', tone: 'neutral' },
  used_up: { label: 'Used up', tone: 'neutral', icon: 'checkmark-done' },
  revoked: { label: 'Revoked', tone: 'danger', icon: 'ban' },
};

/** "ABCD-2345", as the code field shows it. */
export function formatCode(code: string): string {
  const groupLength = ENROLLMENT_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}

export function describeCodeUses({ used, max_uses }: EnrollmentCode): string {
  return `${formatNumber(used)} of ${formatNumber(max_uses)} used`;
}

export function describeCodePolicies({ policy_names }: EnrollmentCode): string {
  return policy_names.join(', ') || 'No policies';
}

export function getExpiryLabel(
  { expires_at }: EnrollmentCode,
  nowMs: number,
): string {
  return Date.parse(expires_at) > nowMs ? 'Expires' : 'Expired';
}
