import {
  commandStateSchema,
  type CommandState,
  type DeviceDetail,
} from '@tabard/contract';
import { useState } from 'react';
import { Chip } from '../../../../components/inputs/Chip';
import { ChipRow } from '../../../../components/inputs/ChipRow';
import type { Option } from '../../../../components/inputs/Option';
import { EmptyState } from '../../../../components/states/EmptyState';
import type { SegmentContent } from '../SegmentContent';
import { CommandEntry } from './CommandEntry';
import { COMMAND_STATE_BADGES } from './describeCommand';
import { useCommandList } from './useCommandList';

const STATE_OPTIONS: Option<CommandState | undefined>[] = [
  { value: undefined, label: 'All' },
  ...commandStateSchema.options.map(state => ({
    value: state,
    label: COMMAND_STATE_BADGES[state].label,
  })),
];

export function useCommandsSegment(
  device: DeviceDetail,
  isSelected: boolean,
): SegmentContent {
  const [state, setState] = useState<CommandState>();
  const list = useCommandList(device.id, state, isSelected);
  const emptyState = state ? (
    <EmptyState
      icon="funnel-outline"
      title={`No ${COMMAND_STATE_BADGES[state].label.toLowerCase()} commands`}
      description="Choose another state to see more."
      action={{ label: 'Show all', onPress: () => setState(undefined) }}
    />
  ) : (
    <EmptyState
      icon="paper-plane-outline"
      title="No commands yet"
      description="Messages and requests for this tablet appear here, with who sent them and what came of them."
    />
  );
  const header = (
    <ChipRow>
      {STATE_OPTIONS.map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={value === state}
          onPress={() => setState(value)}
        />
      ))}
    </ChipRow>
  );
  const items = list.items.map(command => ({
    key: `command-${command.id}`,
    timestamp: command.created_at,
    entry: (
      <CommandEntry
        command={command}
        isDeviceRetired={device.status === 'retired'}
      />
    ),
  }));
  return { header, timeline: { ...list, items }, emptyState };
}
