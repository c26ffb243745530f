import { DEVICE_STATUS_LABELS } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import { CardColumns } from '../../../../components/cards/CardColumns';
import { InventoryGroups } from '../../../../components/device/InventoryGroups';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { ValueRow } from '../../../../components/rows/ValueRow';
import { formatDateTime } from '../../../../utils/formatTime';
import type { DeviceSectionProps } from '../DeviceSectionProps';

export function InventorySegment({
  device,
  onOpenOverlay,
}: DeviceSectionProps): ReactNode {
  return (
    <>
      <CardColumns
        left={
          <RowGroup title="Asset">
            <ValueRow label="Name" value={device.name} />
            <ValueRow
              label="Asset tag"
              value={device.asset_tag}
              placeholder="None"
            />
            <ValueRow label="Notes" value={device.notes} placeholder="None" />
            <Button
              label="Edit asset details"
              variant="plain"
              icon="create-outline"
              onPress={() => onOpenOverlay('editAsset')}
            />
          </RowGroup>
        }
        right={
          <RowGroup title="Enrollment">
            <ValueRow
              label="Status"
              value={DEVICE_STATUS_LABELS[device.status]}
            />
            <ValueRow label="User" value={device.assigned_user.email} />
            <ValueRow
              label="Enrolled on"
              value={formatDateTime(device.enrolled_at)}
            />
            <ValueRow
              label="Last check-in"
              value={formatDateTime(device.last_checkin)}
            />
          </RowGroup>
        }
      />
      <InventoryGroups device={device} />
    </>
  );
}
