import { MIN_PASSWORD_LENGTH } from '@tabard/contract';

// These describe another person, so autofill must not offer the admin's own details.
export const NAME_FIELD_PROPS = {
  name: 'display_name',
  label: 'Name',
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export const EMAIL_FIELD_PROPS = {
  name: 'email',
  label: 'Work e-mail',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export const PASSWORD_FIELD_PROPS = {
  name: 'password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters. Tabard sends no e-mail, so pass it on yourself. They can change it in Account.`,
  autoComplete: 'off',
} as const;
