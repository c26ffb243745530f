import type { Policy } from '@tabard/contract';
import type { AppNavigation } from '../../../../routing/routes';
import { formatSelection } from '../../../../utils/formatSelection';

export const ALL_DEVICES_LABEL = 'All devices';

/** Whether the policy is attached to groups or to all devices. */
export function hasScope(policy: Policy): boolean {
  return policy.includes_all_devices || policy.group_ids.length > 0;
}

export function describeScope(policy: Policy): string {
  if (policy.includes_all_devices) {
    return ALL_DEVICES_LABEL;
  }
  if (policy.group_ids.length > 0) {
    return formatSelection(policy.group_ids, policy.groups);
  }
  return policy.device_count > 0 ? 'Chosen devices' : 'Not assigned';
}

export function openPolicyDevices(
  navigation: AppNavigation,
  policy: Policy,
): void {
  navigation.push('DeviceList', {
    filter: { policy_id: policy.id },
    title: policy.name,
  });
}
