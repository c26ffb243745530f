import { DEVICE_STATUS_LABELS, type Device } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ComplianceBadge } from '../status/ComplianceBadge';
import { StatusBadge } from '../status/StatusBadge';

interface DeviceBadgeProps {
  device: Device;
  isLarge?: boolean;
}

/** A retired device has no compliance to show. */
export function DeviceBadge({ device, isLarge }: DeviceBadgeProps): ReactNode {
  return device.status === 'retired' ? (
    <StatusBadge
      label={DEVICE_STATUS_LABELS.retired}
      tone="neutral"
      icon="archive"
      isLarge={isLarge}
    />
  ) : (
    <ComplianceBadge compliance={device.compliance} isLarge={isLarge} />
  );
}
