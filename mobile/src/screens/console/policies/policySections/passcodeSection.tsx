import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { PAYLOAD_ICONS } from '../../../../components/device/payloadIcons';
import { NumberField } from '../../../../forms/NumberField';
import { DEFAULT_SETTINGS, requireNumber } from './inputs';
import type { PolicySection } from './PolicySection';

interface PasscodeValues {
  min_passcode_len: number | null;
}

export const passcodeSection: PolicySection<PasscodeValues> = {
  label: 'Passcode',
  icon: PAYLOAD_ICONS.passcode,
  hint: 'Require a screen lock',
  isEnabled: policy => policy.passcode_required,
  buildValues: storedPolicy => ({
    min_passcode_len: (storedPolicy ?? DEFAULT_SETTINGS).min_passcode_len,
  }),
  buildRequest: values => ({
    passcode_required: true,
    min_passcode_len: requireNumber(values.min_passcode_len),
  }),
  buildDisabledRequest: ({ min_passcode_len }) => ({ min_passcode_len }),
  textFields: ['min_passcode_len'],
  Fields: PasscodeFields,
};

function PasscodeFields(): ReactNode {
  const form = useFormContext<PasscodeValues>();
  return (
    <NumberField
      form={form}
      name="min_passcode_len"
      label="Minimum length"
      hint="From 4 to 16 characters. Android cannot require an exact length: above 4, it asks for a PIN of 8 or a password of 6."
    />
  );
}
