import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Table from 'lucide-react-native/icons/table';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRoom } from '@/components/rooms/room-context';
import { RoomTabButton } from '@/components/rooms/room-tab-button';
import { useWide } from '@/components/ui/use-wide';
import { color } from '@/constants/theme';

export default function RoomTabsLayout(): ReactElement {
  const { id } = useRoom();
  const wide = useWide();
  return (
    <Tabs style={[styles.fill, !wide && styles.barAtFoot]}>
      <TabList style={styles.hidden}>
        <TabTrigger name="participants" href={`/room/${id}`} />
        <TabTrigger name="sessions" href={`/room/${id}/sessions`} />
        <TabTrigger name="report" href={`/room/${id}/report`} />
      </TabList>
      <View role="tablist" style={[styles.bar, wide ? styles.above : styles.below]}>
        <RoomTabButton name="participants" label="Participants" icon={Users} />
        <RoomTabButton name="sessions" label="Sessions" icon={CalendarDays} />
        <RoomTabButton name="report" label="Report" icon={Table} />
      </View>
      <TabSlot style={styles.fill} />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  fill: { flexBasis: 0, flexGrow: 1, flexShrink: 1 },
  hidden: { display: 'none' },
  barAtFoot: { flexDirection: 'column-reverse' },
  bar: { backgroundColor: color.card, borderColor: color.hairline, flexDirection: 'row' },
  above: { borderBottomWidth: 1 },
  below: { borderTopWidth: 1 },
});
