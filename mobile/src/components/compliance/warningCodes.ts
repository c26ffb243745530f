import type { WarningCode } from '@tabard/contract';
import type { IconName } from '../icons/Icon';

export const WARNING_LABELS: Record<WarningCode, string> = {
  certificate_expiring: 'Certificate expiring',
  certificate_expired: 'Certificate expired',
  storage_low: 'Low storage',
  no_policy_assigned: 'No policy',
};

export const WARNING_ICONS: Record<WarningCode, IconName> = {
  certificate_expiring: 'hourglass-outline',
  certificate_expired: 'ribbon-outline',
  storage_low: 'server-outline',
  no_policy_assigned: 'shield-outline',
};
