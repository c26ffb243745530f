import type { Command, CommandState } from '@tabard/contract';
import { listDeviceCommands } from '../../../../api/commands';
import { useApi } from '../../../../context/SessionContext';
import { queryKeys } from '../../../../queries/queryKeys';
import { useLiveInterval } from '../../../../queries/useLiveInterval';
import { usePagedList, type PagedList } from '../../../../queries/usePagedList';

export function useCommandList(
  deviceId: string,
  state: CommandState | undefined,
  isEnabled = true,
): PagedList<Command> {
  const api = useApi();
  return usePagedList(
    queryKeys.commandList(deviceId, state),
    cursor => listDeviceCommands(api, deviceId, { state, cursor }),
    { isEnabled, refetchInterval: useLiveInterval() },
  );
}
