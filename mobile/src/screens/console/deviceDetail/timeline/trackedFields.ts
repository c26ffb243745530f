import {
  DEVICE_STATUS_LABELS,
  deviceStatusSchema,
  type TrackedField,
} from '@tabard/contract';
import {
  formatInventoryValue,
  INVENTORY_FIELD_LABELS,
} from '../../../../components/device/inventoryFields';

export const TRACKED_FIELD_LABELS: Record<TrackedField, string> = {
  ...INVENTORY_FIELD_LABELS,
  asset_tag: 'Asset tag',
  notes: 'Notes',
  assigned_user: 'Assigned user',
  status: 'Status',
};

export function formatTrackedValue(
  field: TrackedField,
  value: string | null,
): string {
  switch (field) {
    case 'asset_tag':
    case 'notes':
    case 'assigned_user':
      return value ?? 'None';
    case 'status':
      return DEVICE_STATUS_LABELS[deviceStatusSchema.parse(value)];
    default:
      return formatInventoryValue(field, value) ?? 'Not reported';
  }
}
