import type { AndroidProfile, Policy } from '@tabard/contract';
import { formatCount } from '../../../../utils/formatNumber';
import { certificatesSection } from './certificatesSection';
import { dataLimitsSection } from './dataLimitsSection';
import { locationSection } from './locationSection';
import { mailSection } from './mailSection';
import { osVersionSection } from './osVersionSection';
import { passcodeSection } from './passcodeSection';
import type { PolicySection } from './PolicySection';
import { vpnSection } from './vpnSection';
import { wifiSection } from './wifiSection';

type SectionName =
  | AndroidProfile['type']
  | 'certificates'
  | 'osVersion'
  | 'dataLimits'
  | 'location';

/** In screen order. */
export const POLICY_SECTIONS: Record<SectionName, PolicySection> = {
  passcode: passcodeSection,
  wifi: wifiSection,
  mail: mailSection,
  certificates: certificatesSection,
  vpn: vpnSection,
  osVersion: osVersionSection,
  dataLimits: dataLimitsSection,
  location: locationSection,
};

export function listEnabledSections(policy: Policy): PolicySection[] {
  return Object.values(POLICY_SECTIONS).filter(section =>
    section.isEnabled(policy),
  );
}

/** "13 devices · VPN · Location" */
export function describePolicy(policy: Policy): string {
  return [
    formatCount(policy.device_count, 'device'),
    ...listEnabledSections(policy).map(section => section.label),
  ].join(' · ');
}
