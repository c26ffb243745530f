import type { ActionStateUpdate, Inventory } from '@tabard/contract';
import {
  loadLocationReporter,
  type LocationStatus,
} from '../location/locationReporter';
import { loadAgentNotifier } from '../notifications/agentNotifier';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { UsageAccess } from '../services/UsageCounter';
import type { ScopedStorage } from '../storage/createStorage';
import type { ReadonlyStore } from '../utils/ReadonlyStore';
import { createAgentView, type AgentView } from './agentView';
import { loadDeviceCache } from './deviceCache';
import { createDeviceReadings } from './deviceReadings';
import { loadOutbox, type StandaloneEntry } from './outbox';
import { loadProvisionedVpn, type ProvisionedVpn } from './provisionedVpn';
import { createScheduler, type SchedulerStatus } from './scheduler';
import { synchronizeDevice, type SyncOptions } from './synchronizeDevice';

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
  view: ReadonlyStore<AgentView | null>;
  lastSyncedAt: ReadonlyStore<string | null>;
  schedulerStatus: ReadonlyStore<SchedulerStatus>;
  inventory: ReadonlyStore<Inventory | null>;
  usageAccess: ReadonlyStore<UsageAccess | null>;
  locationStatus: ReadonlyStore<LocationStatus>;
  provisionedVpn: ReadonlyStore<ProvisionedVpn | null>;
  actions: AgentActions;
  getServerTimeMs(): number;
  startSchedule(): Unsubscribe;
}

/** Reads the cache and the outbox. It sends nothing until `startSchedule` or an action is called. */
export async function loadAgent(
  storage: ScopedStorage,
  options: SyncOptions,
): Promise<Agent> {
  const { services, signal, showError } = options;
  const cache = await loadDeviceCache(storage, services.buildConfig.appVersion);
  const outbox = await loadOutbox(storage);
  const readings = createDeviceReadings(services, cache);
  const locationReporter = await loadLocationReporter({
    tracker: services.locationTracker,
    storage,
    signal,
    view: cache.view,
    getClockOffsetMs: cache.getClockOffsetMs,
    onSample: sample => void outbox.addEntry({ type: 'location', sample }),
  });
  const sources = { cache, outbox, readings, locationReporter };
  const view = createAgentView(sources);
  const provisionedVpn = await loadProvisionedVpn({
    installer: services.payloadInstaller,
    storage,
    view,
  });
  const notifier = await loadAgentNotifier({
    notifier: services.notifier,
    storage,
    signal,
  });
  const scheduler = createScheduler({
    signal,
    showError,
    getServerTimeMs,
    runSync,
  });

  async function runSync(): Promise<void> {
    // Before any request, so that the screens are current while the server is unreachable.
    await Promise.all([
      readings.readInventory(),
      readings.readUsage(),
      locationReporter.refreshPermission(),
    ]);
    try {
      await synchronizeDevice({
        ...options,
        ...sources,
        onCheckedIn: notifier.scheduleReminder,
      });
    } finally {
      await notifier.updateNotifications(view.getState());
    }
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
      await notifier.updateNotifications(view.getState());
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
    provisionedVpn,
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
