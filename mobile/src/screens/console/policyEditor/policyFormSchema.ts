import {
  policyFieldsSchema,
  type Policy,
  type PolicyInput,
} from '@tabard/contract';
import * as z from 'zod';
import type { PolicyFormValues } from './policyFormValues';

type PolicyRequest = z.input<typeof policyFieldsSchema>;

/** The schema refuses NaN with the field's range, whereas null can mean "off". */
function requireNumber(value: number | null): number {
  return value ?? NaN;
}

function omitUntouchedSecret(
  text: string,
  isStored: boolean | undefined,
): string | undefined {
  return text === '' && isStored ? undefined : text;
}

export function needsSharedSecret(vpn: PolicyFormValues['vpn']): boolean {
  return vpn.type === 'IPSec' || vpn.authentication === 'sharedSecret';
}

function buildWifiRequest(
  { ssid, security, password }: PolicyFormValues['wifi'],
  storedWifi?: Policy['wifi'],
): PolicyRequest['wifi'] {
  return security === 'open'
    ? { ssid, security }
    : {
        ssid,
        security,
        password: omitUntouchedSecret(password, storedWifi?.has_password),
      };
}

function buildMailRequest(
  mail: PolicyFormValues['mail'],
): PolicyRequest['mail'] {
  return {
    server: mail.server,
    port: requireNumber(mail.port),
    ssl: mail.encryption === 'ssl',
    outgoing_server: mail.outgoing_server.trim() || null,
    outgoing_port: mail.outgoing_port,
  };
}

function buildVpnRequest(
  vpn: PolicyFormValues['vpn'],
  storedVpn?: Policy['vpn'],
): PolicyRequest['vpn'] {
  return {
    server: vpn.server,
    type: vpn.type,
    remote_identifier:
      vpn.type === 'IKEv2'
        ? vpn.remote_identifier.trim() || null
        : storedVpn?.remote_identifier,
    local_identifier: vpn.local_identifier.trim() || null,
    shared_secret: needsSharedSecret(vpn)
      ? omitUntouchedSecret(vpn.shared_secret, storedVpn?.has_shared_secret)
      : null,
  };
}

/** A hidden field that the request always carries is sent as stored, so it neither fails validation nor counts as an edit. */
function buildPolicyRequest(
  values: PolicyFormValues,
  storedPolicy: Policy | undefined,
): PolicyRequest {
  const { wifi, mail, vpn, hasDataLimits } = values;
  return {
    name: values.name,
    passcode_required: values.passcode_required,
    min_passcode_len: values.passcode_required
      ? requireNumber(values.min_passcode_len)
      : storedPolicy?.min_passcode_len,
    wifi: wifi.isEnabled ? buildWifiRequest(wifi, storedPolicy?.wifi) : null,
    mail: mail.isEnabled ? buildMailRequest(mail) : null,
    vpn: vpn.isEnabled ? buildVpnRequest(vpn, storedPolicy?.vpn) : null,
    cert_ids: values.hasCertificates ? values.cert_ids : [],
    home_limit_mb: hasDataLimits ? values.home_limit_mb : null,
    roaming_limit_mb: hasDataLimits ? values.roaming_limit_mb : null,
    period_start_day: hasDataLimits
      ? requireNumber(values.period_start_day)
      : storedPolicy?.period_start_day,
    location_interval_min: values.hasLocation
      ? requireNumber(values.location_interval_min)
      : null,
  };
}

export function buildPolicyFormSchema(
  storedPolicy: Policy | undefined,
): z.ZodType<PolicyInput, PolicyFormValues> {
  return z
    .transform((values: PolicyFormValues) =>
      buildPolicyRequest(values, storedPolicy),
    )
    .pipe(policyFieldsSchema);
}
