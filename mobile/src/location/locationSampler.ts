import type { LocationTracker, Position } from '../services/LocationTracker';
import type { DeviceCache } from '../sync/deviceCache';
import type { Outbox } from '../sync/outbox';
import { createSerialQueue } from '../utils/createSerialQueue';

// The system delivers positions slightly early or late. A strict threshold would skip every second one.
const MIN_INTERVAL_FRACTION = 0.9;

export interface SamplerOptions {
  tracker: LocationTracker;
  cache: DeviceCache;
  outbox: Outbox;
}

interface LocationSampler {
  /** Null stops tracking. Repeating the current interval does nothing. */
  setSamplingInterval(intervalMs: number | null): Promise<void>;
}

/** Buffers one position per interval in the outbox, timed by the server's clock. */
export function createLocationSampler({
  tracker,
  cache,
  outbox,
}: SamplerOptions): LocationSampler {
  const enqueueTask = createSerialQueue();
  let activeIntervalMs: number | null = null;
  let lastSampleMs = -Infinity;

  function recordPosition(position: Position, intervalMs: number): void {
    // Absolute, because the tablet's clock can be set back.
    const elapsedMs = Math.abs(position.timestampMs - lastSampleMs);
    if (elapsedMs < intervalMs * MIN_INTERVAL_FRACTION) {
      return;
    }
    lastSampleMs = position.timestampMs;
    const serverTimeMs = position.timestampMs + cache.getClockOffsetMs();
    void outbox.addEntry({
      type: 'location',
      sample: {
        lat: position.latitude,
        lng: position.longitude,
        accuracy_m: position.accuracyMeters,
        recorded_at: new Date(serverTimeMs).toISOString(),
      },
    });
  }

  async function applyInterval(intervalMs: number | null): Promise<void> {
    if (intervalMs === activeIntervalMs) {
      return;
    }
    if (activeIntervalMs !== null) {
      await tracker.stopTracking();
      activeIntervalMs = null;
    }
    if (intervalMs === null) {
      return;
    }
    try {
      await tracker.startTracking(intervalMs, position =>
        recordPosition(position, intervalMs),
      );
      activeIntervalMs = intervalMs;
    } catch (error) {
      // A start that failed halfway may already be delivering positions.
      await tracker.stopTracking();
      throw error;
    }
  }

  return {
    setSamplingInterval: intervalMs =>
      enqueueTask(() => applyInterval(intervalMs)),
  };
}
