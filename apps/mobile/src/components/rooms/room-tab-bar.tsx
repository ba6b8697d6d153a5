import { useTabTrigger } from 'expo-router/ui';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Table from 'lucide-react-native/icons/table';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Tap } from '@/components/ui/tap';
import { useWide } from '@/components/ui/use-wide';
import { color, size, space, tint } from '@/constants/theme';

type Props = { name: string; label: string; icon: LucideIcon };

function RoomTab({ name, label, icon: Icon }: Props): ReactElement {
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
      <AppText kind="label" ink={ink} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Tap>
  );
}

/** Under the room's name on a wide screen, and at the foot of a phone's. */
export function RoomTabBar(): ReactElement {
  const wide = useWide();
  return (
    <View role="tablist" style={[styles.bar, wide ? styles.underName : styles.atFoot]}>
      <RoomTab name="participants" label="Participants" icon={Users} />
      <RoomTab name="sessions" label="Sessions" icon={CalendarDays} />
      <RoomTab name="report" label="Report" icon={Table} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderColor: color.hairline, flexDirection: 'row' },
  underName: { borderBottomWidth: 1 },
  atFoot: { backgroundColor: color.card, borderTopWidth: 1 },
  tab: {
    alignItems: 'center',
    borderColor: 'transparent',
    justifyContent: 'center',
  },
  above: {
    borderBottomWidth: 2,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
  },
  below: { borderTopWidth: 2, flex: 1, gap: 2, minHeight: size.button + space.xs },
  label: { maxWidth: '100%', paddingHorizontal: space.xs },
  chosen: { borderColor: color.brand },
});
