import type { ActionItem, DeviceView } from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { hasErrorCode } from '../api/ApiError';
import { useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { useAgentActions } from '../hooks/agentHooks';
import { useIsOnline } from '../hooks/useIsOnline';
import type { CredentialRequest } from './androidNetworks';
import {
  installItem,
  type InstallContext,
  type InstallResult,
} from './installItem';

type Attempt = Pick<
  InstallContext,
  'credentials' | 'isHandOffDeferred' | 'signal'
>;

export interface Installation {
  isPending: boolean;
  /** Of the last attempt, as is `error`. */
  result: InstallResult | undefined;
  error: Error | null;
  /** It outlasts a cancelled or failed attempt, so that the form keeps its input. */
  credentialRequest: CredentialRequest | null;
  /** Resolves to null when the download fails. */
  startAttempt(options?: Partial<Attempt>): Promise<InstallResult | null>;
}

/** An item that awaits confirmation was handed off before, possibly before a restart. */
export function needsDownload({ state }: ActionItem): boolean {
  return state !== 'awaiting_confirmation' && state !== 'installed';
}

/** Starts installing `item` on mount, if it needs a download and the tablet is online. */
export function useInstallation(
  item: ActionItem,
  view: DeviceView,
): Installation {
  const api = useApi();
  const services = useServices();
  const { showToast } = useToast();
  const { checkIn, setActionState } = useAgentActions();
  const isOnline = useIsOnline();
  const isInstalled = item.state === 'installed';
  const controllerRef = useRef(new AbortController());
  const [credentialRequest, setCredentialRequest] =
    useState<CredentialRequest | null>(null);

  async function runAttempt(attempt: Attempt): Promise<InstallResult> {
    const context = { api, services, setActionState, policies: view.policies };
    const result = await installItem({ ...context, ...attempt }, item);
    if (result === 'needs_login' || result === 'needs_certificate_password') {
      setCredentialRequest(result);
    } else if (result === 'installed' || result === 'unconfirmed') {
      setCredentialRequest(null);
    }
    if (result === 'installed' && isInstalled) {
      showToast({ message: 'Installed again', tone: 'success' });
    }
    return result;
  }

  const mutation = useMutation({
    // A download outlives its screen, so attempts that write the same file run in turn.
    scope: { id: item.payload.file_name },
    mutationFn: runAttempt,
    onError(error) {
      // The item was cancelled after the last check-in.
      if (hasErrorCode(error, 'not_found')) {
        void checkIn();
      }
    },
  });

  function startAttempt(
    options?: Partial<Attempt>,
  ): Promise<InstallResult | null> {
    // Attempts share a signal until it aborts, because it also deletes an earlier attempt's file.
    if (controllerRef.current.signal.aborted) {
      controllerRef.current = new AbortController();
    }
    const { signal } = controllerRef.current;
    return mutation
      .mutateAsync({
        credentials: null,
        isHandOffDeferred: false,
        signal,
        ...options,
      })
      .catch(() => null);
  }

  const startFirstAttempt = useEffectEvent(() => {
    if (isOnline && needsDownload(item)) {
      // The browser covers the steps, so the user reads them before an iPad's first hand-off.
      const isHandOffDeferred =
        item.payload.platform === 'ios' &&
        view.action_items.every(needsDownload);
      void startAttempt({ isHandOffDeferred });
    }
  });

  useEffect(() => {
    startFirstAttempt();
    return () => controllerRef.current.abort();
  }, []);

  useEffect(() => {
    if (isInstalled) {
      controllerRef.current.abort();
    }
  }, [isInstalled]);

  const { isPending, data: result, error } = mutation;
  return { isPending, result, error, credentialRequest, startAttempt };
}
