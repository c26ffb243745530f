import type {
  Command,
  CommandCreation,
  CommandState,
  DeviceTarget,
  NewCommand,
  RetirementPreview,
} from '@tabard/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  cancelCommand,
  createCommands,
  listDeviceCommands,
  previewRetirement,
  resendCommand,
} from '../api/commands';
import { useApi } from '../context/SessionContext';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export function useCommandList(
  deviceId: string,
  state: CommandState | undefined,
  isEnabled = true,
): PagedList<Command> {
  const api = useApi();
  return usePagedList(
    ['commandList', deviceId, state],
    cursor => listDeviceCommands(api, deviceId, { state, cursor }),
    { isEnabled },
  );
}

/** Loaded once for each dialog. */
export function useRetirementPreview(
  target: DeviceTarget,
): UseQueryResult<RetirementPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ['retirementPreview', target],
    queryFn: () => previewRetirement(api, target),
    // A cached preview could omit a device or a credential from an irreversible decision.
    gcTime: 0,
    // After a retirement whose response was lost, a refetch would describe no device.
    staleTime: 'static',
  });
}

export function useCreateCommands(): Write<NewCommand, CommandCreation> {
  return useWrite((api, command, request_id) =>
    createCommands(api, { ...command, request_id }),
  );
}

export function useCancelCommand(): Write<string, Command> {
  return useWrite(cancelCommand);
}

export function useResendCommand(): Write<string, Command> {
  return useWrite(resendCommand);
}
