import { asciiDigits, codeRules } from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';

import { InputField } from '@/components/ui/input-field';
import { font, size, space } from '@/constants/theme';

function digitsOf(text: string): string {
  return asciiDigits(text).replace(/\D/g, '').slice(0, codeRules.digits);
}

type Props<Input extends FieldValues, Output> = TextInputProps & {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** Called once for each whole code that is typed, pasted or filled in. */
  onComplete: () => void;
};

export function CodeField<Input extends FieldValues, Output>({
  onComplete,
  ...props
}: Props<Input, Output>): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });

  function change(text: string): void {
    const code = digitsOf(text);
    const isNew = code !== field.value;
    field.onChange(code);
    if (isNew && code.length === codeRules.digits) onComplete();
  }

  // No maxLength, which would cut a pasted "012 345" before its spaces are gone.
  return (
    <InputField
      {...props}
      label={`${codeRules.digits}-digit code`}
      autoComplete="one-time-code"
      textContentType="oneTimeCode"
      inputMode="numeric"
      autoCorrect={false}
      onChangeText={change}
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: font.title.fontSize,
    fontVariant: ['tabular-nums'],
    fontWeight: '700',
    letterSpacing: space.sm,
    minHeight: size.button,
    textAlign: 'center',
  },
});
