import type {
  DevicePlatform,
  FleetSummary,
  LastSeen,
  ReasonCode,
} from '@tabard/contract';
import { describeReasonCode } from '../../../../components/compliance/reasonCodes';
import { describeWarningCode } from '../../../../components/compliance/warningCodes';
import type { IconName } from '../../../../components/icons/Icon';
import type { Tone } from '../../../../theme';
import {
  buildQueuedRetirementOption,
  buildStatusOption,
  listLastSeenOptions,
  listOsVersionOptions,
  listReasonOptions,
  listWarningOptions,
  type CountedOption,
} from '../../deviceList/filters/filterOptions';

export interface Bar extends CountedOption {
  icon?: IconName;
  /** Only for a bar that stands for a status. */
  tone?: Tone;
  badgeLabel?: string;
  remediation?: string;
}

const REASON_REMEDIATIONS: Record<ReasonCode, string> = {
  payload_failed: 'Ask the user to install it again from Actions.',
  os_outdated: "Ask the user to update in the tablet's settings.",
  checkin_overdue:
    'Get the tablet online and open Tabard, or retire it if it is lost.',
  location_permission_denied:
    "Ask the user to allow location in the tablet's settings.",
  action_pending: 'Remind the user to finish the setup.',
};

const LAST_SEEN_TONES: Partial<Record<LastSeen, Tone>> = {
  over_7d: 'danger',
  over_30d: 'danger',
};

function hasDevices(bar: Bar): boolean {
  return bar.count > 0;
}

export function listReasonBars(summary: FleetSummary): Bar[] {
  return listReasonOptions(summary)
    .filter(hasDevices)
    .map(option => ({
      ...option,
      ...describeReasonCode(option.filter.reason_code),
      remediation: REASON_REMEDIATIONS[option.filter.reason_code],
    }));
}

export function listWarningBars(summary: FleetSummary): Bar[] {
  return listWarningOptions(summary)
    .filter(hasDevices)
    .map(option => ({
      ...option,
      ...describeWarningCode(option.filter.warning_code),
    }));
}

export function listRetirementBars(summary: FleetSummary): Bar[] {
  const bars: Bar[] = [
    {
      ...buildStatusOption(summary, 'retire_requested'),
      icon: 'exit-outline',
      tone: 'warning',
    },
    {
      ...buildQueuedRetirementOption(summary),
      icon: 'archive-outline',
      tone: 'neutral',
    },
  ];
  return bars.filter(hasDevices);
}

export function listLastSeenBars(summary: FleetSummary): Bar[] {
  return listLastSeenOptions(summary).map(option => ({
    ...option,
    tone: LAST_SEEN_TONES[option.filter.last_seen],
  }));
}

function parseMajorVersion({ filter }: CountedOption<'os_version'>): number {
  return Number.parseInt(filter.os_version, 10);
}

/** Marks a version as older when the fleet has a later major version of the same platform. */
export function listOsVersionBars(
  summary: FleetSummary,
  platform: DevicePlatform,
): Bar[] {
  const options = listOsVersionOptions(summary).filter(
    option => option.filter.platform === platform,
  );
  return options.map(option =>
    options.some(other => parseMajorVersion(other) > parseMajorVersion(option))
      ? { ...option, tone: 'warning', badgeLabel: 'Older' }
      : option,
  );
}
