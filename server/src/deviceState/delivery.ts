import { randomUUID } from 'node:crypto';
import type { DeviceWarning } from '@tabard/contract';
import { getValidity } from './certificateExpiry';
import type { EffectivePolicy } from './effectivePolicies';
import type {
  DeviceFacts,
  PayloadFacts,
  PolicyFacts,
  StoredItem,
  StoredPolicy,
} from './facts';
import {
  describeConflict,
  describeExpiredPayload,
  describeUnsupportedPayload,
} from './warnings';

/** One payload of one of a device's policies. Several policies can deliver the same certificate. */
export interface Delivery {
  policy: PolicyFacts;
  payload: PayloadFacts;
  /** An edit that the device has not had yet asked for a new installation. */
  isRequeued: boolean;
  /** Why the payload is not offered to the tablet. */
  exclusion: DeviceWarning | null;
}

export interface ExpectedItem extends StoredItem {
  payload: PayloadFacts;
}

/** A tablet holds one network per SSID, and Android one VPN per app. */
function isConflicting(first: PayloadFacts, second: PayloadFacts): boolean {
  if (first.type !== second.type) {
    return false;
  }
  return first.type === 'wifi'
    ? first.subject === second.subject
    : first.type === 'vpn' && first.platform === 'android';
}

function findExclusion(
  { policy, payload }: Delivery,
  laterDeliveries: Delivery[],
  now: Date,
): DeviceWarning | null {
  if (!payload.is_supported) {
    return describeUnsupportedPayload(payload);
  }
  if (getValidity(payload.expires_at, now) === 'expired') {
    return describeExpiredPayload(payload);
  }
  const override = laterDeliveries.find(
    later => later.exclusion === null && isConflicting(payload, later.payload),
  );
  return override ? describeConflict(payload, policy, override.policy) : null;
}

export function listDeliveries(
  device: DeviceFacts,
  policies: EffectivePolicy[],
  now: Date,
): Delivery[] {
  const candidates = policies.flatMap(({ policy, stored }) =>
    policy.payloads
      .filter(payload => payload.platform === device.platform)
      .map((payload): Delivery => ({
        policy,
        payload,
        isRequeued:
          stored !== undefined &&
          stored.policy_version < policy.requeued_version,
        exclusion: null,
      })),
  );
  // The latest policy wins a conflict, so its payloads are decided first.
  const deliveries: Delivery[] = [];
  for (const candidate of candidates.toReversed()) {
    deliveries.unshift({
      ...candidate,
      exclusion: findExclusion(candidate, deliveries, now),
    });
  }
  return deliveries;
}

/** Whether the tablet has reported no passcode since a passcode item was confirmed. */
export function isPasscodeDisproved(device: DeviceFacts): boolean {
  return (
    device.is_passcode_set === false &&
    device.passcode_confirmation === 'before_checkin'
  );
}

function applyPasscodeReport(
  item: ExpectedItem,
  device: DeviceFacts,
): ExpectedItem {
  if (
    item.payload.type === 'passcode' &&
    item.state === 'installed' &&
    isPasscodeDisproved(device)
  ) {
    return { ...item, state: 'failed', failure_reason: 'passcode_missing' };
  }
  // The new passcode has not been checked against the policy's length, so the item is not installed yet.
  if (item.failure_reason === 'passcode_missing' && device.is_passcode_set) {
    return { ...item, state: 'pending', failure_reason: null };
  }
  return item;
}

/** One item for each offered payload: the stored one, or else a new pending one. */
export function listExpectedItems(
  device: DeviceFacts,
  deliveries: Delivery[],
): ExpectedItem[] {
  const offers = deliveries.filter(delivery => delivery.exclusion === null);
  const payloadsById = new Map(
    offers.map(({ payload }) => [payload.id, payload]),
  );
  const keptItems = device.storedItems.filter(
    item =>
      !offers.some(
        offer => offer.isRequeued && offer.payload.id === item.payload_id,
      ),
  );
  return [...payloadsById.values()].map(payload => {
    const keptItem = keptItems.find(item => item.payload_id === payload.id);
    return keptItem
      ? applyPasscodeReport({ payload, ...keptItem }, device)
      : {
          payload,
          id: randomUUID(),
          payload_id: payload.id,
          state: 'pending',
          failure_reason: null,
        };
  });
}

/** The worst state among the policy's payloads. One that cannot be offered counts as failed. */
export function getRolloutState(
  device: DeviceFacts,
  policy: PolicyFacts,
  deliveries: Delivery[],
  items: ExpectedItem[],
): StoredPolicy['rollout_state'] {
  if (device.status === 'retired') {
    return null;
  }
  const states = deliveries
    .filter(delivery => delivery.policy === policy)
    .map(
      ({ payload }) =>
        items.find(item => item.payload_id === payload.id)?.state ?? 'failed',
    );
  if (states.includes('failed')) {
    return 'failed';
  }
  const isInstalled =
    device.platform !== null && states.every(state => state === 'installed');
  return isInstalled ? 'installed' : 'pending';
}
