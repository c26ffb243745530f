import type { ActionItem } from '@tabard/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { hasErrorCode } from '../api/ApiError';
import { useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import { useAgentActions } from '../hooks/agentHooks';
import { useIsOnline } from '../hooks/useIsOnline';
import { installItem, type InstallResult } from './installItem';
import type { VpnLogin } from './vpnLogin';

export type Installation = UseMutationResult<
  InstallResult,
  Error,
  VpnLogin | null
>;

/** An item that awaits confirmation was handed off before, possibly before a restart. */
export function needsDownload({ state }: ActionItem): boolean {
  return state !== 'awaiting_confirmation' && state !== 'installed';
}

/** Starts installing `item` on mount, if it needs a download and the tablet is online. */
export function useInstallation(item: ActionItem): Installation {
  const api = useApi();
  const { fileDownloader, payloadInstaller } = useServices();
  const { checkIn, setActionState } = useAgentActions();
  const isOnline = useIsOnline();
  const isInstalled = item.state === 'installed';
  const controllerRef = useRef(new AbortController());

  const installation = useMutation({
    // A download outlives its screen, so attempts that write the same file run in turn.
    scope: { id: item.payload.file_name },
    mutationFn: (vpnLogin: VpnLogin | null) =>
      installItem(
        {
          api,
          fileDownloader,
          payloadInstaller,
          setActionState,
          vpnLogin,
          signal: controllerRef.current.signal,
        },
        item,
      ),
    onError(error) {
      // The item was cancelled after the last check-in.
      if (hasErrorCode(error, 'not_found')) {
        void checkIn();
      }
    },
  });

  const startInstallation = useEffectEvent(() => {
    if (isOnline && needsDownload(item)) {
      installation.mutate(null);
    }
  });

  // Aborts on confirmation and on unmount. A confirmed passcode item can still fail, and needs a new signal.
  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    return () => controller.abort();
  }, [isInstalled]);

  useEffect(() => startInstallation(), []);

  return installation;
}
