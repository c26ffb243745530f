import pLimit from 'p-limit';
import * as z from 'zod';
import type { KeyValueStore } from '../services/KeyValueStore';
import { logError } from '../utils/logError';
import { parseRecord, serializeRecord } from './recordFormat';
import { StorageError } from './StorageError';
import type { StorageKey } from './storageKeys';

/** Neither method rejects: the app continues with its in-memory state. */
export interface ScopedStorage {
  /** Resolves to null when the record is missing, unreadable or of another scope. */
  readRecord<Value>(
    key: StorageKey,
    schema: z.ZodType<Value>,
  ): Promise<Value | null>;
  writeRecord(key: StorageKey, data: unknown): Promise<void>;
}

export interface AppStorage {
  /** `scope` is the id of the records' owner. Writes are ignored once `signal` is aborted. */
  openScope(scope: string, signal: AbortSignal): ScopedStorage;
  deleteRecord(key: StorageKey): Promise<void>;
}

/** `onWriteFailed` is called once, and again only after every failed record has been saved. */
export function createStorage(
  keyValueStore: KeyValueStore,
  onWriteFailed: (error: StorageError) => void,
): AppStorage {
  // Without the queue, a slow write could complete after the deletion at sign-out.
  const enqueueTask = pLimit(1);
  const failedKeys = new Set<StorageKey>();

  async function readText(key: StorageKey): Promise<string | null> {
    try {
      return await enqueueTask(() => keyValueStore.getItem(key));
    } catch (error) {
      logError(error);
      return null;
    }
  }

  async function writeText(key: StorageKey, text: string): Promise<void> {
    try {
      await enqueueTask(() => keyValueStore.setItem(key, text));
      failedKeys.delete(key);
    } catch {
      if (failedKeys.size === 0) {
        onWriteFailed(new StorageError());
      }
      failedKeys.add(key);
    }
  }

  return {
    openScope: (scope, signal) => ({
      async readRecord(key, schema) {
        const scopedSchema = z.object({
          scope: z.literal(scope),
          data: schema,
        });
        return parseRecord(scopedSchema, await readText(key))?.data ?? null;
      },
      async writeRecord(key, data) {
        if (!signal.aborted) {
          await writeText(key, serializeRecord({ scope, data }));
        }
      },
    }),
    deleteRecord: key => enqueueTask(() => keyValueStore.removeItem(key)),
  };
}
