import type { TargetPreview } from '@tabard/contract';
import { formatNumber } from '../../../utils/formatNumber';

/** "Van 1, Van 2, Van 3 and 37 more" */
export function formatRecipientNames({
  device_names,
  device_count,
}: TargetPreview): string {
  const unnamedCount = device_count - device_names.length;
  const names = device_names.join(', ');
  return unnamedCount > 0
    ? `${names} and ${formatNumber(unnamedCount)} more`
    : names;
}

export function describeRetiredRecipients(
  retiredDevices: TargetPreview['retired_devices'],
): string {
  const names = retiredDevices.map(({ name }) => name).join(', ');
  return retiredDevices.length === 1
    ? `${names} was retired, so it is no longer a recipient.`
    : `${names} were retired, so they are no longer recipients.`;
}
