import type { Policy } from '@tabard/contract';
import { PAYLOAD_ICONS } from '../../../components/device/payloadIcons';
import type { IconName } from '../../../components/icons/Icon';
import { formatCount } from '../../../utils/formatNumber';

interface PolicySection {
  label: string;
  icon: IconName;
}

export const POLICY_SECTIONS = {
  passcode: { label: 'Passcode', icon: PAYLOAD_ICONS.passcode },
  wifi: { label: 'Wi-Fi', icon: PAYLOAD_ICONS.wifi },
  mail: { label: 'Mail', icon: PAYLOAD_ICONS.mail },
  vpn: { label: 'VPN', icon: PAYLOAD_ICONS.vpn },
  certificates: { label: 'Certificates', icon: PAYLOAD_ICONS.ca_certificate },
  dataLimits: { label: 'Data limits', icon: 'cellular-outline' },
  location: { label: 'Location', icon: 'location-outline' },
} satisfies Record<string, PolicySection>;

export function hasDataLimit(
  policy: Pick<Policy, 'home_limit_mb' | 'roaming_limit_mb'>,
): boolean {
  return policy.home_limit_mb !== null || policy.roaming_limit_mb !== null;
}

export function listEnabledSections(policy: Policy): PolicySection[] {
  return [
    policy.passcode_required && POLICY_SECTIONS.passcode,
    policy.wifi !== null && POLICY_SECTIONS.wifi,
    policy.mail !== null && POLICY_SECTIONS.mail,
    policy.vpn !== null && POLICY_SECTIONS.vpn,
    policy.cert_ids.length > 0 && POLICY_SECTIONS.certificates,
    hasDataLimit(policy) && POLICY_SECTIONS.dataLimits,
    policy.location_interval_min !== null && POLICY_SECTIONS.location,
  ].filter(section => section !== false);
}

/** "13 devices · VPN · Location" */
export function describePolicy(policy: Policy): string {
  return [
    formatCount(policy.device_count, 'device'),
    ...listEnabledSections(policy).map(section => section.label),
  ].join(' · ');
}
