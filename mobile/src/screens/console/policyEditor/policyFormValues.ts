import {
  policyFieldsSchema,
  type Policy,
  type PolicyInput,
} from '@tabard/contract';
import type { FormProps } from '../../../forms/FieldProps';
import { hasDataLimit } from '../policies/policySections';

const DEFAULT_MAIL_PORT = 993;
const DEFAULT_LOCATION_INTERVAL_MIN = 30;
const DEFAULT_SETTINGS = policyFieldsSchema.omit({ name: true }).parse({});

/**
 * A section keeps its values while it is switched off. The snake_case paths are those
 * of the request, so that schema and server errors appear beside their fields.
 */
export interface PolicyFormValues {
  name: string;
  passcode_required: boolean;
  min_passcode_len: number | null;
  wifi: {
    isEnabled: boolean;
    ssid: string;
    security: NonNullable<Policy['wifi']>['security'];
    password: string;
  };
  mail: {
    isEnabled: boolean;
    server: string;
    port: number | null;
    encryption: 'ssl' | 'none';
    outgoing_server: string;
    outgoing_port: number | null;
  };
  vpn: {
    isEnabled: boolean;
    server: string;
    type: NonNullable<Policy['vpn']>['type'];
    remote_identifier: string;
    local_identifier: string;
    /** IKEv2 only: IPSec always has a shared secret. */
    authentication: 'login' | 'sharedSecret';
    shared_secret: string;
  };
  hasCertificates: boolean;
  cert_ids: string[];
  hasDataLimits: boolean;
  home_limit_mb: number | null;
  roaming_limit_mb: number | null;
  period_start_day: number | null;
  hasLocation: boolean;
  location_interval_min: number | null;
}

export type PolicyFormProps = FormProps<PolicyFormValues, PolicyInput>;

function buildWifiValues(wifi?: Policy['wifi']): PolicyFormValues['wifi'] {
  return {
    isEnabled: Boolean(wifi),
    ssid: wifi?.ssid ?? '',
    security: wifi?.security ?? 'WPA2',
    password: '',
  };
}

function buildMailValues(mail?: Policy['mail']): PolicyFormValues['mail'] {
  return {
    isEnabled: Boolean(mail),
    server: mail?.server ?? '',
    port: mail?.port ?? DEFAULT_MAIL_PORT,
    encryption: mail?.ssl === false ? 'none' : 'ssl',
    outgoing_server: mail?.outgoing_server ?? '',
    outgoing_port: mail?.outgoing_port ?? null,
  };
}

function buildVpnValues(vpn?: Policy['vpn']): PolicyFormValues['vpn'] {
  return {
    isEnabled: Boolean(vpn),
    server: vpn?.server ?? '',
    type: vpn?.type ?? 'IKEv2',
    remote_identifier: vpn?.remote_identifier ?? '',
    local_identifier: vpn?.local_identifier ?? '',
    authentication: vpn?.has_shared_secret ? 'sharedSecret' : 'login',
    shared_secret: '',
  };
}

export function buildPolicyFormValues(
  policy: Policy | undefined,
): PolicyFormValues {
  const settings = policy ?? DEFAULT_SETTINGS;
  return {
    name: policy?.name ?? '',
    passcode_required: settings.passcode_required,
    min_passcode_len: settings.min_passcode_len,
    wifi: buildWifiValues(policy?.wifi),
    mail: buildMailValues(policy?.mail),
    vpn: buildVpnValues(policy?.vpn),
    hasCertificates: settings.cert_ids.length > 0,
    cert_ids: settings.cert_ids,
    hasDataLimits: hasDataLimit(settings),
    home_limit_mb: settings.home_limit_mb,
    roaming_limit_mb: settings.roaming_limit_mb,
    period_start_day: settings.period_start_day,
    hasLocation: settings.location_interval_min !== null,
    location_interval_min:
      settings.location_interval_min ?? DEFAULT_LOCATION_INTERVAL_MIN,
  };
}
