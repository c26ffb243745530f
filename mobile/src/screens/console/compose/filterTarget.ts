import type { DeviceFilter } from '@tabard/contract';

/** An empty filter matches every device. */
export interface FilterTarget {
  filter: DeviceFilter;
  excluded_device_ids?: string[];
}

export function countRecipients(
  { excluded_device_ids = [] }: FilterTarget,
  matchCount: number,
): number {
  return Math.max(matchCount - excluded_device_ids.length, 0);
}
