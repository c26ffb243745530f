import type { AuditKind } from '@tabard/contract';
import type { IconName } from '../../../components/icons/Icon';

export const AUDIT_KINDS: Record<AuditKind, { label: string; icon: IconName }> =
  {
    policy: { label: 'Policies', icon: 'shield-checkmark-outline' },
    group: { label: 'Groups', icon: 'business-outline' },
    certificate: { label: 'Certificates', icon: 'ribbon-outline' },
    device: { label: 'Devices', icon: 'tablet-portrait-outline' },
    asset: { label: 'Assets', icon: 'pricetag-outline' },
    command: { label: 'Commands', icon: 'flash-outline' },
    message: { label: 'Messages', icon: 'paper-plane-outline' },
    usage: { label: 'Data use', icon: 'cellular-outline' },
    enrollment_code: { label: 'Enrollment codes', icon: 'qr-code-outline' },
    member: { label: 'Members', icon: 'person-outline' },
    alert: { label: 'Alerts', icon: 'notifications-outline' },
    organisation: { label: 'Organisation', icon: 'briefcase-outline' },
  };
