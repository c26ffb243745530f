import { commandStateSchema, type CommandState } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Chip } from '../../../../components/inputs/Chip';
import { ChipRow } from '../../../../components/inputs/ChipRow';
import type { Option } from '../../../../components/inputs/Option';
import { EmptyState } from '../../../../components/states/EmptyState';
import { getCommandStateBadge } from './describeCommand';

const STATE_OPTIONS: Option<CommandState | undefined>[] = [
  { value: undefined, label: 'All' },
  ...commandStateSchema.options.map(state => ({
    value: state,
    label: getCommandStateBadge(state).label,
  })),
];

interface CommandFilterProps {
  /** Undefined matches every state. */
  state: CommandState | undefined;
  onChange: (state: CommandState | undefined) => void;
}

export function CommandFilter({
  state,
  onChange,
}: CommandFilterProps): ReactNode {
  return (
    <ChipRow>
      {STATE_OPTIONS.map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={value === state}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}

export function EmptyCommandList({
  state,
  onChange,
}: CommandFilterProps): ReactNode {
  return state ? (
    <EmptyState
      icon="funnel-outline"
      title={`No ${getCommandStateBadge(state).label.toLowerCase()} commands`}
      description="Choose another state to see more."
      action={{ label: 'Show all', onPress: () => onChange(undefined) }}
    />
  ) : (
    <EmptyState
      icon="paper-plane-outline"
      title="No commands yet"
      description="Messages and requests for this tablet appear here, with who sent them and what came of them."
    />
  );
}
