import { getEffectiveSettings, type DeviceWarning } from '@tabard/contract';
import type { Database } from '../db/database';
import { addMilliseconds } from '../time';
import { listValidityChanges } from './certificateExpiry';
import {
  getCheckinDeadline,
  listRequirements,
  type Requirement,
} from './compliance';
import {
  getRolloutState,
  listDeliveries,
  listExpectedItems,
  type Delivery,
  type ExpectedItem,
} from './delivery';
import {
  listEffectivePolicies,
  type EffectivePolicy,
} from './effectivePolicies';
import {
  loadFacts,
  type DeviceFacts,
  type SharedFacts,
  type StoredPolicy,
  type UsageColumns,
} from './facts';
import {
  describeReachedLimit,
  getUsageState,
  type UsageState,
} from './usageLimits';
import { listExpiryWarnings, NO_POLICY_WARNING } from './warnings';

/** What follows from one device's facts. */
export interface DeviceState {
  device: DeviceFacts;
  policies: (EffectivePolicy & {
    rolloutState: StoredPolicy['rollout_state'];
  })[];
  items: ExpectedItem[];
  requirements: Requirement[];
  warnings: DeviceWarning[];
  usage: UsageState;
  isLocationEnabled: boolean;
  /** The first time at which the clock alone may change this state. */
  reconcileAt: Date | null;
}

function getNextChangeTime(
  device: DeviceFacts,
  deliveries: Delivery[],
  usage: UsageState,
  now: Date,
): Date {
  const expiryTimes = deliveries.flatMap(
    ({ payload }) => payload.expires_at ?? [],
  );
  const changeTimes = [
    new Date(usage.period.ends_at),
    addMilliseconds(getCheckinDeadline(device), 1),
    ...expiryTimes.flatMap(listValidityChanges),
  ];
  return new Date(
    Math.min(...changeTimes.filter(time => time > now).map(Number)),
  );
}

/** A certificate that several policies deliver warns once. */
function removeRepeatedWarnings(warnings: DeviceWarning[]): DeviceWarning[] {
  return [
    ...new Map(warnings.map(warning => [warning.message, warning])).values(),
  ];
}

/** A retired device keeps its policies and usage, and has no items, reasons or warnings. */
export function deriveState(
  device: DeviceFacts,
  sharedFacts: SharedFacts,
  suppliedUsage: UsageColumns | null,
): DeviceState {
  const { now } = sharedFacts;
  const isActive = device.status !== 'retired';
  const effectivePolicies = listEffectivePolicies(device, sharedFacts);
  const policies = effectivePolicies.map(({ policy }) => policy);
  const settings = getEffectiveSettings(policies);
  const deliveries = isActive
    ? listDeliveries(device, effectivePolicies, now)
    : [];
  const items = listExpectedItems(device, deliveries);
  const usage = getUsageState(device, settings, suppliedUsage, sharedFacts);
  const warnings = [
    ...usage.reachedLimits.map(describeReachedLimit),
    ...items.flatMap(item => listExpiryWarnings(item.payload, now)),
    ...deliveries.flatMap(delivery => delivery.exclusion ?? []),
    ...(policies.length === 0 ? [NO_POLICY_WARNING] : []),
  ];
  return {
    device,
    policies: effectivePolicies.map(effectivePolicy => ({
      rolloutState: getRolloutState(
        device,
        effectivePolicy.policy,
        deliveries,
        items,
      ),
      ...effectivePolicy,
    })),
    items,
    requirements: listRequirements(device, policies, items, now),
    warnings: isActive ? removeRepeatedWarnings(warnings) : [],
    usage,
    isLocationEnabled: settings.locationIntervalMin !== null,
    reconcileAt: isActive
      ? getNextChangeTime(device, deliveries, usage, now)
      : null,
  };
}

/** The warnings behind `devices.warning_codes`. Their texts are not stored, because some count down. */
export async function listDerivedWarnings(
  db: Database,
  deviceId: string,
  now: Date,
): Promise<DeviceWarning[]> {
  const { devices, sharedFacts } = await loadFacts(db, [deviceId], now);
  return devices.flatMap(
    device => deriveState(device, sharedFacts, null).warnings,
  );
}
