import type { Policy, PolicyInput } from '@tabard/contract';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { PAYLOAD_ICONS } from '../../../../components/device/payloadIcons';
import type { Option } from '../../../../components/inputs/Option';
import { Banner } from '../../../../components/status/Banner';
import { ChoiceField } from '../../../../forms/ChoiceField';
import { PasswordField } from '../../../../forms/PasswordField';
import { SwitchField } from '../../../../forms/SwitchField';
import { TextField } from '../../../../forms/TextField';
import { CaField, IdentityField } from '../certificates/CertificateField';
import {
  IDENTIFIER_INPUT_PROPS,
  omitUntouchedSecret,
  STORED_SECRET_PROPS,
} from './inputs';
import type { PolicySection, SectionFieldsProps } from './PolicySection';

interface NetworkValues {
  ssid: string;
  security: NonNullable<Policy['wifi']>['security'];
  authentication: 'password' | 'peap' | 'tls';
  password: string;
  eap: {
    ca_cert_id: string | null;
    /** Separated by commas, semicolons or spaces. */
    server_names: string;
    identity_cert_id: string | null;
  };
  is_hidden: boolean;
}

interface WifiValues {
  wifi: NetworkValues;
}

const SECURITY_OPTIONS: Option<NetworkValues['security']>[] = [
  { value: 'WPA2', label: 'WPA2' },
  { value: 'WPA3', label: 'WPA3' },
  { value: 'open', label: 'Open' },
];

const AUTHENTICATION_OPTIONS: Option<NetworkValues['authentication']>[] = [
  { value: 'password', label: 'Password' },
  { value: 'peap', label: 'PEAP' },
  { value: 'tls', label: 'EAP-TLS' },
];

const AUTHENTICATION_HINTS: Record<NetworkValues['authentication'], string> = {
  password: 'PEAP and EAP-TLS are for enterprise networks.',
  peap: 'Employees enter their own user name and password.',
  tls: 'Tablets sign in with a certificate.',
};

export const wifiSection: PolicySection<WifiValues> = {
  label: 'Wi-Fi',
  icon: PAYLOAD_ICONS.wifi,
  hint: 'Join a company network',
  isEnabled: policy => policy.wifi !== null,
  buildValues: storedPolicy => ({
    wifi: buildNetworkValues(storedPolicy?.wifi),
  }),
  buildRequest: ({ wifi }, storedPolicy) => ({
    wifi: buildNetworkRequest(wifi, storedPolicy?.wifi),
  }),
  textFields: ['wifi.ssid', 'wifi.password', 'wifi.eap.server_names'],
  Fields: WifiFields,
};

function buildNetworkValues(wifi?: Policy['wifi']): NetworkValues {
  return {
    ssid: wifi?.ssid ?? '',
    security: wifi?.security ?? 'WPA2',
    authentication: wifi?.eap?.method ?? 'password',
    password: '',
    eap: {
      ca_cert_id: wifi?.eap?.ca_cert_id ?? null,
      server_names: wifi?.eap?.server_names.join(', ') ?? '',
      identity_cert_id: wifi?.eap?.identity_cert_id ?? null,
    },
    is_hidden: wifi?.is_hidden ?? false,
  };
}

function buildNetworkRequest(
  { authentication, password, eap, ...network }: NetworkValues,
  storedWifi?: Policy['wifi'],
): PolicyInput['wifi'] {
  if (network.security === 'open') {
    return { ...network, eap: null };
  }
  if (authentication === 'password') {
    return {
      ...network,
      password: omitUntouchedSecret(password, storedWifi?.has_password),
      eap: null,
    };
  }
  return {
    ...network,
    eap: {
      method: authentication,
      ca_cert_id: eap.ca_cert_id ?? '',
      server_names: eap.server_names.split(/[\s,;]+/).filter(Boolean),
      identity_cert_id: authentication === 'tls' ? eap.identity_cert_id : null,
    },
  };
}

/** Whether tablets that have `policy` may lose their network when the access points change. */
function isNetworkReplaced(wifi: NetworkValues, policy?: Policy): boolean {
  if (!policy?.wifi || policy.device_count === 0) {
    return false;
  }
  const storedWifi = buildNetworkValues(policy.wifi);
  return (['ssid', 'security', 'authentication', 'password'] as const).some(
    field => wifi[field] !== storedWifi[field],
  );
}

function WifiFields({ storedPolicy }: SectionFieldsProps): ReactNode {
  const form = useFormContext<WifiValues>();
  const wifi = useWatch({ control: form.control, name: 'wifi' });
  const isSecured = wifi.security !== 'open';
  const hasPassword = isSecured && wifi.authentication === 'password';
  return (
    <>
      <TextField
        {...IDENTIFIER_INPUT_PROPS}
        form={form}
        name="wifi.ssid"
        label="Network name (SSID)"
        nextField={hasPassword ? 'wifi.password' : undefined}
      />
      <ChoiceField
        form={form}
        name="wifi.security"
        label="Security"
        options={SECURITY_OPTIONS}
      />
      {isSecured && (
        <ChoiceField
          form={form}
          name="wifi.authentication"
          label="Sign-in method"
          hint={AUTHENTICATION_HINTS[wifi.authentication]}
          options={AUTHENTICATION_OPTIONS}
        />
      )}
      {hasPassword && (
        <PasswordField
          {...(storedPolicy?.wifi?.has_password && STORED_SECRET_PROPS)}
          form={form}
          name="wifi.password"
          label="Wi-Fi password"
          autoComplete="off"
        />
      )}
      {isSecured && wifi.authentication === 'tls' && (
        <IdentityField form={form} name="wifi.eap.identity_cert_id" />
      )}
      {isSecured && !hasPassword && (
        <>
          <CaField
            form={form}
            name="wifi.eap.ca_cert_id"
            label="RADIUS server's CA"
            hint="The root CA of the server's certificate."
          />
          <TextField
            {...IDENTIFIER_INPUT_PROPS}
            form={form}
            name="wifi.eap.server_names"
            label="RADIUS server names"
            placeholder="radius.example.com"
            hint="As in its certificate. Separate several with commas."
          />
        </>
      )}
      {isNetworkReplaced(wifi, storedPolicy) && (
        <Banner
          tone="warning"
          message="Tablets need the old network to fetch the new one. Keep it working until they have installed this change."
        />
      )}
      <SwitchField form={form} name="wifi.is_hidden" label="Hidden network" />
    </>
  );
}
