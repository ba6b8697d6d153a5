import { useTabTrigger } from 'expo-router/ui';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Tap } from '@/components/ui/tap';
import { useWide } from '@/components/ui/use-wide';
import { color, size, space, tint } from '@/constants/theme';

type Props = { name: string; label: string; icon: LucideIcon };

export function RoomTabButton({ name, label, icon: Icon }: Props): ReactElement {
  const wide = useWide();
  // TabTrigger's own press handler fails on a key press in a browser.
  const { switchTab, trigger } = useTabTrigger({ name });
  const isFocused = Boolean(trigger?.isFocused);
  const ink = isFocused ? 'blue' : 'grey';
  return (
    <Tap
      role="tab"
      aria-selected={isFocused}
      onPress={() => switchTab(name, {})}
      style={[styles.tab, wide ? styles.above : styles.below, isFocused && styles.chosen]}
    >
      <Icon aria-hidden color={tint[ink].ink} size={20} />
      <AppText kind="label" ink={ink}>
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tab: {
    alignItems: 'center',
    borderColor: 'transparent',
    justifyContent: 'center',
    minHeight: size.button + space.xs,
  },
  above: { borderBottomWidth: 2, flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xl },
  below: { borderTopWidth: 2, flex: 1, gap: 2 },
  chosen: { borderColor: color.brand },
});
