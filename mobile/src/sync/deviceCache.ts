import {
  deviceViewSchema,
  timestampSchema,
  type CheckinResponse,
  type DeviceView,
} from '@tabard/contract';
import * as z from 'zod';
import type { ScopedStorage } from '../storage/createStorage';
import { createStore, type ReadonlyStore } from '../utils/createStore';
import { applyEntry } from './optimisticView';
import type { StandaloneEntry } from './outbox';

// Android cannot read back a stored value over 2 MB, and a character takes up to 3 bytes.
const MAX_RECORD_LENGTH = 600_000;
const TRUNCATED_MESSAGE_COUNT = 200;

const viewRecordSchema = z.object({
  view: deviceViewSchema,
  syncVersion: z.int().nullable(),
});
type ViewRecord = z.infer<typeof viewRecordSchema>;

// A record of its own, so that an unchanged check-in does not rewrite the view.
const lastCheckinSchema = z.object({
  serverTime: timestampSchema,
  clockOffsetMs: z.number(),
});

/** What the server last said about this tablet. */
export interface DeviceCache {
  view: ReadonlyStore<DeviceView | null>;
  lastSyncedAt: ReadonlyStore<string | null>;
  getSyncVersion(): number | null;
  /** The server's clock minus the tablet's. */
  getClockOffsetMs(): number;
  saveResponse(response: CheckinResponse): Promise<void>;
  saveAcceptedEntry(entry: StandaloneEntry): Promise<void>;
}

/** An oversized view is stored with its newest messages only, and fetched whole at the next launch. */
function limitRecordSize(record: ViewRecord): ViewRecord {
  if (JSON.stringify(record).length <= MAX_RECORD_LENGTH) {
    return record;
  }
  const messages = record.view.messages.slice(0, TRUNCATED_MESSAGE_COUNT);
  return { view: { ...record.view, messages }, syncVersion: null };
}

export async function loadDeviceCache(
  storage: ScopedStorage,
): Promise<DeviceCache> {
  const viewRecord = await storage.readRecord('deviceView', viewRecordSchema);
  const lastCheckin = await storage.readRecord(
    'lastCheckin',
    lastCheckinSchema,
  );
  const view = createStore(viewRecord?.view ?? null);
  const lastSyncedAt = createStore(lastCheckin?.serverTime ?? null);
  let syncVersion = viewRecord?.syncVersion ?? null;
  let clockOffsetMs = lastCheckin?.clockOffsetMs ?? 0;

  function saveView(record: ViewRecord): Promise<void> {
    syncVersion = record.syncVersion;
    view.setState(record.view);
    return storage.writeRecord('deviceView', limitRecordSize(record));
  }

  return {
    view,
    lastSyncedAt,
    getSyncVersion: () => syncVersion,
    getClockOffsetMs: () => clockOffsetMs,

    async saveResponse(response) {
      const serverTime = response.server_time;
      clockOffsetMs = Date.parse(serverTime) - Date.now();
      lastSyncedAt.setState(serverTime);
      if (!response.is_unchanged) {
        const { device, messages, action_items, policies, usage } = response;
        await saveView({
          view: { device, messages, action_items, policies, usage },
          syncVersion: response.sync_version,
        });
      }
      await storage.writeRecord('lastCheckin', { serverTime, clockOffsetMs });
    },

    async saveAcceptedEntry(entry) {
      const currentView = view.getState();
      if (currentView) {
        // The edited view matches no revision, so the next check-in must return a whole one.
        await saveView({
          view: applyEntry(currentView, entry),
          syncVersion: null,
        });
      }
    },
  };
}
