import {
  FAILURE_REASON_LABELS,
  inventorySchema,
  type DeviceEvent,
  type TrackedField,
} from '@tabard/contract';
import { CONFIRMATION_LABELS } from '../../../../components/device/ActionItemRow';
import type { IconName } from '../../../../components/icons/Icon';
import type { EntrySummary } from '../../../../components/timeline/TimelineEntry';
import { formatCode } from '../../../../utils/formatCode';
import { getFieldLabel } from '../changes/trackedFields';

const FIELD_ICONS: Record<TrackedField, IconName> = {
  platform: 'layers-outline',
  os_version: 'layers-outline',
  security_patch_date: 'bandage-outline',
  app_version: 'apps-outline',
  manufacturer: 'hardware-chip-outline',
  model: 'hardware-chip-outline',
  storage_total_mb: 'hardware-chip-outline',
  memory_total_mb: 'hardware-chip-outline',
  is_passcode_set: 'keypad-outline',
  carrier: 'cellular-outline',
  name: 'create-outline',
  asset_tag: 'pricetag-outline',
  hardware_serial: 'barcode-outline',
  purchase_date: 'calendar-outline',
  warranty_end_date: 'calendar-outline',
  cost_centre: 'wallet-outline',
  phone_number: 'call-outline',
  asset_state: 'cube-outline',
  group: 'business-outline',
  notes: 'document-text-outline',
  assigned_user: 'people-outline',
  status: 'flag-outline',
};

/** By the `new_value` of a payload event. */
const INSTALL_RESULT_LABELS = new Map<string | null, string>(
  Object.entries({ ...CONFIRMATION_LABELS, ...FAILURE_REASON_LABELS }),
);

interface EventDescription extends EntrySummary {
  detail?: string;
}

export function describeEvent({
  type,
  field,
  subject,
  new_value,
}: DeviceEvent): EventDescription {
  switch (type) {
    case 'enrolled':
      return { icon: 'log-in-outline', title: `Enrolled by ${subject}` };
    case 'asset_linked':
      return { icon: 'link-outline', title: `Linked to the asset ${subject}` };
    case 'field_changed':
      return field
        ? {
            icon: FIELD_ICONS[field] ?? 'create-outline',
            title: `${getFieldLabel(field)} changed`,
          }
        : { icon: 'create-outline', title: 'Details changed' };
    case 'policy_assigned':
      return {
        icon: 'shield-checkmark-outline',
        title: `Policy '${subject}' assigned`,
      };
    case 'policy_unassigned':
      return { icon: 'shield-outline', title: `Policy '${subject}' removed` };
    case 'payload_installed':
      return {
        icon: 'checkmark',
        tone: 'success',
        title: `${subject} installed`,
        detail: INSTALL_RESULT_LABELS.get(new_value),
      };
    case 'payload_failed':
      return {
        icon: 'alert',
        tone: 'danger',
        title: `${subject} failed`,
        detail: INSTALL_RESULT_LABELS.get(new_value),
      };
    default:
      return {
        icon: 'ellipse-outline',
        title: formatCode(type),
        detail: subject ?? undefined,
      };
  }
}

/** Null for a change that the server or the command line made. */
export function describeActor({
  actor,
  type,
  field,
}: DeviceEvent): string | null {
  const isTabletReport =
    type === 'payload_installed' ||
    type === 'payload_failed' ||
    (field !== null && field in inventorySchema.shape);
  return (
    actor?.display_name ?? (isTabletReport ? 'Reported by the tablet' : null)
  );
}
