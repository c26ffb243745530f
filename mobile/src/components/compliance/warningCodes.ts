import type { WarningCode } from '@tabard/contract';
import { formatCode } from '../../utils/formatCode';
import type { CodeDescription } from './reasonCodes';

const WARNING_DESCRIPTIONS: Record<
  WarningCode,
  Omit<CodeDescription, 'tone'>
> = {
  certificate_expiring: {
    label: 'Certificate expiring',
    icon: 'hourglass-outline',
  },
  certificate_expired: { label: 'Certificate expired', icon: 'ribbon-outline' },
  storage_low: { label: 'Low storage', icon: 'server-outline' },
  no_policy_assigned: { label: 'No policy', icon: 'shield-outline' },
  limit_reached: { label: 'Data limit reached', icon: 'cellular-outline' },
  policy_conflict: { label: 'Policies conflict', icon: 'git-compare-outline' },
  payload_unsupported: { label: 'Profile not supported', icon: 'ban-outline' },
  warranty_expiring: { label: 'Warranty ending', icon: 'calendar-outline' },
  user_deactivated: {
    label: 'User deactivated',
    icon: 'person-remove-outline',
  },
};

/** A newer server can send a `code` that this app does not know. */
export function describeWarningCode(code: WarningCode): CodeDescription {
  const description = WARNING_DESCRIPTIONS[code] ?? {
    label: formatCode(code),
    icon: 'warning-outline',
  };
  return { ...description, tone: 'warning' };
}
