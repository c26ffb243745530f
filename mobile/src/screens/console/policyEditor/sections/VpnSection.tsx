import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Option } from '../../../../components/inputs/Option';
import { ChoiceField } from '../../../../forms/ChoiceField';
import { PasswordField } from '../../../../forms/PasswordField';
import { SwitchField } from '../../../../forms/SwitchField';
import { TextField } from '../../../../forms/TextField';
import { POLICY_SECTIONS } from '../../policies/policySections';
import { needsSharedSecret } from '../policyFormSchema';
import type { PolicyFormProps, PolicyFormValues } from '../policyFormValues';
import {
  HOST_INPUT_PROPS,
  IDENTIFIER_INPUT_PROPS,
  STORED_SECRET_PROPS,
} from './inputProps';

type VpnValues = PolicyFormValues['vpn'];

const TYPE_OPTIONS: Option<VpnValues['type']>[] = [
  { value: 'IKEv2', label: 'IKEv2' },
  { value: 'IPSec', label: 'IPSec' },
];

const AUTHENTICATION_OPTIONS: Option<VpnValues['authentication']>[] = [
  { value: 'login', label: 'User sign-in' },
  { value: 'sharedSecret', label: 'Shared secret' },
];

export function VpnSection({
  form,
  hasStoredSecret,
}: PolicyFormProps & { hasStoredSecret: boolean }): ReactNode {
  const vpn = useWatch({ control: form.control, name: 'vpn' });
  const isIkev2 = vpn.type === 'IKEv2';
  const hasSecretField = needsSharedSecret(vpn);
  const loginHint = hasStoredSecret
    ? 'Saving removes the shared secret. Employees sign in instead.'
    : 'Employees enter their own user name and password.';
  return (
    <SwitchField
      {...POLICY_SECTIONS.vpn}
      form={form}
      name="vpn.isEnabled"
      hint="Connect from outside"
    >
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
        nextField={isIkev2 ? 'vpn.remote_identifier' : 'vpn.local_identifier'}
      />
      {isIkev2 && (
        <TextField
          {...IDENTIFIER_INPUT_PROPS}
          form={form}
          name="vpn.remote_identifier"
          label="Remote ID (optional)"
          placeholder="Same as the server"
          nextField="vpn.local_identifier"
        />
      )}
      <TextField
        {...IDENTIFIER_INPUT_PROPS}
        form={form}
        name="vpn.local_identifier"
        label={isIkev2 ? 'Local ID (optional)' : 'Group name (optional)'}
        placeholder={isIkev2 ? 'Same as the server' : undefined}
        nextField={hasSecretField ? 'vpn.shared_secret' : undefined}
      />
      {isIkev2 && (
        <ChoiceField
          form={form}
          name="vpn.authentication"
          label="Authentication"
          hint={hasSecretField ? undefined : loginHint}
          options={AUTHENTICATION_OPTIONS}
        />
      )}
      {hasSecretField && (
        <PasswordField
          {...(hasStoredSecret && STORED_SECRET_PROPS)}
          form={form}
          name="vpn.shared_secret"
          label="VPN shared secret"
          autoComplete="off"
        />
      )}
    </SwitchField>
  );
}
