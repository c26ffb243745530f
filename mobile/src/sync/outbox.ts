import {
  actionStateUpdateSchema,
  locationSampleSchema,
  timestampSchema,
} from '@tabard/contract';
import * as z from 'zod';
import type { ScopedStorage } from '../storage/createStorage';
import { createStore, type ReadonlyStore } from '../utils/createStore';

// A week at the shortest interval, about 300 KB. Android cannot read back a stored value over 2 MB.
const MAX_LOCATION_ENTRIES = 2000;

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

/** Oldest first. Each change is visible at once and resolves when it is persisted. */
export interface Outbox extends ReadonlyStore<OutboxEntry[]> {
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
  const { getState, setState, subscribe } = createStore(storedEntries ?? []);

  function saveEntries(entries: OutboxEntry[]): Promise<void> {
    setState(entries);
    return storage.writeRecord('outbox', entries);
  }

  return {
    getState,
    subscribe,
    addEntry: entry =>
      saveEntries(evictOldestLocations([...getState(), entry])),
    removeEntries: entries =>
      saveEntries(getState().filter(entry => !entries.includes(entry))),
  };
}
