import { replaceEqualDeep } from '@tanstack/react-query';
import { hasErrorCode, isSessionError } from '../api/ApiError';
import { getAccount, logOut } from '../api/auth';
import { createAnonymousClient, createApiClient } from '../api/client';
import { assertEnrollmentOpen } from '../api/enrollment';
import type { SignedInState } from './SessionState';
import type { SessionStore } from './sessionStore';

/** A sign-out stays pending until its server revokes the tokens or refuses them as already invalid. */
async function sendPendingSignOuts(
  store: SessionStore,
  timeoutMs: number,
): Promise<void> {
  for (const signOut of store.getRecord()?.pendingSignOuts ?? []) {
    const api = createApiClient({ ...signOut, timeoutMs });
    const isRevoked = await logOut(api).then(() => true, isSessionError);
    if (isRevoked) {
      await store.removePendingSignOut(signOut);
    }
  }
}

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

async function detectRetirement(
  store: SessionStore,
  timeoutMs: number,
): Promise<void> {
  const record = store.getRecord();
  if (!record?.enrollmentId) {
    return;
  }
  const { serverUrl, enrollmentId } = record;
  const client = createAnonymousClient({ serverUrl, timeoutMs });
  try {
    await assertEnrollmentOpen(client, enrollmentId);
  } catch (error) {
    if (!hasErrorCode(error, 'enrollment_closed')) {
      throw error;
    }
    // A hand-over that finished meanwhile also closes `enrollmentId`, and must keep its new session.
    if (store.getRecord() === record) {
      await store.endSession('enrollment_closed');
    }
  }
}

export async function refreshSession(
  store: SessionStore,
  timeoutMs: number,
): Promise<void> {
  await sendPendingSignOuts(store, timeoutMs);
  const session = store.getState();
  if (session.status === 'signed_in') {
    await refreshAccount(store, session);
  } else if (session.status === 'sign_in_required') {
    await detectRetirement(store, timeoutMs);
  } else if (session.status === 'unreadable') {
    await store.restoreSession();
  }
}
