import {
  getEffectiveSettings,
  locationPermissionSchema,
  type DeviceView,
  type LocationPermission,
} from '@tabard/contract';
import { createStore } from 'zustand';
import type { ScopedStorage } from '../storage/createStorage';
import { logError } from '../utils/logError';
import type { ReadonlyStore } from '../utils/ReadonlyStore';
import { createLocationSampler, type SamplerOptions } from './locationSampler';

/** Shown before every request for location permission. */
export const BATTERY_WARNING =
  'GPS in the background can drain the battery heavily.';

/**
 * `off`: no policy asks for location. `needs_permission`: the battery warning is due.
 * `disabled`: location is switched off for the whole tablet.
 */
export type LocationStatus =
  'off' | 'needs_permission' | 'requesting' | 'denied' | 'disabled' | 'on';

interface ReporterOptions extends SamplerOptions {
  view: ReadonlyStore<DeviceView | null>;
  storage: ScopedStorage;
  signal: AbortSignal;
}

export interface LocationReporter {
  status: ReadonlyStore<LocationStatus>;
  /** What a check-in reports. Location that is switched off counts as denied, as it does on iPadOS. */
  getPermission(): LocationPermission;
  /** Detects a change made in system settings. Never prompts and never rejects. */
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
}

/** Tracks while a policy asks for location, the user allows it and `signal` is not aborted. */
export async function loadLocationReporter(
  options: ReporterOptions,
): Promise<LocationReporter> {
  const { tracker, view, storage, signal } = options;
  const sampler = createLocationSampler(options);
  // The answer to the current request. The system's own grant outlasts the policy that it was given for.
  let permission =
    (await storage.readRecord(
      'locationPermission',
      locationPermissionSchema,
    )) ?? 'undetermined';
  let isSystemLocationOn = true;
  let isRequesting = false;
  const status = createStore(getStatus);

  function getPolicyIntervalMs(): number | null {
    const policies = view.getState()?.policies ?? [];
    const { locationIntervalMin } = getEffectiveSettings(policies);
    return locationIntervalMin && locationIntervalMin.value * 60_000;
  }

  function getStatus(): LocationStatus {
    if (getPolicyIntervalMs() === null) {
      return 'off';
    }
    if (permission === 'undetermined') {
      return isRequesting ? 'requesting' : 'needs_permission';
    }
    if (!isSystemLocationOn) {
      return 'disabled';
    }
    return permission === 'granted' ? 'on' : 'denied';
  }

  function updateTracking(): void {
    const isTracking = getStatus() === 'on' && !signal.aborted;
    sampler
      .setSamplingInterval(isTracking ? getPolicyIntervalMs() : null)
      .catch(logError);
    status.setState(getStatus());
  }

  async function savePermission(
    newPermission: LocationPermission,
  ): Promise<void> {
    const isChanged = newPermission !== permission;
    permission = newPermission;
    updateTracking();
    if (isChanged) {
      await storage.writeRecord('locationPermission', permission);
    }
  }

  /** Without a location policy the answer is forgotten, so that the next one cannot resume tracking unannounced. */
  function applyPolicies(): Promise<void> {
    const hasRequestEnded =
      view.getState() !== null && getPolicyIntervalMs() === null;
    return savePermission(hasRequestEnded ? 'undetermined' : permission);
  }

  async function readSystemSettings(): Promise<void> {
    if (permission !== 'undetermined') {
      isSystemLocationOn = await tracker.isLocationEnabled();
      await savePermission(await tracker.getPermission());
      await applyPolicies();
    }
  }

  async function requestPermission(): Promise<void> {
    isRequesting = true;
    status.setState(getStatus());
    try {
      const isGranted = await tracker.requestPermission();
      await savePermission(isGranted ? 'granted' : 'denied');
    } finally {
      isRequesting = false;
      status.setState(getStatus());
    }
  }

  view.subscribe(applyPolicies);
  signal.addEventListener('abort', updateTracking);
  return {
    status,
    getPermission: () => (getStatus() === 'disabled' ? 'denied' : permission),
    refreshPermission: () => readSystemSettings().catch(logError),
    requestPermission,
  };
}
