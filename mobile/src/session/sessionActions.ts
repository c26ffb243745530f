import { hasErrorCode } from '../api/ApiError';
import type { Services } from '../services/Services';
import { logError } from '../utils/logError';
import { authenticateMember, type SignInRequest } from './authenticateMember';
import { createEnrollmentActions, type EnrollmentActions } from './enrollment';
import { refreshSession } from './refreshSession';
import type { SessionStore } from './sessionStore';

/** A rejection with `fieldErrors.code` means that the user must enter another enrollment code. */
export interface SessionActions extends EnrollmentActions {
  /** Call it at launch. It also shows a notification prompt that termination prevented. */
  restoreSession(): Promise<void>;
  signIn(request: SignInRequest): Promise<void>;
  /** Works offline: `refreshSession` tells the server. Never rejects. */
  signOut(): Promise<void>;
  /** Like `signOut`, and deletes the enrollment and the outbox from this tablet. The server keeps the device. */
  resetApp(): Promise<void>;
  /**
   * Sends pending sign-outs, then detects a change of name or role, a retirement while
   * signed out, or a keystore that became readable.
   */
  refreshSession(): Promise<void>;
}

export function createSessionActions(
  store: SessionStore,
  services: Services,
): SessionActions {
  const enrollmentActions = createEnrollmentActions(store, services);

  async function restoreSession(): Promise<void> {
    await store.restoreSession();
    enrollmentActions.showDueNotificationPrompt().catch(logError);
  }

  async function signIn(request: SignInRequest): Promise<void> {
    const initialState = store.getState();
    // The user can leave Sign-in while its request is pending, and then reset or sign in as someone else.
    const isCancelled = (): boolean => store.getState() !== initialState;
    try {
      await store.startSession(
        await authenticateMember(
          request,
          store.getRecord(),
          services,
          isCancelled,
        ),
      );
    } catch (error) {
      if (hasErrorCode(error, 'enrollment_closed')) {
        return store.endSession('enrollment_closed');
      }
      throw error;
    }
    if (store.getState().status === 'signed_in') {
      services.notifier.requestPermission().catch(logError);
    }
  }

  return {
    ...enrollmentActions,
    restoreSession,
    signIn,
    signOut: () => store.endSession('signed_out'),
    resetApp: () => store.endSession('reset'),
    refreshSession: () =>
      refreshSession(store, services.buildConfig.requestTimeoutMs),
  };
}
