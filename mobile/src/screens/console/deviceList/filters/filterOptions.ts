import {
  ASSET_STATE_LABELS,
  assetStateSchema,
  COMPLIANCE_LABELS,
  complianceSchema,
  DEVICE_STATUS_LABELS,
  deviceFilterSchema,
  lastSeenSchema,
  PLATFORM_LABELS,
  platformSchema,
  reasonCodeSchema,
  warningCodeSchema,
  type DeviceFilter,
  type DeviceStatus,
  type FleetSummary,
  type LastSeen,
} from '@tabard/contract';
import { QUEUED_RETIREMENT_LABEL } from '../../../../components/compliance/DeviceBadge';
import { describeReasonCode } from '../../../../components/compliance/reasonCodes';
import { describeWarningCode } from '../../../../components/compliance/warningCodes';
import { formatOperatingSystem } from '../../../../components/device/formatOperatingSystem';

export interface FilterOption {
  label: string;
  filter: DeviceFilter;
  /** Over the whole fleet, whatever else is filtered. */
  count?: number;
}

export interface CountedOption<
  Key extends keyof DeviceFilter = never,
> extends FilterOption {
  filter: DeviceFilter & Required<Pick<DeviceFilter, Key>>;
  count: number;
}

const LAST_SEEN_LABELS: Record<LastSeen, string> = {
  '24h': 'Seen within 24 hours',
  '7d': 'Seen within 7 days',
  over_7d: 'Not seen for 7 days',
  over_30d: 'Not seen for 30 days',
};

const versionCollator = new Intl.Collator('en', { numeric: true });

/** Labels are not unique: two members can share a name. */
export function getOptionKey(option: FilterOption): string {
  return JSON.stringify(option.filter);
}

export function isOptionSelected(
  option: FilterOption,
  selectedOption: FilterOption | undefined,
): boolean {
  return (
    selectedOption !== undefined &&
    getOptionKey(option) === getOptionKey(selectedOption)
  );
}

export function listComplianceOptions(
  summary: FleetSummary,
): CountedOption<'compliance'>[] {
  return complianceSchema.options.map(compliance => ({
    label: COMPLIANCE_LABELS[compliance],
    filter: { compliance },
    count: summary.by_compliance[compliance],
  }));
}

/** `knownCodes` in their order, then those of `counts` that only a newer server knows. */
function listCodes<Code extends string>(
  knownCodes: Code[],
  counts: Record<Code, number>,
): Code[] {
  return [...new Set([...knownCodes, ...(Object.keys(counts) as Code[])])];
}

export function listReasonOptions(
  summary: FleetSummary,
): CountedOption<'reason_code'>[] {
  return listCodes(reasonCodeSchema.options, summary.by_reason).map(code => ({
    label: describeReasonCode(code).label,
    filter: { reason_code: code },
    count: summary.by_reason[code],
  }));
}

export function listWarningOptions(
  summary: FleetSummary,
): CountedOption<'warning_code'>[] {
  return listCodes(warningCodeSchema.options, summary.by_warning).map(code => ({
    label: describeWarningCode(code).label,
    filter: { warning_code: code },
    count: summary.by_warning[code],
  }));
}

export function listLastSeenOptions(
  summary: FleetSummary,
): CountedOption<'last_seen'>[] {
  return lastSeenSchema.options.map(range => ({
    label: LAST_SEEN_LABELS[range],
    filter: { last_seen: range },
    count: summary.by_last_seen[range],
  }));
}

export function buildStatusOption(
  summary: FleetSummary,
  status: DeviceStatus,
): CountedOption {
  return {
    label: DEVICE_STATUS_LABELS[status],
    filter: { status },
    count: summary.by_status[status],
  };
}

export function buildQueuedRetirementOption(
  summary: FleetSummary,
): CountedOption {
  return {
    label: QUEUED_RETIREMENT_LABEL,
    filter: { is_retire_queued: true },
    count: summary.retire_queued_count,
  };
}

export function listStatusOptions(summary: FleetSummary): CountedOption[] {
  return [
    buildStatusOption(summary, 'enrolled'),
    buildStatusOption(summary, 'retire_requested'),
    buildQueuedRetirementOption(summary),
    buildStatusOption(summary, 'retired'),
  ];
}

export function listAssetStateOptions(summary: FleetSummary): CountedOption[] {
  return assetStateSchema.options.map(state => ({
    label: ASSET_STATE_LABELS[state],
    filter: { asset_state: state },
    count: summary.by_asset_state[state],
  }));
}

export function listPlatformOptions(): FilterOption[] {
  return platformSchema.options.map(platform => ({
    label: PLATFORM_LABELS[platform],
    filter: { platform },
  }));
}

/** By platform, oldest version first. */
export function listOsVersionOptions(
  summary: FleetSummary,
): CountedOption<'platform' | 'os_version'>[] {
  return summary.by_os_version
    .map(({ count, ...filter }) => ({
      label: formatOperatingSystem(filter),
      filter,
      count,
    }))
    .sort((first, second) =>
      versionCollator.compare(first.label, second.label),
    );
}

/** One threshold for each version in the fleet that has an older one. */
export function listOsThresholdOptions(summary: FleetSummary): FilterOption[] {
  return (
    listOsVersionOptions(summary)
      .filter(
        ({ filter }, index, options) =>
          options[index - 1]?.filter.platform === filter.platform,
      )
      .map(({ label, filter }) => ({
        label: `Older than ${label}`,
        filter: {
          platform: filter.platform,
          os_version_below: filter.os_version,
        },
      }))
      // A tablet can report a version that is not a number, such as a preview's code name.
      .filter(({ filter }) => deviceFilterSchema.safeParse(filter).success)
  );
}

export function listModelOptions(summary: FleetSummary): CountedOption[] {
  return summary.by_model.map(({ model, count }) => ({
    label: model,
    filter: { model },
    count,
  }));
}
