import { replaceEqualDeep } from '@tanstack/react-query';
import { hasErrorCode } from '../api/ApiError';
import { getAccount } from '../api/auth';
import { createAnonymousClient } from '../api/client';
import type { SignedInState } from './SessionState';
import type { SessionStore } from './sessionStore';

async function refreshAccount(
  store: SessionStore,
  session: SignedInState,
): Promise<void> {
  const account = await getAccount(session.connection.api);
  if (!session.isEnrolled && account.role !== 'admin') {
    await store.endSession('demoted');
  } else if (replaceEqualDeep(session.account, account) !== session.account) {
    await store.updateLogin({ account });
  }
}

/** The server answers a refused token with 401 while its enrollment is open, and with 410 afterwards. */
async function detectRetirement(
  store: SessionStore,
  timeoutMs: number,
): Promise<void> {
  const record = store.getRecord();
  if (!record?.refusedAccessToken) {
    return;
  }
  const { serverUrl, refusedAccessToken } = record;
  const client = createAnonymousClient({ serverUrl, timeoutMs });
  client.defaults.headers.common.Authorization = `Bearer ${refusedAccessToken}`;
  const isRetired = await getAccount(client).then(
    () => false,
    error => hasErrorCode(error, 'enrollment_closed'),
  );
  if (isRetired && store.getRecord() === record) {
    await store.endSession('enrollment_closed');
  }
}

export async function refreshSession(
  store: SessionStore,
  timeoutMs: number,
): Promise<void> {
  const session = store.getState();
  if (session.status === 'signed_in') {
    await refreshAccount(store, session);
  } else if (session.status === 'sign_in_required') {
    await detectRetirement(store, timeoutMs);
  } else if (session.status === 'unreadable') {
    await store.restoreSession();
  }
}
