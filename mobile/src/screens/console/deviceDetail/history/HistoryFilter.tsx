import type { ReactNode } from 'react';
import { ChoiceChips } from '../../../../components/inputs/ChoiceChips';
import type { Option } from '../../../../components/inputs/Option';
import { EmptyState } from '../../../../components/states/EmptyState';

export type HistoryKind = 'changes' | 'compliance';

const KIND_OPTIONS: Option<HistoryKind>[] = [
  { value: 'changes', label: 'Changes' },
  { value: 'compliance', label: 'Compliance' },
];

interface HistoryFilterProps {
  kind: HistoryKind;
  onChange: (kind: HistoryKind) => void;
}

export function HistoryFilter({
  kind,
  onChange,
}: HistoryFilterProps): ReactNode {
  return (
    <ChoiceChips
      label="History of"
      options={KIND_OPTIONS}
      value={kind}
      onChange={onChange}
    />
  );
}

export function EmptyHistory({ kind }: { kind: HistoryKind }): ReactNode {
  return kind === 'changes' ? (
    <EmptyState
      icon="time-outline"
      title="No changes yet"
      description="Updates, edits, assignments and installs appear here."
    />
  ) : (
    <EmptyState
      icon="checkmark-circle-outline"
      tone="success"
      title="Always compliant"
      description="Any reason for being pending or non-compliant appears here, with how long it lasted."
    />
  );
}
