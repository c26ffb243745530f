import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createStore, type ReadonlyStore } from '../utils/createStore';
import { getErrorMessage } from '../utils/getErrorMessage';

export const CHECKIN_INTERVAL_MS = 15 * 60_000;
const INITIAL_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

export interface SchedulerStatus {
  isSyncing: boolean;
  /** Set while a failed check-in is queued. */
  nextRetryAt: string | null;
  errorMessage: string | null;
}

const IDLE_STATUS: SchedulerStatus = {
  isSyncing: false,
  nextRetryAt: null,
  errorMessage: null,
};

interface SchedulerOptions {
  signal: AbortSignal;
  runSync(): Promise<void>;
  getServerTimeMs(): number;
  showError(error: unknown, onRetry: () => void): void;
}

export interface Scheduler {
  status: ReadonlyStore<SchedulerStatus>;
  /** Synchronizes now, on foreground, on reconnect and on the timer. */
  startSchedule(): Unsubscribe;
  /** Never rejects. Requests made during a run share one further run. */
  requestSync(): Promise<void>;
  /** Like `requestSync`, but a failure is shown even when it is not the first in a row. */
  requestManualSync(): Promise<void>;
}

function getRetryDelayMs(failureCount: number): number {
  return Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

export function createScheduler({
  signal,
  runSync,
  getServerTimeMs,
  showError,
}: SchedulerOptions): Scheduler {
  const status = createStore(IDLE_STATUS);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let currentRun: Promise<void> | null = null;
  let isRunRequested = false;
  let failureCount = 0;
  let hasShownFailure = false;

  function canRun(): boolean {
    return !signal.aborted && focusManager.isFocused();
  }

  function scheduleRun(delayMs: number): void {
    if (canRun()) {
      timer = setTimeout(requestSync, delayMs);
    }
  }

  function handleSuccess(): void {
    failureCount = 0;
    hasShownFailure = false;
    scheduleRun(CHECKIN_INTERVAL_MS);
    status.setState(IDLE_STATUS);
  }

  function handleFailure(error: unknown): void {
    failureCount += 1;
    const delayMs = getRetryDelayMs(failureCount);
    scheduleRun(delayMs);
    status.setState({
      isSyncing: false,
      nextRetryAt: new Date(getServerTimeMs() + delayMs).toISOString(),
      errorMessage: getErrorMessage(error),
    });
    // A request that spans a suspension or a reconnect fails, and the run queued by that event replaces it.
    const isFinalFailure = canRun() && !isRunRequested;
    if (isFinalFailure && onlineManager.isOnline() && !hasShownFailure) {
      hasShownFailure = true;
      showError(error, requestManualSync);
    }
  }

  async function runRequestedSyncs(): Promise<void> {
    do {
      isRunRequested = false;
      clearTimeout(timer);
      status.setState({ ...status.getState(), isSyncing: true });
      await runSync().then(handleSuccess, handleFailure);
    } while (isRunRequested && canRun());
    currentRun = null;
  }

  async function requestSync(): Promise<void> {
    if (canRun()) {
      isRunRequested = true;
      currentRun ??= runRequestedSyncs();
      await currentRun;
    }
  }

  function requestManualSync(): Promise<void> {
    hasShownFailure = false;
    return requestSync();
  }

  function startSchedule(): Unsubscribe {
    const unsubscribeFromFocus = focusManager.subscribe(isFocused =>
      isFocused ? requestSync() : clearTimeout(timer),
    );
    const unsubscribeFromNetwork = onlineManager.subscribe(
      isOnline => isOnline && requestSync(),
    );
    void requestSync();
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      clearTimeout(timer);
    };
  }

  return { status, startSchedule, requestSync, requestManualSync };
}
