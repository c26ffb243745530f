import { createApiClient, type SessionTokens } from '../api/client';
import { loadAlertNotifier } from '../notifications/alertNotifier';
import type { Services } from '../services/Services';
import type { AppStorage } from '../storage/createStorage';
import { loadAgent } from '../sync/agent';
import { logError } from '../utils/logError';
import type { SessionEndReason, SignedInRecord } from './sessionRecord';
import type { Connection } from './SessionState';

interface ConnectionOptions {
  services: Services;
  storage: AppStorage;
  /** Aborting it closes the connection. */
  signal: AbortSignal;
  showError(error: unknown, onRetry?: () => void): void;
  onTokensRefreshed(tokens: SessionTokens): void;
  onForbidden(): void;
  endSession(reason: SessionEndReason): Promise<void>;
}

export async function openConnection(
  { serverUrl, enrollmentId, login }: SignedInRecord,
  {
    services,
    storage,
    signal,
    showError,
    onTokensRefreshed,
    onForbidden,
    endSession,
  }: ConnectionOptions,
): Promise<Connection> {
  // Termination during an install can leave a payload file, which holds secrets.
  await services.fileDownloader.deleteAllFiles().catch(logError);
  const api = createApiClient({
    serverUrl,
    timeoutMs: services.buildConfig.requestTimeoutMs,
    tokens: login.tokens,
    signal,
    onTokensRefreshed,
    onError({ code }) {
      if (signal.aborted) {
        return;
      }
      if (code === 'unauthorized' || code === 'enrollment_closed') {
        void endSession(code);
      } else if (code === 'forbidden') {
        onForbidden();
      }
    },
  });
  // While consent is pending, `enrollmentId` can still be the previous member's.
  const agent =
    enrollmentId !== null && login.pendingEnrollment === null
      ? await loadAgent(storage.openScope(enrollmentId, signal), {
          api,
          services,
          signal,
          showError,
          onRetired: () => endSession('enrollment_closed'),
        })
      : null;
  const notifyAlerts = await loadAlertNotifier({
    notifier: services.notifier,
    storage: storage.openScope(login.account.user_id, signal),
    signal,
  });
  return { api, agent, notifyAlerts };
}
