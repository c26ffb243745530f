import type { ReactNode } from 'react';
import { NumberField } from '../../../../forms/NumberField';
import { SwitchField } from '../../../../forms/SwitchField';
import { POLICY_SECTIONS } from '../../policies/policySections';
import type { PolicyFormProps } from '../policyFormValues';

export function DataLimitsSection({ form }: PolicyFormProps): ReactNode {
  return (
    <SwitchField
      {...POLICY_SECTIONS.dataLimits}
      form={form}
      name="hasDataLimits"
      hint="Warn about mobile data use"
    >
      <NumberField
        form={form}
        name="home_limit_mb"
        label="Home limit"
        unit="MB"
        placeholder="No limit"
        nextField="roaming_limit_mb"
      />
      <NumberField
        form={form}
        name="roaming_limit_mb"
        label="Roaming limit"
        unit="MB"
        placeholder="No limit"
        hint="Reaching a limit alerts you. It does not block data."
        nextField="period_start_day"
      />
      <NumberField
        form={form}
        name="period_start_day"
        label="Period start day"
        hint="The day of the month on which use resets, from 1 to 28."
      />
    </SwitchField>
  );
}
