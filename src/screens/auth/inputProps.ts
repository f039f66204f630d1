import type { TextInputProps } from 'react-native';

import type { TextFieldProps } from '../../components/TextField';
import { LIMITS } from '../../domain/limits';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'current-password',
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  hint: `At least ${LIMITS.passwordMinLength} characters.`,
  autoComplete: 'new-password',
  returnKeyType: 'go',
} satisfies Partial<TextFieldProps>;

/** Keeps the keyboard open while focus moves to the next field. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;
