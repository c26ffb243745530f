import type { Device } from '@tabard/contract';
import type { IconName } from '../../../components/icons/Icon';
import { formatCount } from '../../../utils/formatNumber';

interface ComplianceDescription {
  icon: IconName;
  headline: string;
  description: string;
}

export function describeCompliance(
  device: Device,
  organisationName: string,
): ComplianceDescription {
  switch (device.compliance) {
    case 'compliant':
      return {
        icon: 'shield-checkmark',
        headline: 'You are all set',
        description: `${device.name} has everything that ${organisationName} requires.`,
      };
    case 'pending':
      return {
        icon: 'download',
        headline: `${formatCount(device.compliance_details.length, 'item')} to install`,
        description: 'Finish setting up this tablet.',
      };
    case 'noncompliant':
      return {
        icon: 'warning',
        headline: 'Needs your attention',
        description: 'Tap a problem to fix it.',
      };
  }
}
