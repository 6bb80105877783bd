import type { TextInputProps } from 'react-native';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const ADDRESS_FIELD: TextInputProps = { ...VERBATIM, inputMode: 'url' };
export const EMAIL_FIELD: TextInputProps = { ...VERBATIM, inputMode: 'email', autoComplete: 'email' };
export const PASSWORD_FIELD: TextInputProps = { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' };
export const NEW_PASSWORD_FIELD = {
  ...PASSWORD_FIELD,
  autoComplete: 'new-password',
  hint: 'At least 8 characters.',
} as const;
