import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { color, font, tint, type Tint } from '@/constants/theme';

type Props = TextProps & { kind?: keyof typeof font; ink?: Tint | 'onDark' };

export function AppText({ kind = 'body', ink, style, ...props }: Props): ReactElement {
  const inkColor = ink === 'onDark' ? color.onDark : ink ? tint[ink].ink : color.text;
  return <Text {...props} style={[styles.text, font[kind], { color: inkColor }, style]} />;
}

export function Heading({ children }: { children: string }): ReactElement {
  return (
    <AppText kind="heading" role="heading" aria-level={2}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
