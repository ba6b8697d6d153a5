import type { TabTriggerSlotProps } from 'expo-router/ui';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useWide } from '@/components/ui/use-wide';
import { color, opacity, size, space, tint } from '@/constants/theme';

type Props = TabTriggerSlotProps & { label: string; icon: LucideIcon };

export function RoomTabButton({ label, icon: Icon, isFocused, onPress }: Props): ReactElement {
  const wide = useWide();
  const ink = isFocused ? 'blue' : 'grey';
  return (
    <Pressable
      role="tab"
      aria-selected={isFocused}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tab,
        wide ? styles.above : styles.below,
        isFocused && styles.chosen,
        pressed && styles.pressed,
      ]}
    >
      <Icon aria-hidden color={tint[ink].ink} size={20} />
      <AppText kind="label" ink={ink}>
        {label}
      </AppText>
    </Pressable>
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
  pressed: { opacity: opacity.pressed },
});
