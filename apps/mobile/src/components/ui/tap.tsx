import { useId, type KeyboardEvent, type ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacity } from '@/constants/theme';

import { admitTap } from './double-tap';
import { noteTap } from './toast-place';

export type TapProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** Makes it a link, which a browser can copy or open in a new tab. A plain click is `onPress`. */
  href?: string;
};

function opensElsewhere({ nativeEvent }: GestureResponderEvent): boolean {
  return ['ctrlKey', 'metaKey', 'shiftKey'].some((key) => Reflect.get(nativeEvent, key));
}

/** Anything that can be pressed: a button unless `role` says otherwise. A double tap is one press. */
export function Tap({ style, role: given, onPress, ...props }: TapProps): ReactElement {
  const role = given ?? (props.href ? 'link' : 'button');
  const control = { id: useId(), ticks: role === 'checkbox' };
  // In a browser, Pressable answers to Space only when it is a button.
  const spaceKey = Platform.OS === 'web' &&
    role !== 'button' &&
    role !== 'link' && {
      onKeyDown(event: KeyboardEvent): void {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        onPress();
      },
    };

  function press(event: GestureResponderEvent): void {
    if (Platform.OS === 'web' && props.href) {
      if (opensElsewhere(event)) return;
      event.preventDefault();
    }
    if (!admitTap(event, control)) return;
    noteTap(event, control.ticks);
    onPress();
  }

  return (
    <Pressable
      {...props}
      {...spaceKey}
      role={role}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
