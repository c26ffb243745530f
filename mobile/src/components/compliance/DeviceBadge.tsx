import {
  DEVICE_STATUS_LABELS,
  type DeviceListItem,
  type DeviceStatus,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { formatCode } from '../../utils/formatCode';
import { ComplianceBadge } from '../status/ComplianceBadge';
import { StatusBadge } from '../status/StatusBadge';
import { describeAssetState } from './assetStates';

export const QUEUED_RETIREMENT_LABEL = 'Retirement queued';

export function getDeviceStatusLabel(status: DeviceStatus): string {
  return DEVICE_STATUS_LABELS[status] ?? formatCode(status);
}

/** An approved unenroll request keeps its `status` until the device retires. */
export function describeDeviceStatus(device: DeviceListItem): string {
  return device.is_retire_queued
    ? QUEUED_RETIREMENT_LABEL
    : getDeviceStatusLabel(device.status);
}

interface DeviceBadgeProps {
  device: DeviceListItem;
  isLarge?: boolean;
}

/** A retired device has no compliance to show, and a lost one must not read as compliant. */
export function DeviceBadge({ device, isLarge }: DeviceBadgeProps): ReactNode {
  if (device.status === 'retired') {
    return (
      <StatusBadge
        label={DEVICE_STATUS_LABELS.retired}
        tone="neutral"
        icon="archive"
        isLarge={isLarge}
      />
    );
  }
  return device.asset_state === 'lost' ? (
    <StatusBadge {...describeAssetState('lost')} isLarge={isLarge} />
  ) : (
    <ComplianceBadge compliance={device.compliance} isLarge={isLarge} />
  );
}
