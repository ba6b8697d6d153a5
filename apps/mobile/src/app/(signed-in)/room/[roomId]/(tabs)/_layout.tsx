import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Table from 'lucide-react-native/icons/table';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRoom } from '@/components/rooms/room-context';
import { RoomTabButton } from '@/components/rooms/room-tab-button';
import { useWide } from '@/components/ui/use-wide';
import { color } from '@/constants/theme';

export default function RoomTabsLayout(): ReactElement {
  const { id } = useRoom();
  const wide = useWide();
  return (
    <Tabs style={[styles.fill, !wide && styles.barAtFoot]}>
      <TabList role="tablist" style={[styles.bar, wide ? styles.above : styles.below]}>
        <TabTrigger asChild name="participants" href={`/room/${id}`}>
          <RoomTabButton label="Participants" icon={Users} />
        </TabTrigger>
        <TabTrigger asChild name="sessions" href={`/room/${id}/sessions`}>
          <RoomTabButton label="Sessions" icon={CalendarDays} />
        </TabTrigger>
        <TabTrigger asChild name="report" href={`/room/${id}/report`}>
          <RoomTabButton label="Report" icon={Table} />
        </TabTrigger>
      </TabList>
      <TabSlot style={styles.fill} />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  fill: { flexBasis: 0, flexGrow: 1, flexShrink: 1 },
  barAtFoot: { flexDirection: 'column-reverse' },
  bar: { backgroundColor: color.card, borderColor: color.hairline, justifyContent: 'flex-start' },
  above: { borderBottomWidth: 1 },
  below: { borderTopWidth: 1 },
});
