import { limits } from '@qr-attendance/rules';
import type { TextInputProps } from 'react-native';

type FieldKind = TextInputProps & { hint?: string };

const verbatim = { autoCapitalize: 'none', autoCorrect: false } satisfies FieldKind;

export const emailKind = {
  ...verbatim,
  autoComplete: 'email',
  inputMode: 'email',
} satisfies FieldKind;

export const knownPasswordKind = {
  ...verbatim,
  autoComplete: 'current-password',
  secureTextEntry: true,
} satisfies FieldKind;

export const newPasswordKind = {
  ...knownPasswordKind,
  autoComplete: 'new-password',
  hint: `At least ${limits.passwordMin} characters`,
} satisfies FieldKind;

/** Enter moves on to another field, without closing the keyboard. */
export function thenFocus(focusNext: () => void): TextInputProps {
  return { enterKeyHint: 'next', blurOnSubmit: false, onSubmitEditing: () => focusNext() };
}

/** Enter sends the form. */
export function thenSubmit(submit: () => unknown): TextInputProps {
  return { enterKeyHint: 'go', onSubmitEditing: () => void submit() };
}
