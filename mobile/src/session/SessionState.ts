import type { Account } from '@tabard/contract';
import type { ApiClient } from '../api/client';
import type { NotifyAlerts } from '../notifications/alertNotifier';
import type { BuildConfig } from '../services/Services';
import type { Agent } from '../sync/agent';
import type {
  SessionEndReason,
  SessionRecord,
  SignedInRecord,
} from './sessionRecord';

/** The objects whose lifetime is one sign-in. */
export interface Connection {
  api: ApiClient;
  /** Null until the tablet is enrolled. */
  agent: Agent | null;
  notifyAlerts: NotifyAlerts;
}

interface AuthenticatedState {
  serverUrl: string;
  account: Account;
  connection: Connection;
}

export interface SignedInState extends AuthenticatedState {
  status: 'signed_in';
  isEnrolled: boolean;
  isAdmin: boolean;
}

interface ConsentState extends AuthenticatedState {
  status: 'awaiting_consent';
  isLocationEnabled: boolean;
  /** The member can use the console without enrolling. */
  hasConsoleAccess: boolean;
}

interface SignInRequiredState {
  status: 'sign_in_required';
  serverUrl: string;
  isEnrolled: boolean;
  /** Set when the session ended at Consent. */
  enrollmentCode?: string;
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'signed_out'; serverUrl: string | null }
  | SignInRequiredState
  | ConsentState
  | SignedInState;

export function getConnection(state: SessionState): Connection {
  if (!('connection' in state)) {
    throw new Error(`A session with status ${state.status} has no connection`);
  }
  return state.connection;
}

export function buildSignedInState(
  { serverUrl, enrollmentId, login }: SignedInRecord,
  connection: Connection,
): SessionState {
  const { account, pendingEnrollment } = login;
  const authenticatedState = { serverUrl, account, connection };
  const isEnrolled = enrollmentId !== null;
  const isAdmin = account.role === 'admin';
  return pendingEnrollment
    ? {
        ...authenticatedState,
        status: 'awaiting_consent',
        isLocationEnabled: pendingEnrollment.isLocationEnabled,
        hasConsoleAccess: isAdmin && !isEnrolled,
      }
    : { ...authenticatedState, status: 'signed_in', isEnrolled, isAdmin };
}

export function buildSignedOutState(
  record: SessionRecord | null,
  reason: SessionEndReason,
  { defaultServerUrl }: BuildConfig,
): SessionState {
  if (record === null || record.isCleared) {
    return { status: 'signed_out', serverUrl: defaultServerUrl };
  }
  const { serverUrl, enrollmentCode } = record;
  const isEnrolled = record.enrollmentId !== null;
  return isEnrolled || enrollmentCode || reason === 'unauthorized'
    ? { status: 'sign_in_required', serverUrl, isEnrolled, enrollmentCode }
    : { status: 'signed_out', serverUrl };
}
