import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { NumberField } from '../../../../forms/NumberField';
import { DEFAULT_SETTINGS, requireNumber } from './inputs';
import type { PolicySection } from './PolicySection';

interface DataLimitsValues {
  home_limit_mb: number | null;
  roaming_limit_mb: number | null;
  period_start_day: number | null;
}

export const dataLimitsSection: PolicySection<DataLimitsValues> = {
  label: 'Data limits',
  icon: 'cellular-outline',
  hint: 'Warn about mobile data use',
  isEnabled: policy =>
    policy.home_limit_mb !== null || policy.roaming_limit_mb !== null,
  buildValues(storedPolicy) {
    const { home_limit_mb, roaming_limit_mb, period_start_day } =
      storedPolicy ?? DEFAULT_SETTINGS;
    return { home_limit_mb, roaming_limit_mb, period_start_day };
  },
  buildRequest: ({ home_limit_mb, roaming_limit_mb, period_start_day }) => ({
    home_limit_mb,
    roaming_limit_mb,
    period_start_day: requireNumber(period_start_day),
  }),
  buildDisabledRequest: ({ period_start_day }) => ({ period_start_day }),
  textFields: ['home_limit_mb', 'roaming_limit_mb', 'period_start_day'],
  Fields: DataLimitsFields,
};

function DataLimitsFields(): ReactNode {
  const form = useFormContext<DataLimitsValues>();
  return (
    <>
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
        hint="Reaching a limit alerts you. It does not block data. iPads cannot measure their use, so enter or import it."
        nextField="period_start_day"
      />
      <NumberField
        form={form}
        name="period_start_day"
        label="Period start day"
        hint="The day of the month on which use resets, from 1 to 28."
      />
    </>
  );
}
