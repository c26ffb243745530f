import { createContext } from 'react';
import type { ApiClient } from '../api/client';
import type { SessionActions } from '../session/sessionActions';
import {
  getConnection,
  type SessionState,
  type SignedInState,
} from '../session/SessionState';
import type { Agent } from '../sync/agent';
import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<SessionState | null>(null);
export const SessionActionsContext = createContext<SessionActions | null>(null);

export function useSession(): SessionState {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useSessionActions(): SessionActions {
  return useRequiredContext(SessionActionsContext, 'SessionProvider');
}

export function useSignedInSession(): SignedInState {
  const session = useSession();
  if (session.status !== 'signed_in') {
    throw new Error(`Expected session status signed_in, got ${session.status}`);
  }
  return session;
}

export function useApi(): ApiClient {
  return getConnection(useSession()).api;
}

/** Null unless an enrolled member is signed in. */
export function useOptionalAgent(): Agent | null {
  const session = useSession();
  return session.status === 'signed_in' ? session.connection.agent : null;
}
