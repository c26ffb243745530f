import {
  FAILURE_REASON_LABELS,
  LOCATION_DENIED_LABEL,
  PENDING_ACTION_STATES,
  PLATFORM_LABELS,
  type AssetState,
  type Compliance,
  type ComplianceReason,
  type DevicePlatform,
  type FailureReason,
  type LocationPermission,
  type ReasonResolution,
} from '@tabard/contract';
import { addMilliseconds, DAY_MS } from '../time';
import { isPasscodeDisproved, type ExpectedItem } from './delivery';
import type { DeviceFacts, OpenReason, PolicyFacts } from './facts';

// The compliance rule and its wording. The employee and the admin read the same texts.

const OVERDUE_DAYS = 7;
export const CHECKIN_EXEMPT_STATES: AssetState[] = ['in_stock', 'in_repair'];

type Violation = Pick<ComplianceReason, 'code' | 'message' | 'remediation'> &
  Partial<Pick<ComplianceReason, 'action_item_id' | 'started_at'>>;

/** Something that a device must meet. While it is violated, the device has a reason with this `subject`. */
export interface Requirement {
  subject: string;
  violation: Violation | null;
}

const FAILURE_REMEDIATIONS: Record<FailureReason, string> = {
  hash_mismatch: 'Download it again from Actions on the tablet.',
  install_failed: 'Install it again from Actions on the tablet.',
  passcode_missing:
    "Set a passcode in the tablet's settings, then install the profile again from Actions.",
};

const OS_UPDATE_REMEDIATIONS: Record<DevicePlatform, string> = {
  ios: 'Update the tablet in Settings > General > Software Update.',
  android: 'Update the tablet in Settings > System > Software update.',
};

const LOCATION_VIOLATIONS: Record<LocationPermission, Violation | null> = {
  granted: null,
  denied: {
    code: 'location_permission_denied',
    message: LOCATION_DENIED_LABEL,
    remediation: "Allow location access for Tabard in the tablet's settings.",
  },
  undetermined: {
    code: 'action_pending',
    message: 'Location is not turned on yet',
    remediation: "Choose 'Turn on location' in Tabard on the tablet.",
  },
};

export function getCheckinDeadline(device: DeviceFacts): Date {
  return addMilliseconds(new Date(device.last_checkin), OVERDUE_DAYS * DAY_MS);
}

function describeFailure(
  item: ExpectedItem,
  failureReason: FailureReason,
): Violation {
  return {
    code: 'payload_failed',
    message: `${item.payload.name} failed: ${FAILURE_REASON_LABELS[failureReason]}`,
    remediation: FAILURE_REMEDIATIONS[failureReason],
    action_item_id: item.id,
  };
}

function requireInstallation(item: ExpectedItem): Requirement {
  const subject = item.payload.reason_subject;
  if (PENDING_ACTION_STATES.includes(item.state)) {
    return {
      subject,
      violation: {
        code: 'action_pending',
        message: `${item.payload.name} is not installed yet`,
        remediation: 'Install it from Actions on the tablet.',
        action_item_id: item.id,
      },
    };
  }
  // A missing passcode outlasts its item, so requirePasscode reports it.
  if (
    item.failure_reason === null ||
    item.failure_reason === 'passcode_missing'
  ) {
    return { subject, violation: null };
  }
  return { subject, violation: describeFailure(item, item.failure_reason) };
}

/** Once the passcode is known to be missing, only a report that one is set ends the reason. */
function requirePasscode(
  device: DeviceFacts,
  items: ExpectedItem[],
): Requirement | null {
  const subject = 'passcode';
  const item = items.find(({ payload }) => payload.type === 'passcode');
  if (!item) {
    return null;
  }
  const wasMissing = device.openReasons.some(
    reason => reason.subject === subject,
  );
  const isMissing = wasMissing
    ? device.is_passcode_set !== true
    : isPasscodeDisproved(device);
  return {
    subject,
    violation: isMissing ? describeFailure(item, 'passcode_missing') : null,
  };
}

/** The leading numbers of a version such as `17.4.1 (a)`. Empty for a name such as `Baklava`. */
function parseVersion(version: string): number[] {
  return /^\d+(\.\d+)*/.exec(version)?.[0].split('.').map(Number) ?? [];
}

/** Compares part by part as numbers. A missing part is 0. */
function compareVersions(first: string, second: string): number {
  const firstParts = parseVersion(first);
  const secondParts = parseVersion(second);
  const differences = Array.from(
    { length: Math.max(firstParts.length, secondParts.length) },
    (_value, index) => (firstParts[index] ?? 0) - (secondParts[index] ?? 0),
  );
  return differences.find(difference => difference !== 0) ?? 0;
}

function requireOsVersion(
  { platform, os_version: version }: DeviceFacts,
  policies: PolicyFacts[],
): Requirement | null {
  const subject = 'os_version';
  if (platform === null || version === null) {
    return null;
  }
  const minVersion = policies
    .flatMap(policy => policy[`min_${platform}_version`] ?? [])
    .sort(compareVersions)
    .at(-1);
  if (minVersion === undefined || parseVersion(version).length === 0) {
    return null;
  }
  if (compareVersions(version, minVersion) >= 0) {
    return { subject, violation: null };
  }
  const systemName = PLATFORM_LABELS[platform];
  return {
    subject,
    violation: {
      code: 'os_outdated',
      message: `${systemName} ${version} is older than the required ${minVersion}`,
      remediation: OS_UPDATE_REMEDIATIONS[platform],
    },
  };
}

function requireLocation(
  device: DeviceFacts,
  policies: PolicyFacts[],
): Requirement | null {
  return policies.some(policy => policy.location_interval_min !== null)
    ? {
        subject: 'location',
        violation: LOCATION_VIOLATIONS[device.location_permission],
      }
    : null;
}

function requireCheckin(device: DeviceFacts, now: Date): Requirement | null {
  const subject = 'checkin';
  if (CHECKIN_EXEMPT_STATES.some(state => state === device.asset_state)) {
    return null;
  }
  const deadline = getCheckinDeadline(device);
  if (now <= deadline) {
    return { subject, violation: null };
  }
  return {
    subject,
    violation: {
      code: 'checkin_overdue',
      message: `No check-in for more than ${OVERDUE_DAYS} days`,
      remediation:
        'Connect the tablet to the internet and open Tabard to check in.',
      started_at: deadline.toISOString(),
    },
  };
}

export function listRequirements(
  device: DeviceFacts,
  policies: PolicyFacts[],
  items: ExpectedItem[],
  now: Date,
): Requirement[] {
  if (device.status === 'retired') {
    return [];
  }
  return [
    ...items.map(requireInstallation),
    requirePasscode(device, items),
    requireOsVersion(device, policies),
    requireLocation(device, policies),
    requireCheckin(device, now),
  ].filter(requirement => requirement !== null);
}

/** How `reason` ends, or null while its cause lasts. */
export function getResolution(
  device: DeviceFacts,
  reason: OpenReason,
  requirements: Requirement[],
): ReasonResolution | null {
  const requirement = requirements.find(
    ({ subject }) => subject === reason.subject,
  );
  if (!requirement) {
    return device.status === 'retired' ? 'retired' : 'not_required';
  }
  if (!requirement.violation) {
    return 'fixed';
  }
  return requirement.violation.code === reason.code ? null : 'superseded';
}

export function getCompliance(
  reasonCodes: ComplianceReason['code'][],
): Compliance {
  if (reasonCodes.some(code => code !== 'action_pending')) {
    return 'noncompliant';
  }
  return reasonCodes.length > 0 ? 'pending' : 'compliant';
}
