import type { Account } from '@tabard/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { hasErrorCode } from '../api/ApiError';
import { getAccount } from '../api/auth';
import type { Services } from '../services/Services';
import { logError } from '../utils/logError';
import { authenticateMember, type SignInRequest } from './authenticateMember';
import { completeEnrollment, prepareEnrollment } from './enrollment';
import { revokeTokens } from './revokeTokens';
import type { SignedInRecord } from './sessionRecord';
import { getConnection } from './SessionState';
import type { SessionStore } from './sessionStore';

/** A rejection with `fieldErrors.code` means that the user must enter another enrollment code. */
export interface SessionActions {
  signIn(request: SignInRequest): Promise<void>;
  /** Leads a member who is already signed in to Consent. */
  startEnrollment(code: string): Promise<void>;
  acceptConsent(): Promise<void>;
  /** Also declines consent. Never rejects. */
  signOut(): Promise<void>;
  refreshAccount(): Promise<Account>;
}

export function createSessionActions(
  store: SessionStore,
  { buildConfig, inventoryCollector, notifier }: Services,
): SessionActions {
  const { requestTimeoutMs } = buildConfig;

  function getSignedInRecord(): SignedInRecord {
    const record = store.getRecord();
    if (!record?.login) {
      throw new Error('The session record has no login');
    }
    return { ...record, login: record.login };
  }

  async function signIn(request: SignInRequest): Promise<void> {
    try {
      await store.startSession(
        await authenticateMember(request, store.getRecord(), requestTimeoutMs),
      );
    } catch (error) {
      if (hasErrorCode(error, 'enrollment_closed')) {
        return store.endSession('enrollment_closed');
      }
      throw error;
    }
    if (store.getState().status === 'signed_in') {
      notifier.requestPermission().catch(logError);
    }
  }

  async function startEnrollment(code: string): Promise<void> {
    const { api } = getConnection(store.getState());
    const pendingEnrollment = await prepareEnrollment(api, code);
    const record = getSignedInRecord();
    await store.startSession({
      ...record,
      login: { ...record.login, pendingEnrollment },
    });
  }

  /** One after the other, because Android shows only one permission prompt at a time. */
  async function requestPermissions(isLocationEnabled: boolean): Promise<void> {
    if (isLocationEnabled) {
      const { agent } = getConnection(store.getState());
      await agent?.actions.requestLocationPermission();
    }
    await notifier.requestPermission();
  }

  async function acceptConsent(): Promise<void> {
    const { pendingEnrollment } = getSignedInRecord().login;
    if (pendingEnrollment === null) {
      return;
    }
    const { api } = getConnection(store.getState());
    const enrollmentId = await completeEnrollment(
      api,
      inventoryCollector,
      pendingEnrollment,
    );
    const { serverUrl, login } = getSignedInRecord();
    await store.startSession({
      serverUrl,
      enrollmentId,
      login: { ...login, pendingEnrollment: null },
    });
    requestPermissions(pendingEnrollment.isLocationEnabled).catch(logError);
  }

  async function signOut(): Promise<void> {
    const record = store.getRecord();
    await store.endSession('signed_out');
    if (record?.login) {
      revokeTokens(record.serverUrl, record.login.tokens, requestTimeoutMs);
    }
  }

  async function refreshAccount(): Promise<Account> {
    const account = await getAccount(getConnection(store.getState()).api);
    const { enrollmentId, login } = getSignedInRecord();
    if (enrollmentId === null && account.role !== 'admin') {
      await store.endSession('demoted');
    } else if (replaceEqualDeep(login.account, account) !== login.account) {
      await store.updateLogin({ account });
    }
    return account;
  }

  return { signIn, startEnrollment, acceptConsent, signOut, refreshAccount };
}
