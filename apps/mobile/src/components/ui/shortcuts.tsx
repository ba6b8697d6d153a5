import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardSurface, corner, size, space, tint, type Tint } from '@/constants/theme';

import { AppText } from './app-text';
import { Tap } from './tap';

export type Shortcut = { label: string; icon: LucideIcon; tone: Tint; onPress: () => void };

export function Shortcuts({ shortcuts }: { shortcuts: Shortcut[] }): ReactElement {
  return (
    <View style={styles.shortcuts}>
      {shortcuts.map(({ label, icon: Icon, tone, onPress }) => (
        <Tap key={label} onPress={onPress} style={styles.shortcut}>
          <View aria-hidden style={[styles.icon, { backgroundColor: tint[tone].wash }]}>
            <Icon color={tint[tone].ink} size={22} />
          </View>
          <AppText kind="caption" style={styles.label}>
            {label}
          </AppText>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    ...cardSurface,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  shortcut: { alignItems: 'center', flex: 1, gap: space.xs, paddingHorizontal: space.xs },
  icon: {
    alignItems: 'center',
    borderRadius: corner.control,
    height: size.touch,
    justifyContent: 'center',
    width: size.touch,
  },
  label: { textAlign: 'center' },
});
