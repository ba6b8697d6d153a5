import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { color, corner, size, space, tint } from '@/constants/theme';

import { AppText } from './app-text';
import { Tap, type TapProps } from './tap';

const LOOKS = {
  solid: { wash: color.brand, ink: color.onDark },
  soft: tint.blue,
  danger: tint.red,
  bare: { wash: 'transparent', ink: tint.blue.ink },
};

export type ButtonProps = Omit<TapProps, 'children'> & {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  busy?: boolean;
  /** For use inside a row or a notice. */
  small?: boolean;
};

export function Button({
  label,
  look = 'solid',
  icon: Icon,
  busy,
  small,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { wash, ink } = LOOKS[look];
  return (
    <Tap
      {...props}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, small && styles.small, { backgroundColor: wash }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Icon && <Icon aria-hidden color={ink} size={20} />
      )}
      <AppText kind={small ? 'label' : 'strong'} style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </Tap>
  );
}

type IconButtonProps = Omit<TapProps, 'children'> & {
  label: string;
  icon: LucideIcon;
  onDark?: boolean;
};

export function IconButton({
  label,
  icon: Icon,
  onDark,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Tap {...props} aria-label={label} style={[styles.icon, onDark && styles.iconOnDark, style]}>
      <Icon aria-hidden color={onDark ? color.onDark : color.text} size={20} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: corner.control,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    minHeight: size.button,
    paddingHorizontal: space.lg,
  },
  small: { minHeight: size.touch, paddingHorizontal: space.md },
  label: { flexShrink: 1, fontWeight: '700', textAlign: 'center' },
  icon: {
    alignItems: 'center',
    backgroundColor: color.card,
    borderColor: color.hairline,
    borderRadius: corner.round,
    borderWidth: 1,
    height: size.touch,
    justifyContent: 'center',
    width: size.touch,
  },
  iconOnDark: { backgroundColor: color.scrim, borderColor: color.outline },
});
