import type { TextInputProps } from 'react-native';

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
