import type { DeviceFilter, DeviceIds, DeviceTarget } from '@tabard/contract';
import { useCallback, useState } from 'react';
import { useServices } from '../../../../context/ServicesContext';
import {
  buildTarget,
  countSelectedDevices,
  EMPTY_SELECTION,
  includesDevice,
  isValidForFilter,
  setDevicesSelected,
  setMatchesSelected,
  type SelectionState,
} from './selectionState';

export interface DeviceSelection {
  isActive: boolean;
  selectedCount: number;
  target: DeviceTarget;
  isSelected(deviceId: string): boolean;
  /** Also enters selection mode. Its identity is stable, so that rows can be memoized. */
  toggleDevice(deviceId: string): void;
  /** `matches` are those of the list's current filter. */
  setAllSelected(matches: DeviceIds, isSelected: boolean): void;
  startSelection(): void;
  endSelection(): void;
}

/** Selected devices stay selected across searches and filters. `filter` is the list's current one. */
export function useDeviceSelection(filter: DeviceFilter): DeviceSelection {
  const { haptics } = useServices();
  // Null outside selection mode.
  const [state, setState] = useState<SelectionState | null>(null);
  const selection = state ?? EMPTY_SELECTION;
  if (!isValidForFilter(selection, filter)) {
    setState(EMPTY_SELECTION);
  }

  const toggleDevice = useCallback(
    (deviceId: string) => {
      haptics.triggerFeedback('selection');
      setState(previousState => {
        const previousSelection = previousState ?? EMPTY_SELECTION;
        const wasSelected = includesDevice(previousSelection, deviceId);
        return setDevicesSelected(previousSelection, [deviceId], !wasSelected);
      });
    },
    [haptics],
  );

  return {
    isActive: state !== null,
    selectedCount: countSelectedDevices(selection),
    target: buildTarget(selection),
    isSelected: deviceId => includesDevice(selection, deviceId),
    toggleDevice,
    setAllSelected: (matches, isSelected) =>
      setState(setMatchesSelected(selection, filter, matches, isSelected)),
    startSelection: () => setState(EMPTY_SELECTION),
    endSelection: () => setState(null),
  };
}
