import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRoom } from '@/components/rooms/hooks';
import { RoomTabBar } from '@/components/rooms/room-tab-bar';
import { useWide } from '@/components/ui/use-wide';

export default function RoomTabsLayout(): ReactElement {
  const { id } = useRoom();
  const wide = useWide();
  return (
    <Tabs style={styles.fill}>
      <TabList style={styles.hidden}>
        <TabTrigger name="participants" href={`/room/${id}`} />
        <TabTrigger name="sessions" href={`/room/${id}/sessions`} />
        <TabTrigger name="report" href={`/room/${id}/report`} />
      </TabList>
      <TabSlot style={styles.fill} />
      {!wide && <RoomTabBar />}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  fill: { flexBasis: 0, flexGrow: 1, flexShrink: 1 },
  hidden: { display: 'none' },
});
