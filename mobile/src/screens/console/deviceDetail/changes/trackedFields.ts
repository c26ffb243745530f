import {
  ASSET_FIELD_LABELS,
  ASSET_STATE_LABELS,
  DEVICE_STATUS_LABELS,
  type InventoryChange,
  type TrackedField,
} from '@tabard/contract';
import {
  formatInventoryValue,
  INVENTORY_FIELD_LABELS,
} from '../../../../components/device/inventoryFields';
import { formatCode } from '../../../../utils/formatCode';
import { formatDate } from '../../../../utils/formatTime';

/** A field that History tracks, or that an inventory request compares. */
type ChangedField = TrackedField | InventoryChange['field'];

const FIELD_LABELS: Record<ChangedField, string> = {
  ...ASSET_FIELD_LABELS,
  ...INVENTORY_FIELD_LABELS,
  group: 'Group',
  notes: 'Notes',
  assigned_user: 'Assigned user',
  status: 'Status',
};

const STATE_LABELS: Record<string, string> = {
  ...DEVICE_STATUS_LABELS,
  ...ASSET_STATE_LABELS,
};

export function getFieldLabel(field: ChangedField): string {
  return FIELD_LABELS[field] ?? formatCode(field);
}

export function formatFieldValue(
  field: ChangedField,
  value: string | null,
): string {
  switch (field) {
    case 'asset_tag':
    case 'hardware_serial':
    case 'cost_centre':
    case 'phone_number':
    case 'group':
    case 'notes':
    case 'assigned_user':
      return value ?? 'None';
    case 'purchase_date':
    case 'warranty_end_date':
      return value === null ? 'None' : formatDate(value);
    case 'status':
    case 'asset_state':
      return value === null
        ? 'None'
        : (STATE_LABELS[value] ?? formatCode(value));
    default:
      return formatInventoryValue(field, value) ?? 'Not reported';
  }
}
