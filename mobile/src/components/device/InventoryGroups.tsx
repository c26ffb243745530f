import type { Device } from '@tabard/contract';
import type { ReactNode } from 'react';
import { formatMegabytes } from '../../utils/formatNumber';
import { CardColumns } from '../cards/CardColumns';
import { RowGroup } from '../rows/RowGroup';
import { ValueRow } from '../rows/ValueRow';
import { ProgressBar } from '../status/ProgressBar';
import {
  formatInventoryValue,
  INVENTORY_FIELD_LABELS,
  type InventoryField,
} from './inventoryFields';

interface DeviceProps {
  device: Device;
}

interface InventoryGroupsProps extends DeviceProps {
  /** Further groups, which open the left and the right column. */
  leftGroups?: ReactNode;
  rightGroups?: ReactNode;
}

export function InventoryGroups({
  device,
  leftGroups,
  rightGroups,
}: InventoryGroupsProps): ReactNode {
  return (
    <CardColumns
      left={
        <>
          {leftGroups}
          <RowGroup title="Hardware">
            <FieldRow device={device} field="manufacturer" />
            <FieldRow device={device} field="model" />
            <ValueRow
              label={
                device.serial_source === 'hardware' ? 'Serial' : 'Device ID'
              }
              value={device.serial}
            />
            <FieldRow device={device} field="memory_total_mb" />
            <StorageRow device={device} />
            <FieldRow device={device} field="battery_pct">
              {device.battery_pct !== null && (
                <ProgressBar
                  label="Battery level"
                  percent={device.battery_pct}
                />
              )}
            </FieldRow>
            <FieldRow device={device} field="is_charging" />
          </RowGroup>
        </>
      }
      right={
        <>
          {rightGroups}
          <RowGroup title="Software">
            <FieldRow device={device} field="platform" />
            <FieldRow device={device} field="os_version" />
            {device.platform === 'android' && (
              <FieldRow device={device} field="security_patch_date" />
            )}
            <FieldRow device={device} field="app_version" />
            <FieldRow device={device} field="is_passcode_set" />
          </RowGroup>
          <RowGroup title="Network">
            <FieldRow device={device} field="connection_type" />
            <FieldRow device={device} field="wifi_ssid" />
            <FieldRow device={device} field="ip" />
            <FieldRow device={device} field="carrier" />
          </RowGroup>
        </>
      }
    />
  );
}

function FieldRow({
  device,
  field,
  children,
}: DeviceProps & { field: InventoryField; children?: ReactNode }): ReactNode {
  return (
    <ValueRow
      label={INVENTORY_FIELD_LABELS[field]}
      value={formatInventoryValue(field, device[field])}
    >
      {children}
    </ValueRow>
  );
}

function StorageRow({ device }: DeviceProps): ReactNode {
  const { storage_free_mb: freeMb, storage_total_mb: totalMb } = device;
  if (freeMb === null || !totalMb) {
    return <FieldRow device={device} field="storage_total_mb" />;
  }
  return (
    <ValueRow
      label={INVENTORY_FIELD_LABELS.storage_total_mb}
      value={`${formatMegabytes(freeMb)} free of ${formatMegabytes(totalMb)}`}
    >
      <ProgressBar
        label="Storage used"
        percent={((totalMb - freeMb) / totalMb) * 100}
      />
    </ValueRow>
  );
}
