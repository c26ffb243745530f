import { policyFieldsSchema } from '@tabard/contract';
import type { TextInputProps } from 'react-native';

export const DEFAULT_SETTINGS = policyFieldsSchema
  .omit({ name: true })
  .parse({});

export const IDENTIFIER_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
};

export const HOST_INPUT_PROPS: TextInputProps = {
  ...IDENTIFIER_INPUT_PROPS,
  inputMode: 'url',
};

export const STORED_SECRET_PROPS = {
  placeholder: 'Unchanged',
  hint: 'The saved one is never shown. Type to replace it.',
};

/** The schema refuses NaN with the field's range, whereas null can mean "off". */
export function requireNumber(value: number | null): number {
  return value ?? NaN;
}

export function omitUntouchedSecret(
  text: string,
  isStored: boolean | undefined,
): string | undefined {
  return text === '' && isStored ? undefined : text;
}
