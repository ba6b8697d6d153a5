import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { color, inputSurface, space, tint } from '@/constants/theme';

import { Labelled } from './labelled';

type Props<Input extends FieldValues, Output> = TextInputProps & {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
};

export function InputField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
  ...props
}: Props<Input, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <Labelled label={label} hint={hint} error={error?.message}>
          <TextInput
            ref={field.ref}
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholderTextColor={color.quietText}
            value={field.value ?? ''}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            style={[
              styles.input,
              props.multiline && styles.multiline,
              error && styles.invalid,
              style,
            ]}
            {...props}
          />
        </Labelled>
      )}
    />
  );
}

const styles = StyleSheet.create({
  input: inputSurface,
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: tint.red.ink },
});
