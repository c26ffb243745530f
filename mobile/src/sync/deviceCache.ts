import {
  deviceViewSchema,
  timestampSchema,
  type DeviceView,
  type InboxMessage,
  type Inventory,
} from '@tabard/contract';
import * as z from 'zod';
import { createStore } from 'zustand';
import type { CheckinResult } from '../api/checkin';
import { parseServerData } from '../api/parseServerData';
import type { ScopedStorage } from '../storage/createStorage';
import type { ReadonlyStore } from '../utils/ReadonlyStore';
import { applyEntry, applyPasscodeReading } from './localChanges';
import type { StandaloneEntry } from './outbox';

const MAX_INBOX_SIZE = 1000;
// Android cannot read back a stored value over 2 MB, and a character takes up to 3 bytes.
const MAX_RECORD_LENGTH = 600_000;
const TRUNCATED_MESSAGE_COUNT = 200;

/** What the tablet already has. Null asks the server for everything. */
interface Revision {
  syncVersion: number | null;
  inboxCursor: string | null;
}

const NO_REVISION: Revision = { syncVersion: null, inboxCursor: null };

const viewRecordSchema = z.object({
  view: z.unknown(),
  syncVersion: z.int().nullable(),
  inboxCursor: z.string().nullable().default(null),
  appVersion: z.string().nullable().default(null),
});

// A record of its own, so that an unchanged check-in does not rewrite the view.
const lastCheckinSchema = z.object({
  serverTime: timestampSchema,
  clockOffsetMs: z.number(),
});

/** What the server last said about this tablet. */
export interface DeviceCache {
  view: ReadonlyStore<DeviceView | null>;
  lastSyncedAt: ReadonlyStore<string | null>;
  getRevision(): Revision;
  /** The server's clock minus the tablet's. */
  getClockOffsetMs(): number;
  saveResponse(response: CheckinResult): Promise<void>;
  saveSentEntry(
    entry: StandaloneEntry,
    inventory: Inventory | null,
  ): Promise<void>;
}

/** Both lists and the result are newest first. A known message keeps its read mark. */
function mergeInbox(
  knownMessages: InboxMessage[],
  receivedMessages: InboxMessage[],
): InboxMessage[] {
  const knownIds = new Set(knownMessages.map(({ id }) => id));
  return receivedMessages
    .filter(({ id }) => !knownIds.has(id))
    .concat(knownMessages)
    .slice(0, MAX_INBOX_SIZE);
}

/** An oversized view is stored with its newest messages only, and fetched whole at the next launch. */
function limitRecordSize(
  view: DeviceView,
  revision: Revision,
): Revision & { view: DeviceView } {
  if (JSON.stringify(view).length <= MAX_RECORD_LENGTH) {
    return { ...revision, view };
  }
  const messages = view.messages.slice(0, TRUNCATED_MESSAGE_COUNT);
  return { ...NO_REVISION, view: { ...view, messages } };
}

export async function loadDeviceCache(
  storage: ScopedStorage,
  appVersion: string,
): Promise<DeviceCache> {
  const record = await storage.readRecord('deviceView', viewRecordSchema);
  const lastCheckin = await storage.readRecord(
    'lastCheckin',
    lastCheckinSchema,
  );
  const storedView = parseServerData(deviceViewSchema, record?.view).data;
  const view = createStore(() => storedView ?? null);
  const lastSyncedAt = createStore(() => lastCheckin?.serverTime ?? null);
  let clockOffsetMs = lastCheckin?.clockOffsetMs ?? 0;
  // An earlier app version dropped the fields that it did not know, so its view is shown but fetched again.
  let revision =
    storedView && record?.appVersion === appVersion
      ? { syncVersion: record.syncVersion, inboxCursor: record.inboxCursor }
      : NO_REVISION;

  function saveView(newView: DeviceView, newRevision: Revision): Promise<void> {
    revision = newRevision;
    view.setState(newView);
    return storage.writeRecord('deviceView', {
      ...limitRecordSize(newView, newRevision),
      appVersion,
    });
  }

  return {
    view,
    lastSyncedAt,
    getRevision: () => revision,
    getClockOffsetMs: () => clockOffsetMs,

    async saveResponse(response) {
      const serverTime = response.server_time;
      clockOffsetMs = Date.parse(serverTime) - Date.now();
      lastSyncedAt.setState(serverTime);
      if (!response.is_unchanged) {
        const { device, action_items, policies, usage } = response;
        const messages =
          revision.inboxCursor === null
            ? response.messages
            : mergeInbox(view.getState()?.messages ?? [], response.messages);
        await saveView(
          { device, messages, action_items, policies, usage },
          {
            syncVersion: response.sync_version,
            inboxCursor: response.inbox_cursor ?? null,
          },
        );
      }
      await storage.writeRecord('lastCheckin', { serverTime, clockOffsetMs });
    },

    async saveSentEntry(entry, inventory) {
      const currentView = view.getState();
      if (currentView) {
        const editedView = applyEntry(
          applyPasscodeReading(currentView, inventory),
          entry,
        );
        // `editedView` matches no `syncVersion`, so the next check-in must return a view.
        await saveView(editedView, { ...revision, syncVersion: null });
      }
    },
  };
}
