import {
  actionStateUpdateSchema,
  locationSampleSchema,
  timestampSchema,
  type CheckinRequest,
} from '@tabard/contract';
import * as z from 'zod';
import { createStore } from 'zustand';
import type { ScopedStorage } from '../storage/createStorage';
import type { ReadonlyStore } from '../utils/ReadonlyStore';

// A week at the shortest interval, about 300 KB. Android cannot read back a stored value over 2 MB.
const MAX_LOCATION_ENTRIES = 2000;
const MAX_BATCH_SIZE = 200;

const outboxEntrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('action_state'),
    itemId: z.string(),
    update: actionStateUpdateSchema,
  }),
  z.object({
    type: z.literal('read_receipt'),
    messageId: z.string(),
    readAt: timestampSchema,
  }),
  z.object({
    type: z.literal('command_result'),
    commandId: z.string(),
    failureReason: z.string().nullable(),
  }),
  z.object({ type: z.literal('location'), sample: locationSampleSchema }),
]);
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** An invalid entry is dropped alone. */
const storedEntriesSchema = z
  .array(outboxEntrySchema.nullable().catch(null))
  .transform(entries => entries.filter(entry => entry !== null));

/** An entry that has a route of its own. The others are sent in the body of a check-in. */
export type StandaloneEntry = Extract<
  OutboxEntry,
  { type: 'action_state' | 'read_receipt' }
>;

export function isStandaloneEntry(
  entry: OutboxEntry,
): entry is StandaloneEntry {
  return entry.type === 'action_state' || entry.type === 'read_receipt';
}

type BatchFields = Pick<
  CheckinRequest,
  'acked_command_ids' | 'failed_commands' | 'locations'
>;

/** The entries for one check-in: those before the first standalone entry, which preserves order. */
export function selectBatch(entries: OutboxEntry[]): OutboxEntry[] {
  const candidates = entries.slice(0, MAX_BATCH_SIZE);
  const standaloneIndex = candidates.findIndex(isStandaloneEntry);
  return standaloneIndex === -1
    ? candidates
    : candidates.slice(0, standaloneIndex);
}

export function buildBatchFields(batch: OutboxEntry[]): BatchFields {
  const fields: BatchFields = {
    acked_command_ids: [],
    failed_commands: [],
    locations: [],
  };
  for (const entry of batch) {
    if (entry.type === 'location') {
      fields.locations.push(entry.sample);
    } else if (entry.type === 'command_result') {
      const { commandId, failureReason } = entry;
      if (failureReason === null) {
        fields.acked_command_ids.push(commandId);
      } else {
        fields.failed_commands.push({ id: commandId, reason: failureReason });
      }
    }
  }
  return fields;
}

/** Oldest first. Each change is visible at once and resolves when it is persisted. */
export interface Outbox extends ReadonlyStore<{ entries: OutboxEntry[] }> {
  addEntry(entry: OutboxEntry): Promise<void>;
  removeEntries(entries: OutboxEntry[]): Promise<void>;
}

function evictOldestLocations(entries: OutboxEntry[]): OutboxEntry[] {
  const evictedEntries: OutboxEntry[] = entries
    .filter(entry => entry.type === 'location')
    .slice(0, -MAX_LOCATION_ENTRIES);
  return entries.filter(entry => !evictedEntries.includes(entry));
}

export async function loadOutbox(storage: ScopedStorage): Promise<Outbox> {
  const storedEntries = await storage.readRecord('outbox', storedEntriesSchema);
  const store = createStore(() => ({ entries: storedEntries ?? [] }));

  function saveEntries(entries: OutboxEntry[]): Promise<void> {
    store.setState({ entries });
    return storage.writeRecord('outbox', entries);
  }

  return {
    ...store,
    addEntry: entry =>
      saveEntries(evictOldestLocations([...store.getState().entries, entry])),
    removeEntries: entries =>
      saveEntries(
        store.getState().entries.filter(entry => !entries.includes(entry)),
      ),
  };
}
