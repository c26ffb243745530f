import type { ReactNode } from 'react';
import { Chip } from '../../../../components/inputs/Chip';
import { useSubmission } from '../../../../hooks/useSubmission';
import {
  useMatchIdLoader,
  type DeviceMatches,
} from '../../../../queries/devices';
import { formatNumber } from '../../../../utils/formatNumber';
import type { DeviceSelection } from './useDeviceSelection';

interface SelectAllChipProps {
  matches: DeviceMatches;
  selection: DeviceSelection;
}

/** Adds the list's matches to the selection, or removes them. Other selected devices stay. */
export function SelectAllChip({
  matches,
  selection,
}: SelectAllChipProps): ReactNode {
  const loadMatchIds = useMatchIdLoader(matches);
  const isAllSelected =
    selection.selectedCount >= matches.count &&
    matches.list.items.every(device => selection.isSelected(device.id));
  const { submitInput, isPending } = useSubmission(loadMatchIds, {
    onSuccess: ids => selection.setAllSelected(ids, !isAllSelected),
  });
  return (
    <Chip
      role="checkbox"
      icon={isPending ? 'hourglass-outline' : 'checkmark-done'}
      label={`Select all ${formatNumber(matches.count)}`}
      isSelected={isAllSelected}
      onPress={submitInput}
    />
  );
}
