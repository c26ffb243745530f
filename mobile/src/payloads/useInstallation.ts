import type { ActionItem } from '@tabard/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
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
  const { setActionState } = useAgentActions();
  const isOnline = useIsOnline();
  const isInstalled = item.state === 'installed';
  const controllerRef = useRef(new AbortController());

  const installation = useMutation({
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
  });

  const startInstallation = useEffectEvent(() => {
    if (isOnline && needsDownload(item)) {
      installation.mutate(null);
    }
  });

  // A passcode item can fail after it was confirmed, and then needs a new signal.
  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    return () => controller.abort();
  }, [isInstalled]);

  useEffect(() => startInstallation(), []);

  return installation;
}
