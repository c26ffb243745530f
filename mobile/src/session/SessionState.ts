import type { Account } from '@tabard/contract';
import type { ApiClient } from '../api/client';
import type { NotifyAlerts } from '../notifications/alertNotifier';
import type { Agent } from '../sync/agent';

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
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'signed_out'; serverUrl: string | null }
  | { status: 'sign_in_required'; serverUrl: string; isEnrolled: boolean }
  | ConsentState
  | SignedInState;

export function getConnection(state: SessionState): Connection {
  if (!('connection' in state)) {
    throw new Error(`A session with status ${state.status} has no connection`);
  }
  return state.connection;
}

/** `enrollment_closed` and `reset` clear everything. The others keep the server address, enrollment and outbox. */
export type SessionEndReason =
  'signed_out' | 'unauthorized' | 'demoted' | 'enrollment_closed' | 'reset';
