import type { Command, CommandState, CommandType } from '@tabard/contract';
import type { StatusBadgeProps } from '../../../../components/status/StatusBadge';
import { formatEntryTime } from '../../../../components/timeline/formatTimelineTime';
import type { EntrySummary } from '../../../../components/timeline/TimelineEntry';
import { formatCode } from '../../../../utils/formatCode';

const COMMAND_SUMMARIES: Record<CommandType, EntrySummary> = {
  inventory: { icon: 'hardware-chip-outline', title: 'Inventory request' },
  checkin: { icon: 'sync-outline', title: 'Check-in request' },
  retire: { icon: 'archive-outline', title: 'Retirement' },
  message: { icon: 'mail-outline', title: 'Message' },
};

const COMMAND_STATE_BADGES: Record<CommandState, StatusBadgeProps> = {
  queued: { label: 'Queued', tone: 'neutral' },
  delivered: { label: 'Delivered', tone: 'info', icon: 'arrow-down-circle' },
  done: { label: 'Done', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle' },
};

/** A newer server can send a `type` that this app does not know. */
export function describeCommandType(type: CommandType): EntrySummary {
  return (
    COMMAND_SUMMARIES[type] ?? {
      icon: 'paper-plane-outline',
      title: formatCode(type),
    }
  );
}

export function getCommandStateBadge(state: CommandState): StatusBadgeProps {
  return (
    COMMAND_STATE_BADGES[state] ?? { label: formatCode(state), tone: 'neutral' }
  );
}

interface CommandStep {
  label: string;
  /** The time of the step, or why it has none. */
  text: string;
  isReached: boolean;
}

export function listCommandSteps(command: Command): CommandStep[] {
  const placeholder = command.done_at === null ? 'Not yet' : 'Never';
  return [
    { label: 'Created', timestamp: command.created_at },
    { label: 'Delivered', timestamp: command.delivered_at },
    {
      label: command.state === 'cancelled' ? 'Cancelled' : 'Finished',
      timestamp: command.done_at,
    },
  ].map(({ label, timestamp }) => ({
    label,
    text:
      timestamp === null
        ? placeholder
        : formatEntryTime(timestamp, command.created_at),
    isReached: timestamp !== null,
  }));
}

/** Null when the command is not done, or when its state or its list of changes says it all. */
export function describeResult({
  state,
  type,
  result,
}: Command): string | null {
  if (state !== 'done') {
    return null;
  }
  switch (type) {
    case 'inventory':
      return result?.changes?.length
        ? null
        : 'Inventory received. Nothing changed.';
    case 'checkin':
      return 'The tablet checked in.';
    case 'retire':
      return result?.is_forced
        ? 'Retired without waiting for the tablet.'
        : 'The tablet was told to sign out and clear Tabard.';
    default:
      return null;
  }
}
