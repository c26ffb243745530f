import type { LocationSample } from '@tabard/contract';
import pLimit from 'p-limit';
import type { LocationTracker, Position } from '../services/LocationTracker';

// The system delivers positions slightly early or late. A strict threshold would skip every second one.
const MIN_INTERVAL_FRACTION = 0.9;

export interface SamplerOptions {
  tracker: LocationTracker;
  /** The server's clock minus the tablet's. */
  getClockOffsetMs(): number;
  onSample(sample: LocationSample): void;
}

interface LocationSampler {
  /** Null stops tracking. Repeating the current interval does nothing. */
  setSamplingInterval(intervalMs: number | null): Promise<void>;
}

/** Passes one position per interval to `onSample`, timed by the server's clock. */
export function createLocationSampler({
  tracker,
  getClockOffsetMs,
  onSample,
}: SamplerOptions): LocationSampler {
  const enqueueTask = pLimit(1);
  let activeIntervalMs: number | null = null;
  let lastSampleMs = -Infinity;

  function recordPosition(position: Position, intervalMs: number): void {
    // Absolute, because the tablet's clock can be set back.
    const elapsedMs = Math.abs(position.timestampMs - lastSampleMs);
    if (elapsedMs < intervalMs * MIN_INTERVAL_FRACTION) {
      return;
    }
    lastSampleMs = position.timestampMs;
    const serverTimeMs = position.timestampMs + getClockOffsetMs();
    onSample({
      lat: position.latitude,
      lng: position.longitude,
      accuracy_m: position.accuracyMeters,
      recorded_at: new Date(serverTimeMs).toISOString(),
    });
  }

  async function stopTracking(): Promise<void> {
    await tracker.stopTracking();
    activeIntervalMs = null;
  }

  async function applyInterval(intervalMs: number | null): Promise<void> {
    if (intervalMs === activeIntervalMs) {
      return;
    }
    if (intervalMs === null) {
      return stopTracking();
    }
    try {
      // No stop precedes a change of interval: Android crashes when its service's stop overlaps a start.
      await tracker.startTracking(intervalMs, position =>
        recordPosition(position, intervalMs),
      );
      activeIntervalMs = intervalMs;
    } catch (error) {
      // A start that failed halfway may already be delivering positions.
      await stopTracking();
      throw error;
    }
  }

  return {
    setSamplingInterval: intervalMs =>
      enqueueTask(() => applyInterval(intervalMs)),
  };
}
