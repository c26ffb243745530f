import type { ReasonCode } from '@tabard/contract';
import type { Tone } from '../../theme';
import type { IconName } from '../icons/Icon';

export const REASON_LABELS: Record<ReasonCode, string> = {
  payload_failed: 'Install failed',
  checkin_overdue: 'Check-in overdue',
  location_permission_denied: 'Location denied',
  action_pending: 'Waiting to install',
};

export const REASON_ICONS: Record<ReasonCode, IconName> = {
  payload_failed: 'close-circle-outline',
  checkin_overdue: 'cloud-offline-outline',
  location_permission_denied: 'location-outline',
  action_pending: 'download-outline',
};

export const REASON_TONES: Record<ReasonCode, Tone> = {
  payload_failed: 'danger',
  checkin_overdue: 'danger',
  location_permission_denied: 'danger',
  action_pending: 'neutral',
};
