import type {
  DeviceFilter,
  DeviceListItem,
  DeviceTarget,
} from '@tabard/contract';
import { useCallback, useState } from 'react';
import { useServices } from '../../../../context/ServicesContext';

interface SelectionState {
  deviceIds: ReadonlySet<string>;
  /** The filter whose matches were all selected. That choice lapses when the list's filter changes. */
  selectedFilter?: DeviceFilter;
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
  /** Also enters selection mode. Stable while the list is, so that rows can be memoized. */
  toggleDevice(deviceId: string): void;
  selectAll(): void;
  /** Also enters selection mode. */
  selectNone(): void;
  endSelection(): void;
}

/** Devices chosen one by one stay selected across searches and filters. */
export function useDeviceSelection(
  filter: DeviceFilter,
  loadedDevices: DeviceListItem[],
  matchCount = 0,
): DeviceSelection {
  const { haptics } = useServices();
  const [state, setState] = useState<SelectionState | null>(null);
  const deviceIds = state?.deviceIds ?? new Set<string>();
  const isAvailable = loadedDevices.length > 0 && filter.status !== 'retired';
  const isAllSelected = state?.selectedFilter === filter;

  const toggleDevice = useCallback(
    (deviceId: string) => {
      haptics.triggerFeedback('selection');
      setState(previous => {
        // A filter cannot exclude one device, so "all that match" narrows to the loaded rows.
        const nextIds = new Set(
          previous?.selectedFilter === filter
            ? loadedDevices.map(device => device.id)
            : previous?.deviceIds,
        );
        if (nextIds.has(deviceId)) {
          nextIds.delete(deviceId);
        } else {
          nextIds.add(deviceId);
        }
        return { deviceIds: nextIds };
      });
    },
    [filter, haptics, loadedDevices],
  );

  return {
    isAvailable,
    isActive: state !== null,
    isAllSelected,
    selectedCount: isAllSelected ? matchCount : deviceIds.size,
    selectableCount: isAvailable ? matchCount : 0,
    target: isAllSelected ? { filter } : { device_ids: [...deviceIds] },
    isSelected: deviceId => isAllSelected || deviceIds.has(deviceId),
    toggleDevice,
    selectAll: () => setState({ deviceIds: new Set(), selectedFilter: filter }),
    selectNone: () => setState({ deviceIds: new Set() }),
    endSelection: () => setState(null),
  };
}
