import { ApiError, hasErrorCode } from '../api/ApiError';
import type { Services } from '../services/Services';
import { logError } from '../utils/logError';
import { authenticateMember, type SignInRequest } from './authenticateMember';
import { completeEnrollment, prepareEnrollment } from './enrollment';
import { refreshSession } from './refreshSession';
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
  /** Deletes the enrollment and the outbox from this tablet without contacting the server. Never rejects. */
  resetApp(): Promise<void>;
  /** Detects a change of name or role, a retirement while signed out, or a keystore that became readable. */
  refreshSession(): Promise<void>;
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
    const record = store.getRecord();
    try {
      const nextRecord = await authenticateMember(
        request,
        record,
        requestTimeoutMs,
      );
      // The user can leave Sign-in while its request is pending, and then reset or sign in as someone else.
      if (store.getRecord() !== record) {
        revokeTokens(
          request.serverUrl,
          nextRecord.login.tokens,
          requestTimeoutMs,
        );
        throw new ApiError('cancelled', 'The sign-in was cancelled.');
      }
      await store.startSession(nextRecord);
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
    const { agent } = getConnection(store.getState());
    if (isLocationEnabled) {
      await agent?.actions.requestLocationPermission();
    }
    await notifier.requestPermission();
    // The first check-in ran before the permission was granted, so it scheduled no reminder.
    await agent?.actions.checkIn();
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

  return {
    signIn,
    startEnrollment,
    acceptConsent,
    signOut,
    resetApp: () => store.endSession('reset'),
    refreshSession: () => refreshSession(store, requestTimeoutMs),
  };
}
