import type { DeviceFilter, DeviceTarget } from '@tabard/contract';
import { useCallback, useState } from 'react';
import { useServices } from '../../../../context/ServicesContext';
import { toggleId } from '../../../../utils/toggleId';

interface SelectionState {
  /** The filter whose matches were all selected. */
  selectedFilter?: DeviceFilter;
  /** The unchecked devices if `selectedFilter` is set, otherwise the checked ones. */
  toggledIds: string[];
}

export interface DeviceSelection {
  /** False when the list is empty or shows retired devices, which no action applies to. */
  isAvailable: boolean;
  isActive: boolean;
  isAllSelected: boolean;
  selectedCount: number;
  /** How many devices `selectAll` selects. */
  selectableCount: number;
  target: DeviceTarget;
  isSelected(deviceId: string): boolean;
  /** Also enters selection mode. Stable while the filter is, so that rows can be memoized. */
  toggleDevice(deviceId: string): void;
  selectAll(): void;
  /** Also enters selection mode. */
  selectNone(): void;
  endSelection(): void;
}

const EMPTY_STATE: SelectionState = { toggledIds: [] };

/** "Select all" lapses when the list's filter changes, so that it never covers other devices. */
function getStateForFilter(
  state: SelectionState | null,
  filter: DeviceFilter,
): SelectionState {
  const hasLapsed =
    state?.selectedFilter !== undefined && state.selectedFilter !== filter;
  return state === null || hasLapsed ? EMPTY_STATE : state;
}

/** Devices chosen one by one stay selected across searches and filters. */
export function useDeviceSelection(
  filter: DeviceFilter,
  hasRows: boolean,
  matchCount = 0,
): DeviceSelection {
  const { haptics } = useServices();
  const [state, setState] = useState<SelectionState | null>(null);
  const { selectedFilter, toggledIds } = getStateForFilter(state, filter);
  const isAvailable = hasRows && filter.status !== 'retired';

  const toggleDevice = useCallback(
    (deviceId: string) => {
      haptics.triggerFeedback('selection');
      setState(previousState => {
        const currentState = getStateForFilter(previousState, filter);
        return {
          ...currentState,
          toggledIds: toggleId(currentState.toggledIds, deviceId),
        };
      });
    },
    [filter, haptics],
  );

  return {
    isAvailable,
    isActive: state !== null,
    isAllSelected: selectedFilter !== undefined && toggledIds.length === 0,
    selectedCount: selectedFilter
      ? Math.max(matchCount - toggledIds.length, 0)
      : toggledIds.length,
    selectableCount: isAvailable ? matchCount : 0,
    target: selectedFilter
      ? { filter, excluded_device_ids: toggledIds }
      : { device_ids: toggledIds },
    isSelected: deviceId =>
      selectedFilter
        ? !toggledIds.includes(deviceId)
        : toggledIds.includes(deviceId),
    toggleDevice,
    selectAll: () => setState({ selectedFilter: filter, toggledIds: [] }),
    selectNone: () => setState(EMPTY_STATE),
    endSelection: () => setState(null),
  };
}
