import type { ReactNode } from 'react';
import type { Option } from '../../../../components/inputs/Option';
import { ChoiceField } from '../../../../forms/ChoiceField';
import { NumberField } from '../../../../forms/NumberField';
import { SwitchField } from '../../../../forms/SwitchField';
import { TextField } from '../../../../forms/TextField';
import { POLICY_SECTIONS } from '../../policies/policySections';
import type { PolicyFormProps, PolicyFormValues } from '../policyFormValues';
import { HOST_INPUT_PROPS } from './inputProps';

const ENCRYPTION_OPTIONS: Option<PolicyFormValues['mail']['encryption']>[] = [
  { value: 'ssl', label: 'SSL/TLS' },
  { value: 'none', label: 'None' },
];

export function MailSection({ form }: PolicyFormProps): ReactNode {
  return (
    <SwitchField
      {...POLICY_SECTIONS.mail}
      form={form}
      name="mail.isEnabled"
      hint="Set up an IMAP account"
    >
      <TextField
        {...HOST_INPUT_PROPS}
        form={form}
        name="mail.server"
        label="Incoming server"
        hint="Employees enter their own address and password."
        nextField="mail.port"
      />
      <NumberField
        form={form}
        name="mail.port"
        label="Incoming port"
        nextField="mail.outgoing_server"
      />
      <TextField
        {...HOST_INPUT_PROPS}
        form={form}
        name="mail.outgoing_server"
        label="Outgoing server (optional)"
        placeholder="Same as incoming"
        nextField="mail.outgoing_port"
      />
      <NumberField
        form={form}
        name="mail.outgoing_port"
        label="Outgoing port (optional)"
        placeholder="587"
      />
      <ChoiceField
        form={form}
        name="mail.encryption"
        label="Encryption"
        options={ENCRYPTION_OPTIONS}
      />
    </SwitchField>
  );
}
