import type { ReactNode } from 'react';
import { NumberField } from '../../../../forms/NumberField';
import { SwitchField } from '../../../../forms/SwitchField';
import { POLICY_SECTIONS } from '../../policies/policySections';
import type { PolicyFormProps } from '../policyFormValues';

export function LocationSection({ form }: PolicyFormProps): ReactNode {
  return (
    <SwitchField
      {...POLICY_SECTIONS.location}
      form={form}
      name="hasLocation"
      hint="Report where the tablet is"
    >
      <NumberField
        form={form}
        name="location_interval_min"
        label="Report every"
        unit="min"
        hint="From 5 to 240 minutes. Short intervals drain the battery. A tablet that denies permission is non-compliant."
      />
    </SwitchField>
  );
}
