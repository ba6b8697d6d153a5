import { useId, type KeyboardEvent, type ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacity } from '@/constants/theme';

import { admitTap } from './double-tap';

export type TapProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

/** Anything that can be pressed: a button unless `role` says otherwise. A double tap is one press. */
export function Tap({ style, role = 'button', onPress, ...props }: TapProps): ReactElement {
  const control = { id: useId(), ticks: role === 'checkbox' };
  // In a browser, Pressable answers to Space only when it is a button.
  const spaceKey = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent): void {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      {...props}
      {...spaceKey}
      role={role}
      onPress={(event) => admitTap(event, control) && onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
