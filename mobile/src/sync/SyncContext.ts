import type { ApiClient } from '../api/client';
import type { LocationReporter } from '../location/locationReporter';
import type { Services } from '../services/Services';
import type { ScopedStorage } from '../storage/createStorage';
import type { DeviceCache } from './deviceCache';
import type { DeviceReadings } from './deviceReadings';
import type { Outbox } from './outbox';

export interface AgentOptions {
  api: ApiClient;
  services: Services;
  storage: ScopedStorage;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  showError(error: unknown, onRetry?: () => void): void;
  onRetired(): Promise<void>;
}

export interface SyncContext extends AgentOptions {
  cache: DeviceCache;
  outbox: Outbox;
  readings: DeviceReadings;
  locationReporter: LocationReporter;
  onCheckedIn(): Promise<void>;
}
