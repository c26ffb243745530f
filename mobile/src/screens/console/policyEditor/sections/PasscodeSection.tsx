import type { ReactNode } from 'react';
import { NumberField } from '../../../../forms/NumberField';
import { SwitchField } from '../../../../forms/SwitchField';
import { POLICY_SECTIONS } from '../../policies/policySections';
import type { PolicyFormProps } from '../policyFormValues';

export function PasscodeSection({ form }: PolicyFormProps): ReactNode {
  return (
    <SwitchField
      {...POLICY_SECTIONS.passcode}
      form={form}
      name="passcode_required"
      hint="Require a screen lock"
    >
      <NumberField
        form={form}
        name="min_passcode_len"
        label="Minimum length"
        hint="From 4 to 16 characters."
      />
    </SwitchField>
  );
}
