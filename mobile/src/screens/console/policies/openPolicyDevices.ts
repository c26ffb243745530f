import type { Policy } from '@tabard/contract';
import type { AppNavigation } from '../../../navigation/routes';

export function openPolicyDevices(
  navigation: AppNavigation,
  policy: Policy,
): void {
  navigation.push('DeviceList', {
    filter: { policy_id: policy.id },
    title: policy.name,
  });
}
