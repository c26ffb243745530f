import type { AssignmentResult } from '@tabard/contract';
import { formatCount } from '../../../utils/formatNumber';

/** `createdCount` leaves out devices that already have an open request. */
export function describeInventoryRequest(createdCount: number): string {
  return createdCount === 0
    ? 'Inventory is already requested'
    : `Inventory requested from ${formatCount(createdCount, 'device')}`;
}

export function describeRetirement(
  createdCount: number,
  isForced: boolean,
): string {
  if (createdCount === 0) {
    return isForced ? 'Already retired' : 'Retirement is already queued';
  }
  const devices = formatCount(createdCount, 'device');
  return isForced ? `${devices} retired` : `Retiring ${devices}`;
}

export function describeAssignmentResult(result: AssignmentResult): string {
  return result.added_count + result.removed_count === 0
    ? 'Nothing needed to change'
    : `Policies updated on ${formatCount(result.device_count, 'device')}`;
}
