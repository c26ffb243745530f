import type { ReactNode } from 'react';
import { Chip } from '../../../../components/inputs/Chip';
import { formatNumber } from '../../../../utils/formatNumber';
import type { DeviceSelection } from './useDeviceSelection';

export function SelectAllChip({
  selection,
}: {
  selection: DeviceSelection;
}): ReactNode {
  const { selectableCount, isAllSelected, selectAll, selectNone } = selection;
  return (
    selectableCount > 0 && (
      <Chip
        role="checkbox"
        icon="checkmark-done"
        label={`Select all ${formatNumber(selectableCount)}`}
        isSelected={isAllSelected}
        onPress={isAllSelected ? selectNone : selectAll}
      />
    )
  );
}
