import type { TargetPreview } from '@tabard/contract';
import { formatNames } from '../../../utils/formatSelection';

/** "Van 1, Van 2, Van 3 and 37 more" */
export function formatRecipientNames({
  device_names,
  device_count,
}: TargetPreview): string {
  return formatNames(device_names, device_count);
}

export function describeRetiredRecipients(
  retiredDevices: TargetPreview['retired_devices'],
): string {
  const names = retiredDevices.map(({ name }) => name).join(', ');
  return retiredDevices.length === 1
    ? `${names} was retired, so it is no longer a recipient.`
    : `${names} were retired, so they are no longer recipients.`;
}
