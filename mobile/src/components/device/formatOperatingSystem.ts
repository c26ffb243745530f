import { PLATFORM_LABELS, type Inventory } from '@tabard/contract';

/** "iPadOS 18.2", without the parts that the tablet did not report. */
export function formatOperatingSystem({
  platform,
  os_version,
}: Pick<Inventory, 'platform' | 'os_version'>): string {
  return [platform && PLATFORM_LABELS[platform], os_version]
    .filter(Boolean)
    .join(' ');
}
