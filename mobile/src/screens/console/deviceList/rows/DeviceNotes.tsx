import {
  DEVICE_STATUS_LABELS,
  type DeviceFilter,
  type DeviceListItem,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import {
  REASON_ICONS,
  REASON_TONES,
} from '../../../../components/compliance/reasonCodes';
import { WARNING_ICONS } from '../../../../components/compliance/warningCodes';
import { AppText } from '../../../../components/text/AppText';
import { formatCount, formatMegabytes } from '../../../../utils/formatNumber';
import { formatDate } from '../../../../utils/formatTime';
import { Note } from './Note';
import { summarizeReasons } from './summarizeReasons';

export interface DeviceContentProps {
  device: DeviceListItem;
  /** The list's filter, which decides what the row explains. */
  filter: DeviceFilter;
}

/** What needs attention on a device, below its name. */
export function DeviceNotes({ device, filter }: DeviceContentProps): ReactNode {
  const { visibleReasons, hiddenCount, isRemediationVisible } =
    summarizeReasons(device.compliance_details, filter);
  return (
    <>
      {visibleReasons.map(reason => (
        <Note
          key={reason.action_item_id ?? reason.code}
          icon={REASON_ICONS[reason.code]}
          tone={REASON_TONES[reason.code]}
          text={reason.message}
        >
          <AppText variant="caption" color="muted">
            Since {formatDate(reason.started_at)}
            {hiddenCount > 0 &&
              reason === visibleReasons.at(-1) &&
              ` · ${formatCount(hiddenCount, 'more reason')}`}
          </AppText>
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
      {filter.warning_code === 'storage_low' &&
        device.storage_free_mb !== null && (
          <Note
            icon={WARNING_ICONS.storage_low}
            tone="warning"
            text={`Only ${formatMegabytes(device.storage_free_mb)} free`}
          />
        )}
      {device.status === 'retire_requested' && (
        <Note
          icon="exit-outline"
          tone="warning"
          text={DEVICE_STATUS_LABELS.retire_requested}
        />
      )}
    </>
  );
}
