import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { Unsubscribe } from '../services/Unsubscribe';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { ReadonlyStore } from '../utils/ReadonlyStore';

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
  const status = createStore(() => IDLE_STATUS);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let currentRun: Promise<void> | null = null;
  let isScheduleActive = false;
  let isRunRequested = false;
  let failureCount = 0;
  let hasShownFailure = false;

  function canRun(): boolean {
    return !signal.aborted && focusManager.isFocused();
  }

  function scheduleRun(delayMs: number): void {
    if (isScheduleActive && canRun()) {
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
      status.setState({ isSyncing: true });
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
    isScheduleActive = true;
    void requestSync();
    return () => {
      isScheduleActive = false;
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      clearTimeout(timer);
    };
  }

  return { status, startSchedule, requestSync, requestManualSync };
}
