import type { ReasonCode } from '@tabard/contract';
import type { Tone } from '../../theme';
import { formatCode } from '../../utils/formatCode';
import type { IconName } from '../icons/Icon';

export interface CodeDescription {
  label: string;
  icon: IconName;
  tone: Tone;
}

const REASON_DESCRIPTIONS: Record<ReasonCode, CodeDescription> = {
  payload_failed: {
    label: 'Install failed',
    icon: 'close-circle-outline',
    tone: 'danger',
  },
  os_outdated: {
    label: 'Below minimum OS',
    icon: 'layers-outline',
    tone: 'danger',
  },
  checkin_overdue: {
    label: 'Check-in overdue',
    icon: 'cloud-offline-outline',
    tone: 'danger',
  },
  location_permission_denied: {
    label: 'Location denied',
    icon: 'location-outline',
    tone: 'danger',
  },
  action_pending: {
    label: 'Waiting for the user',
    icon: 'download-outline',
    tone: 'neutral',
  },
};

/** A newer server can send a `code` that this app does not know. */
export function describeReasonCode(code: ReasonCode): CodeDescription {
  return (
    REASON_DESCRIPTIONS[code] ?? {
      label: formatCode(code),
      icon: 'alert-circle-outline',
      tone: 'danger',
    }
  );
}
