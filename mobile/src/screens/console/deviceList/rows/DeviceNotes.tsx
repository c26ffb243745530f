import type {
  DeviceFilter,
  DeviceListItem,
  WarningCode,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { describeAssetState } from '../../../../components/compliance/assetStates';
import { describeDeviceStatus } from '../../../../components/compliance/DeviceBadge';
import {
  describeReasonCode,
  type CodeDescription,
} from '../../../../components/compliance/reasonCodes';
import { describeWarningCode } from '../../../../components/compliance/warningCodes';
import { formatOperatingSystem } from '../../../../components/device/formatOperatingSystem';
import { AppText } from '../../../../components/text/AppText';
import { formatCount, formatMegabytes } from '../../../../utils/formatNumber';
import { formatDate } from '../../../../utils/formatTime';
import { Note } from './Note';
import { summarizeReasons } from './summarizeReasons';

// A rollout also fails where a payload is withheld, which is a warning and no reason.
const WITHHELD_PAYLOAD_CODES: WarningCode[] = [
  'certificate_expired',
  'policy_conflict',
  'payload_unsupported',
];

export interface DeviceContentProps {
  device: DeviceListItem;
  /** The list's filter, which decides what the row explains. */
  filter: DeviceFilter;
}

interface DeviceNotesProps extends DeviceContentProps {
  /** A reason takes one line, unless the list is filtered by a problem. */
  isDense?: boolean;
}

/** What needs attention on a device, below its name. */
export function DeviceNotes({
  device,
  filter,
  isDense,
}: DeviceNotesProps): ReactNode {
  const { visibleReasons, hiddenCount, isRemediationVisible } =
    summarizeReasons(device.compliance_details, filter);
  const hasDetails = !isDense || isRemediationVisible;
  return (
    <>
      {visibleReasons.map((reason, index) => (
        <Note
          key={index}
          {...describeReasonCode(reason.code)}
          label={reason.message}
          numberOfLines={hasDetails ? undefined : 1}
        >
          {hasDetails && (
            <AppText variant="caption" color="muted">
              Since {formatDate(reason.started_at)}
              {hiddenCount > 0 &&
                reason === visibleReasons.at(-1) &&
                ` · ${formatCount(hiddenCount, 'more reason')}`}
            </AppText>
          )}
          {isRemediationVisible && (
            <AppText variant="caption" color="secondary">
              <AppText variant="label" color="secondary">
                Fix:
              </AppText>{' '}
              {reason.remediation}
            </AppText>
          )}
        </Note>
      ))}
      {listStatusNotes(device, filter).map((note, index) => (
        <Note key={index} {...note} />
      ))}
    </>
  );
}

/** Null when the row has nothing to add to the warning's name. */
function explainWarning(
  device: DeviceListItem,
  code: WarningCode,
): string | null {
  if (code === 'storage_low' && device.storage_free_mb !== null) {
    return `Only ${formatMegabytes(device.storage_free_mb)} free`;
  }
  if (code === 'warranty_expiring' && device.warranty_end_date !== null) {
    return `Warranty ends ${formatDate(device.warranty_end_date)}`;
  }
  if (code === 'user_deactivated') {
    return `${device.assigned_user.display_name} is deactivated`;
  }
  return null;
}

function listStatusNotes(
  device: DeviceListItem,
  filter: DeviceFilter,
): CodeDescription[] {
  const notes: CodeDescription[] = [];
  if (filter.warning_code) {
    const warning = describeWarningCode(filter.warning_code);
    const label = explainWarning(device, filter.warning_code) ?? warning.label;
    notes.push({ ...warning, label });
  }
  if (filter.rollout_state === 'failed') {
    const codes = device.warning_codes.filter(code =>
      WITHHELD_PAYLOAD_CODES.includes(code),
    );
    notes.push(...codes.map(describeWarningCode));
  }
  if (filter.os_version_below) {
    const label = `Runs ${formatOperatingSystem(device)}`;
    notes.push({ icon: 'layers-outline', tone: 'warning', label });
  }
  if (device.is_retire_queued || device.status === 'retire_requested') {
    const tone = device.is_retire_queued ? 'neutral' : 'warning';
    notes.push({
      icon: 'exit-outline',
      tone,
      label: describeDeviceStatus(device),
    });
  }
  const isStateInBadge =
    device.asset_state === 'lost' && device.status !== 'retired';
  if (device.asset_state !== 'in_use' && !isStateInBadge) {
    notes.push(describeAssetState(device.asset_state));
  }
  return notes;
}
