import {
  getEffectiveSettings,
  locationPermissionSchema,
  type LocationPermission,
} from '@tabard/contract';
import type { ScopedStorage } from '../storage/createStorage';
import { createStore, type ReadonlyStore } from '../utils/createStore';
import { logError } from '../utils/logError';
import { createLocationSampler, type SamplerOptions } from './locationSampler';

/** `off`: no policy asks for location. `needs_permission`: the battery warning is due. */
export type LocationStatus =
  'off' | 'needs_permission' | 'requesting' | 'denied' | 'on';

const STATUS_BY_PERMISSION: Record<LocationPermission, LocationStatus> = {
  undetermined: 'needs_permission',
  denied: 'denied',
  granted: 'on',
};

interface ReporterOptions extends SamplerOptions {
  storage: ScopedStorage;
  signal: AbortSignal;
}

export interface LocationReporter {
  status: ReadonlyStore<LocationStatus>;
  getPermission(): LocationPermission;
  /** Picks up a change made in system settings. Never prompts and never rejects. */
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
}

/** Tracks while a policy asks for location, the user allows it and `signal` is not aborted. */
export async function loadLocationReporter(
  options: ReporterOptions,
): Promise<LocationReporter> {
  const { tracker, cache, storage, signal } = options;
  const sampler = createLocationSampler(options);
  const status = createStore<LocationStatus>('off');
  let permission =
    (await storage.readRecord(
      'locationPermission',
      locationPermissionSchema,
    )) ?? 'undetermined';
  let isRequesting = false;

  function getPolicyIntervalMs(): number | null {
    const policies = cache.view.getState()?.policies ?? [];
    const { locationIntervalMin } = getEffectiveSettings(policies);
    return locationIntervalMin && locationIntervalMin.value * 60_000;
  }

  function updateStatus(): void {
    const permissionStatus = isRequesting
      ? 'requesting'
      : STATUS_BY_PERMISSION[permission];
    status.setState(getPolicyIntervalMs() === null ? 'off' : permissionStatus);
  }

  function updateTracking(): void {
    const isAllowed = permission === 'granted' && !signal.aborted;
    sampler
      .setSamplingInterval(isAllowed ? getPolicyIntervalMs() : null)
      .catch(logError);
    updateStatus();
  }

  async function savePermission(isGranted: boolean): Promise<void> {
    permission = isGranted ? 'granted' : 'denied';
    updateTracking();
    await storage.writeRecord('locationPermission', permission);
  }

  async function refreshPermission(): Promise<void> {
    if (permission !== 'undetermined') {
      await tracker.hasPermission().then(savePermission, logError);
    }
  }

  async function requestPermission(): Promise<void> {
    isRequesting = true;
    updateStatus();
    try {
      await savePermission(await tracker.requestPermission());
    } finally {
      isRequesting = false;
      updateStatus();
    }
  }

  cache.view.subscribe(updateTracking);
  signal.addEventListener('abort', updateTracking);
  updateStatus();
  return {
    status,
    getPermission: () => permission,
    refreshPermission,
    requestPermission,
  };
}
