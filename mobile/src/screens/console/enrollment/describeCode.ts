import {
  ENROLLMENT_CODE_LENGTH,
  parseEnrollmentLink,
  type EnrollmentCode,
} from '@tabard/contract';
import type { StatusBadgeProps } from '../../../components/status/StatusBadge';
import type { SharedLink } from '../../../services/ShareSheet';
import { formatCode } from '../../../utils/formatCode';
import { formatNumber } from '../../../utils/formatNumber';
import { formatDateTime } from '../../../utils/formatTime';

const STATE_BADGES: Record<EnrollmentCode['state'], StatusBadgeProps> = {
  active: { label: 'Active', tone: 'success' },
  expired: { label: 'Expired', tone: 'neutral' },
  used_up: { label: 'Used up', tone: 'neutral', icon: 'checkmark-done' },
  revoked: { label: 'Revoked', tone: 'danger', icon: 'ban' },
};

// The server's state gives the tense, because the tablet's clock can be wrong.
const EXPIRY_LABELS: Partial<Record<EnrollmentCode['state'], string>> = {
  active: 'Expires',
  expired: 'Expired',
};

export function getCodeStateBadge({ state }: EnrollmentCode): StatusBadgeProps {
  return STATE_BADGES[state] ?? { label: formatCode(state), tone: 'neutral' };
}

export function getExpiryLabel({ state }: EnrollmentCode): string {
  return EXPIRY_LABELS[state] ?? 'Expiry';
}

/** "ABCD-2345", as the code field shows it. */
export function formatEnrollmentCode({ code }: EnrollmentCode): string {
  const groupLength = ENROLLMENT_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}

export function getServerUrl(code: EnrollmentCode): string | undefined {
  return parseEnrollmentLink(code.enrollment_url)?.serverUrl;
}

export function describeCodeUses({ used, max_uses }: EnrollmentCode): string {
  return `${formatNumber(used)} of ${formatNumber(max_uses)} used`;
}

/** "Leeds depot · Drivers, VPN" */
export function describeCodeAssignments({
  group,
  policy_names,
}: EnrollmentCode): string {
  const parts = [group?.name, policy_names.join(', ')].filter(Boolean);
  return parts.join(' · ') || 'No group';
}

/** The text repeats the code and server, because some mail and chat apps do not open a `tabard://` link. */
export function buildSharedLink(code: EnrollmentCode): SharedLink {
  return {
    title: 'Enroll your work tablet',
    message: `Install Tabard on your work tablet and open this link there by ${formatDateTime(code.expires_at)}. Or enter the code ${formatEnrollmentCode(code)} and the server ${getServerUrl(code)} in the app.`,
    url: code.enrollment_url,
  };
}
