import type {
  ActionStateUpdate,
  DeviceView,
  Inventory,
} from '@tabard/contract';
import {
  loadLocationReporter,
  type LocationStatus,
} from '../location/locationReporter';
import { loadAgentNotifier } from '../notifications/agentNotifier';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { UsageAccess } from '../services/UsageCounter';
import type { ReadonlyStore } from '../utils/createStore';
import { logError } from '../utils/logError';
import { loadDeviceCache } from './deviceCache';
import { createDeviceReadings } from './deviceReadings';
import { createOptimisticView } from './optimisticView';
import { loadOutbox, type StandaloneEntry } from './outbox';
import { createScheduler, type SchedulerStatus } from './scheduler';
import type { AgentOptions } from './SyncContext';
import { synchronizeDevice } from './synchronizeDevice';

/** None of these rejects. */
export interface AgentActions {
  checkIn(): Promise<void>;
  /** Resolves once the change is persisted. A check-in follows. */
  setActionState(itemId: string, update: ActionStateUpdate): Promise<void>;
  /** Resolves once the receipt is persisted. A check-in follows. */
  markMessageRead(messageId: string): Promise<void>;
  /** Call only after showing the battery warning. */
  requestLocationPermission(): Promise<void>;
}

/** The managed-device side of the app. It exists while an enrolled member is signed in. */
export interface Agent {
  view: ReadonlyStore<DeviceView | null>;
  lastSyncedAt: ReadonlyStore<string | null>;
  schedulerStatus: ReadonlyStore<SchedulerStatus>;
  inventory: ReadonlyStore<Inventory | null>;
  usageAccess: ReadonlyStore<UsageAccess>;
  locationStatus: ReadonlyStore<LocationStatus>;
  actions: AgentActions;
  getServerTimeMs(): number;
  startSchedule(): Unsubscribe;
}

/** Reads the cache and the outbox. It sends nothing until `startSchedule` or an action is called. */
export async function loadAgent(options: AgentOptions): Promise<Agent> {
  const { services, storage, signal, showError } = options;
  const cache = await loadDeviceCache(storage);
  const outbox = await loadOutbox(storage);
  const view = createOptimisticView(cache.view, outbox);
  const readings = createDeviceReadings(services, cache);
  const locationReporter = await loadLocationReporter({
    tracker: services.locationTracker,
    storage,
    cache,
    outbox,
    signal,
  });
  const notifyCheckin = await loadAgentNotifier(
    services.notifier,
    storage,
    signal,
  );
  const scheduler = createScheduler({
    signal,
    showError,
    getServerTimeMs,
    runSync,
  });

  async function refreshLocationPermission(): Promise<void> {
    const previousPermission = locationReporter.getPermission();
    await locationReporter.refreshPermission();
    if (locationReporter.getPermission() !== previousPermission) {
      void scheduler.requestSync();
    }
  }

  function runSync(): Promise<void> {
    // Not awaited: on iPadOS, reading an expired "Allow Once" grant blocks on a new prompt.
    void refreshLocationPermission();
    return synchronizeDevice({
      ...options,
      cache,
      outbox,
      readings,
      locationReporter,
      onCheckedIn: () => notifyCheckin(view.getState()).catch(logError),
    });
  }

  function getServerTimeMs(): number {
    return Date.now() + cache.getClockOffsetMs();
  }

  async function queueEntry(entry: StandaloneEntry): Promise<void> {
    await outbox.addEntry(entry);
    void scheduler.requestSync();
  }

  async function markMessageRead(messageId: string): Promise<void> {
    const message = view
      .getState()
      ?.messages.find(({ id }) => id === messageId);
    if (message?.read_at === null) {
      const readAt = new Date(getServerTimeMs()).toISOString();
      await queueEntry({ type: 'read_receipt', messageId, readAt });
    }
  }

  async function requestLocationPermission(): Promise<void> {
    await locationReporter.requestPermission().catch(showError);
    void scheduler.requestSync();
  }

  return {
    view,
    lastSyncedAt: cache.lastSyncedAt,
    schedulerStatus: scheduler.status,
    inventory: readings.inventory,
    usageAccess: readings.usageAccess,
    locationStatus: locationReporter.status,
    getServerTimeMs,
    startSchedule: scheduler.startSchedule,
    actions: {
      checkIn: scheduler.requestManualSync,
      setActionState: (itemId, update) =>
        queueEntry({ type: 'action_state', itemId, update }),
      markMessageRead,
      requestLocationPermission,
    },
  };
}
