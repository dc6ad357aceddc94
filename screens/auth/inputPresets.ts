import type { TextFieldProps } from '../../components/TextField';
import { MIN_PASSWORD_LENGTH } from '../../domain/account/account';

export const emailInputProps = {
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS pairs a saved password with the `username` content type only.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies TextFieldProps;

export const currentPasswordInputProps = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'go',
} satisfies Partial<TextFieldProps>;

export const newPasswordInputProps = {
  ...currentPasswordInputProps,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
} satisfies Partial<TextFieldProps>;
