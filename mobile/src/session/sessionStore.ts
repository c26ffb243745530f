import type { QueryClient } from '@tanstack/react-query';
import { SESSION_QUERY_KEY } from '../queries/polling';
import type { Services } from '../services/Services';
import { createStorage } from '../storage/createStorage';
import { ENROLLMENT_KEYS } from '../storage/storageKeys';
import { createSerialQueue } from '../utils/createSerialQueue';
import { createStore, type ReadonlyStore } from '../utils/createStore';
import { logError } from '../utils/logError';
import { buildSignedInState, buildSignedOutState } from './buildSessionState';
import { clearLocalData } from './clearLocalData';
import { openConnection } from './openConnection';
import {
  buildSignedOutRecord,
  loadSessionRecord,
  saveSessionRecord,
  saveSignedOutRecord,
  type Login,
  type SessionRecord,
  type SignedInRecord,
} from './sessionRecord';
import {
  getConnection,
  type SessionEndReason,
  type SessionState,
} from './SessionState';

interface SessionStoreOptions {
  services: Services;
  queryClient: QueryClient;
  showError(error: unknown, onRetry?: () => void): void;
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
  /** Stops all work and leaves what is stored. */
  closeConnection(): void;
}

export function createSessionStore({
  services,
  queryClient,
  showError,
  onSessionEnded,
}: SessionStoreOptions): SessionStore {
  const { getState, setState, subscribe } = createStore<SessionState>({
    status: 'loading',
  });
  const storage = createStorage(services.keyValueStore, showError);
  const enqueueTransition = createSerialQueue();
  let record: SessionRecord | null = null;
  let connectionController = new AbortController();

  function closeConnection(): void {
    connectionController.abort();
  }

  async function enterSignedInState(nextRecord: SignedInRecord): Promise<void> {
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
      onForbidden: () =>
        void queryClient.invalidateQueries(
          { queryKey: SESSION_QUERY_KEY },
          { cancelRefetch: false },
        ),
    });
    setState(buildSignedInState(nextRecord, connection));
  }

  async function enterSignedOutState(
    nextRecord: SessionRecord | null,
    reason: SessionEndReason,
  ): Promise<void> {
    closeConnection();
    record = nextRecord;
    queryClient.clear();
    setState(buildSignedOutState(record, reason, services.buildConfig));
    await clearLocalData(services, storage, record);
  }

  function restoreSession(): Promise<void> {
    return enqueueTransition(async () => {
      try {
        const stored = await loadSessionRecord(services);
        await (stored?.login
          ? enterSignedInState({ ...stored, login: stored.login })
          : enterSignedOutState(stored, 'signed_out'));
      } catch (error) {
        // The keystore is locked until the first unlock. A sign-in would overwrite its record.
        logError(error);
        setState({ status: 'unreadable' });
      }
    });
  }

  function startSession(nextRecord: SignedInRecord): Promise<void> {
    return enqueueTransition(async () => {
      await saveSessionRecord(services, nextRecord);
      if (nextRecord.enrollmentId !== record?.enrollmentId) {
        await Promise.all(ENROLLMENT_KEYS.map(storage.deleteRecord)).catch(
          logError,
        );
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
        setState(buildSignedInState(nextRecord, getConnection(getState())));
      }
    });
  }

  function endSession(reason: SessionEndReason): Promise<void> {
    // Closed before the transition's turn, so that no response is handled in between.
    closeConnection();
    return enqueueTransition(async () => {
      const nextRecord = buildSignedOutRecord(record, reason);
      await saveSignedOutRecord(services, nextRecord).catch(showError);
      onSessionEnded(reason);
      await enterSignedOutState(nextRecord, reason);
    });
  }

  return {
    getState,
    subscribe,
    getRecord: () => record,
    restoreSession,
    startSession,
    updateLogin,
    endSession,
    closeConnection,
  };
}
