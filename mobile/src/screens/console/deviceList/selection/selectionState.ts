import type { DeviceFilter, DeviceIds, DeviceTarget } from '@tabard/contract';

/** A fixed set of devices, whatever the list shows later. */
interface IdSelection {
  type: 'ids';
  deviceIds: ReadonlySet<string>;
}

/** The matches of a filter that has more of them than a request can list. */
interface FilterSelection {
  type: 'filter';
  filter: DeviceFilter;
  /** At the time of selection. */
  matchCount: number;
  excludedIds: ReadonlySet<string>;
}

export type SelectionState = IdSelection | FilterSelection;

export const EMPTY_SELECTION: SelectionState = {
  type: 'ids',
  deviceIds: new Set(),
};

function setMembership(
  members: ReadonlySet<string>,
  ids: string[],
  isMember: boolean,
): ReadonlySet<string> {
  const nextMembers = new Set(members);
  for (const id of ids) {
    if (isMember) {
      nextMembers.add(id);
    } else {
      nextMembers.delete(id);
    }
  }
  return nextMembers;
}

export function setDevicesSelected(
  selection: SelectionState,
  deviceIds: string[],
  isSelected: boolean,
): SelectionState {
  return selection.type === 'ids'
    ? {
        ...selection,
        deviceIds: setMembership(selection.deviceIds, deviceIds, isSelected),
      }
    : {
        ...selection,
        excludedIds: setMembership(
          selection.excludedIds,
          deviceIds,
          !isSelected,
        ),
      };
}

/** `matches` are those of `filter`. When they are too many to list, they replace the selection. */
export function setMatchesSelected(
  selection: SelectionState,
  filter: DeviceFilter,
  { device_ids, device_count }: DeviceIds,
  isSelected: boolean,
): SelectionState {
  if (device_ids !== null) {
    return setDevicesSelected(selection, device_ids, isSelected);
  }
  return isSelected
    ? {
        type: 'filter',
        filter,
        matchCount: device_count,
        excludedIds: new Set(),
      }
    : EMPTY_SELECTION;
}

export function includesDevice(
  selection: SelectionState,
  deviceId: string,
): boolean {
  return selection.type === 'ids'
    ? selection.deviceIds.has(deviceId)
    : !selection.excludedIds.has(deviceId);
}

export function countSelectedDevices(selection: SelectionState): number {
  return selection.type === 'ids'
    ? selection.deviceIds.size
    : selection.matchCount - selection.excludedIds.size;
}

/** False when `listFilter` can match devices outside a selected filter, about which `includesDevice` would be wrong. */
export function isValidForFilter(
  selection: SelectionState,
  listFilter: Record<string, unknown>,
): boolean {
  return (
    selection.type === 'ids' ||
    Object.entries(selection.filter).every(
      ([key, value]) => value === undefined || value === listFilter[key],
    )
  );
}

export function buildTarget(selection: SelectionState): DeviceTarget {
  return selection.type === 'ids'
    ? { device_ids: [...selection.deviceIds] }
    : {
        filter: selection.filter,
        excluded_device_ids: [...selection.excludedIds],
        expected_device_count: countSelectedDevices(selection),
      };
}
