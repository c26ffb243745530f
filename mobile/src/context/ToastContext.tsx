import {
  createContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import type { Unsubscribe } from '../services/Unsubscribe';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 4000;
const ERROR_TOAST_DURATION_MS = 8000;

export interface Toast {
  message: string;
  tone: 'success' | 'error' | 'info';
  onRetry?: () => void;
  /** The form or control whose request failed. Its toast has no timeout. */
  ownerId?: string;
}

interface ToastActions {
  showToast(toast: Toast): void;
  dismissToast(): void;
  dismissOwnedToast(ownerId: string): void;
  registerHost(hostId: string): Unsubscribe;
}

interface ToastState {
  toast: Toast | null;
  hostIds: string[];
}

const ToastActionsContext = createContext<ToastActions | null>(null);
const ToastStateContext = createContext<ToastState | null>(null);

/** The newer toast, except that a failed refetch must not replace the Retry of a failed write. */
function chooseToast(currentToast: Toast | null, nextToast: Toast): Toast {
  const isRefetchError =
    nextToast.onRetry !== undefined && nextToast.ownerId === undefined;
  return currentToast?.ownerId !== undefined && isRefetchError
    ? currentToast
    : nextToast;
}

/** Holds the current toast. `ToastHost` draws it. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  useEffect(() => {
    if (toast === null || toast.ownerId !== undefined) {
      return;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.tone === 'error' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: nextToast =>
        setToast(currentToast => chooseToast(currentToast, nextToast)),
      dismissToast: () => setToast(null),
      dismissOwnedToast: ownerId =>
        setToast(currentToast =>
          currentToast?.ownerId === ownerId ? null : currentToast,
        ),
      registerHost: hostId => {
        setHostIds(ids => [...ids, hostId]);
        return () => setHostIds(ids => ids.filter(id => id !== hostId));
      },
    }),
    [],
  );
  const state = useMemo(() => ({ toast, hostIds }), [toast, hostIds]);

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastActionsContext, 'ToastProvider');
}

/** Returns the toast only to the host that mounted last: a native modal covers every earlier one. */
export function useHostedToast(): Toast | null {
  const hostId = useId();
  const { registerHost } = useToast();
  const { toast, hostIds } = useRequiredContext(
    ToastStateContext,
    'ToastProvider',
  );
  useEffect(() => registerHost(hostId), [hostId, registerHost]);
  return hostIds[hostIds.length - 1] === hostId ? toast : null;
}
