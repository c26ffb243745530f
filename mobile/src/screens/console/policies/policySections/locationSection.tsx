import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { NumberField } from '../../../../forms/NumberField';
import { requireNumber } from './inputs';
import type { PolicySection } from './PolicySection';

const DEFAULT_INTERVAL_MIN = 30;

interface LocationValues {
  location_interval_min: number | null;
}

export const locationSection: PolicySection<LocationValues> = {
  label: 'Location',
  icon: 'location-outline',
  hint: 'Report where the tablet is',
  isEnabled: policy => policy.location_interval_min !== null,
  buildValues: storedPolicy => ({
    location_interval_min:
      storedPolicy?.location_interval_min ?? DEFAULT_INTERVAL_MIN,
  }),
  buildRequest: values => ({
    location_interval_min: requireNumber(values.location_interval_min),
  }),
  textFields: ['location_interval_min'],
  Fields: LocationFields,
};

function LocationFields(): ReactNode {
  const form = useFormContext<LocationValues>();
  return (
    <NumberField
      form={form}
      name="location_interval_min"
      label="Report every"
      unit="min"
      hint="From 5 to 240 minutes. Short intervals drain the battery. A tablet that denies permission is non-compliant."
    />
  );
}
