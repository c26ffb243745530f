import {
  DEVICE_STATUS_LABELS,
  type Device,
  type DeviceListItem,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { ComplianceBadge } from '../status/ComplianceBadge';
import { StatusBadge } from '../status/StatusBadge';

export const QUEUED_RETIREMENT_LABEL = 'Retirement queued';

/** An approved unenroll request keeps its `status` until the device retires. */
export function describeDeviceStatus(device: DeviceListItem): string {
  return device.is_retire_queued
    ? QUEUED_RETIREMENT_LABEL
    : DEVICE_STATUS_LABELS[device.status];
}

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
