import type { ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import {
  describeDeviceStatus,
  getDeviceStatusLabel,
} from '../../../../components/compliance/DeviceBadge';
import { InventoryGroups } from '../../../../components/device/InventoryGroups';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { ValueRow } from '../../../../components/rows/ValueRow';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import { formatDate, formatDateTime } from '../../../../utils/formatTime';
import { listAssetValues } from '../../assets/describeAsset';
import type { DeviceSectionProps } from '../overlays/DeviceSectionProps';

export function InventorySegment({
  device,
  onOpenOverlay,
}: DeviceSectionProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <InventoryGroups
      device={device}
      leftGroups={
        <RowGroup title="Asset">
          <ValueRow label="Name" value={device.name} />
          {listAssetValues(device).map(row => (
            <ValueRow key={row.label} {...row} placeholder="None" />
          ))}
          <ValueRow label="Notes" value={device.notes} placeholder="None" />
          <Button
            label="Edit asset details"
            variant="plain"
            icon="create-outline"
            onPress={() => onOpenOverlay({ name: 'editAsset' })}
          />
        </RowGroup>
      }
      rightGroups={
        <>
          <RowGroup title="Enrollment">
            <ValueRow label="Status" value={describeDeviceStatus(device)} />
            <ValueRow label="User" value={device.assigned_user.email} />
            <ValueRow
              label="Group"
              value={device.group?.name}
              placeholder="None"
            />
            <ValueRow
              label="Enrolled on"
              value={formatDateTime(device.enrolled_at)}
            />
            <ValueRow
              label="Last check-in"
              value={formatDateTime(device.last_checkin)}
            />
          </RowGroup>
          {device.asset_devices.length > 0 && (
            <RowGroup
              title={
                device.status === 'retired'
                  ? "This asset's other devices"
                  : "This asset's earlier devices"
              }
              footnote="After a factory reset, a tablet enrolls as a new device."
            >
              {device.asset_devices.map(
                ({ id, name, status, assigned_user, enrolled_at }) => (
                  <ListRow
                    key={id}
                    icon="tablet-portrait-outline"
                    title={name}
                    subtitle={`${assigned_user.display_name} · from ${formatDate(enrolled_at)} · ${getDeviceStatusLabel(status)}`}
                    onPress={() =>
                      navigation.push('DeviceDetail', { deviceId: id })
                    }
                  />
                ),
              )}
            </RowGroup>
          )}
        </>
      }
    />
  );
}
