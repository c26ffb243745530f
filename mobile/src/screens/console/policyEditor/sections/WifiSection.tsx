import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Option } from '../../../../components/inputs/Option';
import { ChoiceField } from '../../../../forms/ChoiceField';
import { PasswordField } from '../../../../forms/PasswordField';
import { SwitchField } from '../../../../forms/SwitchField';
import { TextField } from '../../../../forms/TextField';
import { POLICY_SECTIONS } from '../../policies/policySections';
import type { PolicyFormProps, PolicyFormValues } from '../policyFormValues';
import { IDENTIFIER_INPUT_PROPS, STORED_SECRET_PROPS } from './inputProps';

const SECURITY_OPTIONS: Option<PolicyFormValues['wifi']['security']>[] = [
  { value: 'WPA2', label: 'WPA2' },
  { value: 'WPA3', label: 'WPA3' },
  { value: 'open', label: 'Open' },
];

export function WifiSection({
  form,
  hasStoredPassword,
}: PolicyFormProps & { hasStoredPassword: boolean }): ReactNode {
  const needsPassword =
    useWatch({ control: form.control, name: 'wifi.security' }) !== 'open';
  return (
    <SwitchField
      {...POLICY_SECTIONS.wifi}
      form={form}
      name="wifi.isEnabled"
      hint="Join a company network"
    >
      <TextField
        {...IDENTIFIER_INPUT_PROPS}
        form={form}
        name="wifi.ssid"
        label="Network name (SSID)"
        nextField={needsPassword ? 'wifi.password' : undefined}
      />
      <ChoiceField
        form={form}
        name="wifi.security"
        label="Security"
        options={SECURITY_OPTIONS}
      />
      {needsPassword && (
        <PasswordField
          {...(hasStoredPassword && STORED_SECRET_PROPS)}
          form={form}
          name="wifi.password"
          label="Wi-Fi password"
          autoComplete="off"
        />
      )}
    </SwitchField>
  );
}
