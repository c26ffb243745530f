import {
  getEffectiveSettings,
  PLATFORM_LABELS,
  type AssignedPolicy,
  type DevicePlatform,
  type EffectiveSettings,
} from '@tabard/contract';
import { formatNumber } from '../../utils/formatNumber';
import { formatLimit } from './summarizeUsage';

interface Requirement {
  label: string;
  value: string;
}

interface SettingFormat {
  setting: keyof EffectiveSettings;
  label: string;
  formatValue(value: number): string;
}

const SETTING_FORMATS: SettingFormat[] = [
  {
    setting: 'minPasscodeLength',
    label: 'Passcode',
    formatValue: length => `At least ${length} characters`,
  },
  { setting: 'homeLimitMb', label: 'Home data', formatValue: formatLimit },
  {
    setting: 'roamingLimitMb',
    label: 'Roaming data',
    formatValue: formatLimit,
  },
  {
    setting: 'periodStartDay',
    label: 'Data period',
    formatValue: day => `Starts on day ${day}`,
  },
  {
    setting: 'locationIntervalMin',
    label: 'Location',
    formatValue: intervalMin => `Every ${intervalMin} min`,
  },
];

/** The numeric settings that apply across `policies`, each with the policy that it comes from. */
export function listEffectiveRequirements(
  policies: AssignedPolicy[],
): (Requirement & { policyName: string })[] {
  const settings = getEffectiveSettings(policies);
  return SETTING_FORMATS.flatMap(({ setting, label, formatValue }) => {
    const effectiveSetting = settings[setting];
    return effectiveSetting
      ? {
          label,
          value: formatValue(effectiveSetting.value),
          policyName: effectiveSetting.policyName,
        }
      : [];
  });
}

function describeMinimumVersion(
  platform: DevicePlatform,
  version: string | null,
): Requirement | null {
  return version === null
    ? null
    : { label: PLATFORM_LABELS[platform], value: `${version} or later` };
}

export function listRequirements(policy: AssignedPolicy): Requirement[] {
  const { wifi, mail, vpn, cert_ids: certificateIds } = policy;
  const sectionRequirements = [
    wifi && { label: 'Wi-Fi', value: wifi.ssid },
    mail && { label: 'Mail', value: mail.server },
    vpn && { label: 'VPN', value: vpn.server },
    certificateIds.length > 0
      ? { label: 'Certificates', value: formatNumber(certificateIds.length) }
      : null,
    describeMinimumVersion('ios', policy.min_ios_version),
    describeMinimumVersion('android', policy.min_android_version),
  ].filter(requirement => requirement !== null);
  return [...sectionRequirements, ...listEffectiveRequirements([policy])];
}
