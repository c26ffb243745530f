import type { Command, CommandState } from '@tabard/contract';
import { listDeviceCommands } from '../../../../api/commands';
import { useApi } from '../../../../context/SessionContext';
import { queryKeys } from '../../../../queries/queryKeys';
import { usePagedList, type PagedList } from '../../../../queries/usePagedList';
import { useLiveInterval } from '../useLiveInterval';

export function useCommandList(
  deviceId: string,
  state: CommandState | undefined,
): PagedList<Command> {
  const api = useApi();
  return usePagedList(
    queryKeys.commandList(deviceId, state),
    cursor => listDeviceCommands(api, deviceId, { state, cursor }),
    useLiveInterval(),
  );
}
