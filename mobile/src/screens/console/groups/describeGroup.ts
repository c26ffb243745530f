import type { Group } from '@tabard/contract';
import { formatCount } from '../../../utils/formatNumber';

export function describeGroupDevices({ device_count }: Group): string {
  return device_count > 0 ? formatCount(device_count, 'device') : 'No devices';
}

export function describeGroupPolicies({ policies }: Group): string {
  return (
    policies.map(policy => policy.name).join(', ') || 'No policies of its own'
  );
}

/** "13 devices · Leeds Wi-Fi, Drivers" */
export function describeGroup(group: Group): string {
  return `${describeGroupDevices(group)} · ${describeGroupPolicies(group)}`;
}
