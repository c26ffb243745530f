import pLimit from 'p-limit';
import { createStore } from 'zustand';
import type { Services } from '../services/Services';
import { createStorage } from '../storage/createStorage';
import { logError } from '../utils/logError';
import type { ReadonlyStore } from '../utils/ReadonlyStore';
import { clearEnrollmentData, clearLocalData } from './clearLocalData';
import { openConnection } from './openConnection';
import {
  buildSignedOutRecord,
  loadSessionRecord,
  saveSessionRecord,
  saveSignedOutRecord,
  type Login,
  type PendingSignOut,
  type SessionEndReason,
  type SessionRecord,
  type SignedInRecord,
} from './sessionRecord';
import {
  buildSignedInState,
  buildSignedOutState,
  getConnection,
  type SessionState,
} from './SessionState';

interface SessionStoreOptions {
  services: Services;
  showError(error: unknown, onRetry?: () => void): void;
  /** A 403 means that the member's role has changed. */
  onForbidden(): void;
  onSessionEnded(reason: SessionEndReason): void;
}

/** Transitions run one at a time, and each saves the record before anything else changes. */
export interface SessionStore extends ReadonlyStore<SessionState> {
  getRecord(): SessionRecord | null;
  /** Also finishes a clean-up that termination interrupted. */
  restoreSession(): Promise<void>;
  /** Rejects with `StorageError`, and then changes nothing. */
  startSession(record: SignedInRecord): Promise<void>;
  updateLogin(changes: Partial<Login>): Promise<void>;
  endSession(reason: SessionEndReason): Promise<void>;
  removePendingSignOut(signOut: PendingSignOut): Promise<void>;
  /** Stops all work and leaves what is stored. */
  closeConnection(): void;
}

export function createSessionStore({
  services,
  showError,
  onForbidden,
  onSessionEnded,
}: SessionStoreOptions): SessionStore {
  const stateStore = createStore<SessionState>(() => ({ status: 'loading' }));
  const storage = createStorage(services.keyValueStore, showError);
  const enqueueTransition = pLimit(1);
  let record: SessionRecord | null = null;
  let connectionController = new AbortController();

  function replaceState(state: SessionState): void {
    stateStore.setState(state, true);
  }

  function closeConnection(): void {
    connectionController.abort();
  }

  async function enterSignedInState(
    nextRecord: SessionRecord & SignedInRecord,
  ): Promise<void> {
    closeConnection();
    connectionController = new AbortController();
    record = nextRecord;
    const connection = await openConnection(nextRecord, {
      services,
      storage,
      signal: connectionController.signal,
      showError,
      endSession,
      onTokensRefreshed: tokens => void updateLogin({ tokens }),
      onForbidden,
    });
    replaceState(buildSignedInState(nextRecord, connection));
  }

  async function enterSignedOutState(
    nextRecord: SessionRecord | null,
    reason: SessionEndReason,
  ): Promise<void> {
    closeConnection();
    record = nextRecord;
    replaceState(buildSignedOutState(record, reason, services.buildConfig));
    await clearLocalData(services, storage, record);
  }

  function restoreSession(): Promise<void> {
    return enqueueTransition(async () => {
      try {
        const stored = await loadSessionRecord(services);
        if (stored?.enrollmentId) {
          await services.inventoryCollector
            .storeEnrolledPlatformId()
            .catch(logError);
        }
        await (stored?.login
          ? enterSignedInState({ ...stored, login: stored.login })
          : enterSignedOutState(stored, 'signed_out'));
      } catch (error) {
        // The keystore is locked until the first unlock. A sign-in would overwrite its record.
        logError(error);
        replaceState({ status: 'unreadable' });
      }
    });
  }

  function startSession(signedInRecord: SignedInRecord): Promise<void> {
    return enqueueTransition(async () => {
      const nextRecord = {
        ...signedInRecord,
        pendingSignOuts: record?.pendingSignOuts ?? [],
      };
      await saveSessionRecord(services, nextRecord);
      if (nextRecord.enrollmentId !== record?.enrollmentId) {
        await clearEnrollmentData(services, storage);
      }
      await enterSignedInState(nextRecord);
    });
  }

  function updateLogin(changes: Partial<Login>): Promise<void> {
    const { signal } = connectionController;
    return enqueueTransition(async () => {
      if (signal.aborted || !record?.login) {
        return;
      }
      const nextRecord = { ...record, login: { ...record.login, ...changes } };
      await saveSessionRecord(services, nextRecord).catch(showError);
      record = nextRecord;
      if (changes.account) {
        const connection = getConnection(stateStore.getState());
        replaceState(buildSignedInState(nextRecord, connection));
      }
    });
  }

  function endSession(reason: SessionEndReason): Promise<void> {
    // Closed before the transition starts, so that no response is handled in between.
    closeConnection();
    return enqueueTransition(async () => {
      const nextRecord = buildSignedOutRecord(record, reason);
      await saveSignedOutRecord(services, nextRecord).catch(showError);
      onSessionEnded(reason);
      await enterSignedOutState(nextRecord, reason);
    });
  }

  function removePendingSignOut(signOut: PendingSignOut): Promise<void> {
    return enqueueTransition(async () => {
      if (record) {
        const pendingSignOuts = record.pendingSignOuts.filter(
          otherSignOut => otherSignOut !== signOut,
        );
        record = { ...record, pendingSignOuts };
        await saveSessionRecord(services, record).catch(showError);
      }
    });
  }

  return {
    ...stateStore,
    getRecord: () => record,
    restoreSession,
    startSession,
    updateLogin,
    endSession,
    removePendingSignOut,
    closeConnection,
  };
}
