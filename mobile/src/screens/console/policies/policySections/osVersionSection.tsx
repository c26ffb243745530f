import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { TextField } from '../../../../forms/TextField';
import { IDENTIFIER_INPUT_PROPS } from './inputs';
import type { PolicySection } from './PolicySection';

interface OsVersionValues {
  min_ios_version: string;
  min_android_version: string;
}

const VERSION_INPUT_PROPS: TextInputProps = {
  ...IDENTIFIER_INPUT_PROPS,
  // The decimal pad has a comma in place of the point in many locales.
  keyboardType: 'numbers-and-punctuation',
  placeholder: 'Any version',
};

export const osVersionSection: PolicySection<OsVersionValues> = {
  label: 'Minimum OS',
  icon: 'arrow-up-circle-outline',
  hint: 'Require an up-to-date system',
  isEnabled: policy =>
    policy.min_ios_version !== null || policy.min_android_version !== null,
  buildValues: storedPolicy => ({
    min_ios_version: storedPolicy?.min_ios_version ?? '',
    min_android_version: storedPolicy?.min_android_version ?? '',
  }),
  buildRequest: values => ({
    min_ios_version: values.min_ios_version.trim() || null,
    min_android_version: values.min_android_version.trim() || null,
  }),
  textFields: ['min_ios_version', 'min_android_version'],
  Fields: OsVersionFields,
};

function OsVersionFields(): ReactNode {
  const form = useFormContext<OsVersionValues>();
  return (
    <>
      <TextField
        {...VERSION_INPUT_PROPS}
        form={form}
        name="min_ios_version"
        label="iPadOS version"
        nextField="min_android_version"
      />
      <TextField
        {...VERSION_INPUT_PROPS}
        form={form}
        name="min_android_version"
        label="Android version"
        hint="An older tablet is non-compliant until its user updates it. Tabard cannot start the update."
      />
    </>
  );
}
