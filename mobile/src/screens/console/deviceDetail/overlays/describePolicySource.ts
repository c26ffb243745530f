import type { AssignedPolicy, DeviceDetail } from '@tabard/contract';

/** Why `device` has `policy`. */
export function describePolicySource(
  policy: AssignedPolicy,
  device: DeviceDetail,
): string {
  switch (policy.source) {
    case 'group':
      return device.group
        ? `From the group ${device.group.name}`
        : 'From its group';
    case 'all_devices':
      return 'For all devices';
    default:
      return 'Assigned to this device';
  }
}
