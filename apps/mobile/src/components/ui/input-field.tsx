import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, useState, type ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { color, inputSurface, size, space, tint } from '@/constants/theme';

import { IconButton } from './button';
import { Labelled } from './labelled';

type Props<Input extends FieldValues, Output> = TextInputProps & {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
  caution?: string;
};

/** With `secureTextEntry` it has a button that reveals the password. */
export function InputField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  caution,
  style,
  secureTextEntry,
  ...props
}: Props<Input, Output>): ReactElement {
  const [revealed, setRevealed] = useState(false);
  const input = useRef<TextInput>(null);
  function toggleRevealed(): void {
    setRevealed(!revealed);
    input.current?.focus();
  }
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <Labelled label={label} hint={hint} caution={caution} error={error?.message}>
          <View style={styles.box}>
            <TextInput
              secureTextEntry={secureTextEntry && !revealed}
              ref={(node) => {
                input.current = node;
                field.ref(node);
              }}
              aria-label={label}
              aria-invalid={Boolean(error)}
              placeholderTextColor={color.quietText}
              value={field.value ?? ''}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              style={[
                styles.input,
                props.multiline && styles.multiline,
                secureTextEntry && styles.besideEye,
                error && styles.invalid,
                style,
              ]}
              {...props}
            />
            {secureTextEntry && (
              <IconButton
                label={revealed ? 'Hide password' : 'Show password'}
                icon={revealed ? EyeOff : Eye}
                onPress={toggleRevealed}
                style={styles.eye}
              />
            )}
          </View>
        </Labelled>
      )}
    />
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: inputSurface,
  besideEye: { paddingRight: size.input },
  eye: { borderWidth: 0, position: 'absolute', right: 2 },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: tint.red.ink },
});
