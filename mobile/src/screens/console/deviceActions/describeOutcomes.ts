import {
  ASSET_STATE_LABELS,
  type AssetState,
  type CommandCreation,
} from '@tabard/contract';
import { formatCount } from '../../../utils/formatNumber';

const UNCHANGED_MESSAGE = 'Nothing needed to change';

/** `createdCount` leaves out devices that already have an open request. */
export function describeInventoryRequest(createdCount: number): string {
  return createdCount === 0
    ? 'Inventory is already requested'
    : `Inventory requested from ${formatCount(createdCount, 'device')}`;
}

export function describeRetirement(
  { created_count, retired_count = 0 }: CommandCreation,
  isForced: boolean,
): string {
  if (created_count === 0) {
    return isForced ? 'Already retired' : 'Retirement is already queued';
  }
  const retiredCount = isForced ? created_count : retired_count;
  const queuedCount = created_count - retiredCount;
  return [
    retiredCount > 0 && `${formatCount(retiredCount, 'device')} retired`,
    queuedCount > 0 && `Retiring ${formatCount(queuedCount, 'device')}`,
  ]
    .filter(Boolean)
    .join('. ');
}

export function describePolicyChange(changedCount: number): string {
  return changedCount === 0
    ? UNCHANGED_MESSAGE
    : `Policies updated on ${formatCount(changedCount, 'device')}`;
}

/** `groupName` is undefined when the devices left their groups. */
export function describeGroupChange(
  changedCount: number,
  groupName: string | undefined,
): string {
  if (changedCount === 0) {
    return UNCHANGED_MESSAGE;
  }
  const devices = formatCount(changedCount, 'device');
  return groupName === undefined
    ? `Group removed from ${devices}`
    : `${devices} moved to ${groupName}`;
}

export function describeAssetStateChange(
  changedCount: number,
  state: AssetState,
  noun: 'device' | 'asset',
): string {
  return changedCount === 0
    ? UNCHANGED_MESSAGE
    : `${formatCount(changedCount, noun)} marked as ${ASSET_STATE_LABELS[state].toLowerCase()}`;
}
