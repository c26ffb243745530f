import type {
  Command,
  CommandState,
  ComplianceHistoryEntry,
  DeviceEvent,
} from '@tabard/contract';
import { useCommandList } from '../../../queries/commands';
import {
  useComplianceHistory,
  useDeviceEventList,
} from '../../../queries/deviceHistory';
import type { PagedList } from '../../../queries/usePagedList';
import type { HistoryKind } from './history/HistoryFilter';

export type TimelineSource = 'commands' | HistoryKind;

export type TimelineItem = { timestamp: string } & (
  | { source: 'commands'; record: Command }
  | { source: 'changes'; record: DeviceEvent }
  | { source: 'compliance'; record: ComplianceHistoryEntry }
);

/** Loads only the list that `source` names. */
export function useTimeline(
  deviceId: string,
  source: TimelineSource | undefined,
  commandState: CommandState | undefined,
): PagedList<TimelineItem> | undefined {
  const commands = useCommandList(
    deviceId,
    commandState,
    source === 'commands',
  );
  const events = useDeviceEventList(deviceId, source === 'changes');
  const reasons = useComplianceHistory(deviceId, source === 'compliance');
  switch (source) {
    case 'commands':
      return {
        ...commands,
        items: commands.items.map(record => ({
          source,
          record,
          timestamp: record.created_at,
        })),
      };
    case 'changes':
      return {
        ...events,
        items: events.items.map(record => ({
          source,
          record,
          timestamp: record.created_at,
        })),
      };
    case 'compliance':
      return {
        ...reasons,
        items: reasons.items.map(record => ({
          source,
          record,
          timestamp: record.started_at,
        })),
      };
    case undefined:
      return undefined;
  }
}
