import { getAndroidVpnLimit, type Policy } from '@tabard/contract';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { PAYLOAD_ICONS } from '../../../../components/device/payloadIcons';
import type { Option } from '../../../../components/inputs/Option';
import { Banner } from '../../../../components/status/Banner';
import { ChoiceField } from '../../../../forms/ChoiceField';
import { PasswordField } from '../../../../forms/PasswordField';
import { TextField } from '../../../../forms/TextField';
import { useCertificateList } from '../../../../queries/certificates';
import { CaField, IdentityField } from '../certificates/CertificateField';
import {
  HOST_INPUT_PROPS,
  IDENTIFIER_INPUT_PROPS,
  omitUntouchedSecret,
  STORED_SECRET_PROPS,
} from './inputs';
import type {
  PolicyRequest,
  PolicySection,
  SectionFieldsProps,
} from './PolicySection';

type Authentication = 'login' | 'certificate' | 'sharedSecret';

interface ConnectionValues {
  server: string;
  type: NonNullable<Policy['vpn']>['type'];
  ikev2Authentication: Authentication;
  shared_secret: string;
  identity_cert_id: string | null;
  ca_cert_id: string | null;
  remote_identifier: string;
  local_identifier: string;
}

interface VpnValues {
  vpn: ConnectionValues;
}

const TYPE_OPTIONS: Option<ConnectionValues['type']>[] = [
  { value: 'IKEv2', label: 'IKEv2' },
  { value: 'IPSec', label: 'IPSec' },
];

const AUTHENTICATION_OPTIONS: Option<Authentication>[] = [
  { value: 'login', label: 'User sign-in' },
  { value: 'certificate', label: 'Certificate' },
  { value: 'sharedSecret', label: 'Shared secret' },
];

export const vpnSection: PolicySection<VpnValues> = {
  label: 'VPN',
  icon: PAYLOAD_ICONS.vpn,
  hint: 'Connect from outside',
  isEnabled: policy => policy.vpn !== null,
  buildValues: storedPolicy => ({
    vpn: buildConnectionValues(storedPolicy?.vpn),
  }),
  buildRequest: ({ vpn }, storedPolicy) => ({
    vpn: buildConnectionRequest(vpn, storedPolicy?.vpn),
  }),
  textFields: [
    'vpn.server',
    'vpn.shared_secret',
    'vpn.remote_identifier',
    'vpn.local_identifier',
  ],
  Fields: VpnFields,
};

function getStoredAuthentication(vpn?: Policy['vpn']): Authentication {
  if (vpn?.identity_cert_id) {
    return 'certificate';
  }
  return vpn?.has_shared_secret ? 'sharedSecret' : 'login';
}

function getAuthentication(vpn: ConnectionValues): Authentication {
  return vpn.type === 'IPSec' ? 'sharedSecret' : vpn.ikev2Authentication;
}

function buildConnectionValues(vpn?: Policy['vpn']): ConnectionValues {
  return {
    server: vpn?.server ?? '',
    type: vpn?.type ?? 'IKEv2',
    ikev2Authentication: getStoredAuthentication(vpn),
    shared_secret: '',
    identity_cert_id: vpn?.identity_cert_id ?? null,
    ca_cert_id: vpn?.ca_cert_id ?? null,
    remote_identifier: vpn?.remote_identifier ?? '',
    local_identifier: vpn?.local_identifier ?? '',
  };
}

function buildConnectionRequest(
  vpn: ConnectionValues,
  storedVpn?: Policy['vpn'],
): PolicyRequest['vpn'] {
  const connection = {
    server: vpn.server,
    type: vpn.type,
    remote_identifier:
      vpn.type === 'IKEv2'
        ? vpn.remote_identifier.trim() || null
        : storedVpn?.remote_identifier,
    local_identifier: vpn.local_identifier.trim() || null,
    shared_secret: null,
  };
  switch (getAuthentication(vpn)) {
    case 'login':
      return { ...connection, ca_cert_id: vpn.ca_cert_id };
    case 'certificate':
      return {
        ...connection,
        ca_cert_id: vpn.ca_cert_id,
        // The schema refuses empty text, whereas null means "user sign-in".
        identity_cert_id: vpn.identity_cert_id ?? '',
      };
    case 'sharedSecret':
      return {
        ...connection,
        shared_secret: omitUntouchedSecret(
          vpn.shared_secret,
          storedVpn?.has_shared_secret,
        ),
      };
  }
}

function VpnFields({ storedPolicy }: SectionFieldsProps): ReactNode {
  const form = useFormContext<VpnValues>();
  const vpn = useWatch({ control: form.control, name: 'vpn' });
  const authentication = getAuthentication(vpn);
  const identity = useCertificateList().items.find(
    ({ id }) => authentication === 'certificate' && id === vpn.identity_cert_id,
  );
  const androidLimit = getAndroidVpnLimit(vpn.type, identity ?? null);
  const hasStoredSecret = storedPolicy?.vpn?.has_shared_secret;
  const loginHint = hasStoredSecret
    ? 'Saving removes the shared secret. Employees sign in instead.'
    : 'Employees enter their own user name and password.';
  return (
    <>
      <ChoiceField
        form={form}
        name="vpn.type"
        label="Type"
        options={TYPE_OPTIONS}
      />
      <TextField
        {...HOST_INPUT_PROPS}
        form={form}
        name="vpn.server"
        label="VPN server"
      />
      {vpn.type === 'IKEv2' && (
        <ChoiceField
          form={form}
          name="vpn.ikev2Authentication"
          label="Authentication"
          hint={authentication === 'login' ? loginHint : undefined}
          options={AUTHENTICATION_OPTIONS}
        />
      )}
      {authentication === 'certificate' && (
        <IdentityField form={form} name="vpn.identity_cert_id" />
      )}
      {androidLimit !== null && (
        <Banner tone="warning" message={androidLimit} />
      )}
      {authentication === 'sharedSecret' ? (
        <PasswordField
          {...(hasStoredSecret && STORED_SECRET_PROPS)}
          form={form}
          name="vpn.shared_secret"
          label="VPN shared secret"
          autoComplete="off"
        />
      ) : (
        <CaField
          form={form}
          name="vpn.ca_cert_id"
          label="VPN server's CA"
          noneLabel="A public CA"
        />
      )}
      {vpn.type === 'IKEv2' ? (
        <Ikev2IdentifierFields vpn={vpn} />
      ) : (
        <TextField
          {...IDENTIFIER_INPUT_PROPS}
          form={form}
          name="vpn.local_identifier"
          label="Group name (optional)"
        />
      )}
    </>
  );
}

function Ikev2IdentifierFields({ vpn }: VpnValues): ReactNode {
  const form = useFormContext<VpnValues>();
  return (
    <>
      <TextField
        {...IDENTIFIER_INPUT_PROPS}
        form={form}
        name="vpn.remote_identifier"
        label="Remote ID (optional)"
        placeholder="Same as the server"
        hint={
          vpn.remote_identifier === ''
            ? undefined
            : "Android ignores it, and expects the server's name."
        }
        nextField="vpn.local_identifier"
      />
      <TextField
        {...IDENTIFIER_INPUT_PROPS}
        form={form}
        name="vpn.local_identifier"
        label="Local ID (optional)"
        placeholder={
          vpn.ikev2Authentication === 'certificate'
            ? 'From the certificate'
            : "Each tablet's own"
        }
        hint={
          vpn.local_identifier === ''
            ? undefined
            : 'Every tablet presents this ID, so the gateway must allow it many connections.'
        }
      />
    </>
  );
}
