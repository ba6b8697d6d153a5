import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBanners } from '@/components/sync/sync-banners';
import { Button } from '@/components/ui/button';
import { ListPage } from '@/components/ui/page';
import { Shortcuts, type Shortcut } from '@/components/ui/shortcuts';
import { useWide } from '@/components/ui/use-wide';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/lib/workspace/hooks';

import { useRoom } from './room-context';

type Props<Item> = Omit<ComponentProps<typeof ListPage<Item>>, 'title'>;

function RoomActions({ roomId }: { roomId: string }): ReactElement {
  const wide = useWide();
  const shortcuts: Shortcut[] = [
    {
      label: 'Add participant',
      icon: UserPlus,
      tone: 'blue',
      onPress: () => router.push(`/room/${roomId}/participant/new`),
    },
    {
      label: 'Import',
      icon: FileUp,
      tone: 'green',
      onPress: () => router.push(`/room/${roomId}/import`),
    },
    {
      label: 'Print QR sheet',
      icon: Printer,
      tone: 'amber',
      onPress: () => router.push(`/room/${roomId}/print`),
    },
    {
      label: 'Edit room',
      icon: Pencil,
      tone: 'grey',
      onPress: () => router.push(`/room/${roomId}/edit`),
    },
  ];
  return (
    <View style={[styles.actions, wide && styles.inLine]}>
      <Button
        label="Take attendance"
        icon={ScanLine}
        onPress={() => router.push(`/room/${roomId}/scan`)}
      />
      {wide ? (
        shortcuts.map(({ label, icon, onPress }) => (
          <Button key={label} look="soft" label={label} icon={icon} onPress={onPress} />
        ))
      ) : (
        <Shortcuts shortcuts={shortcuts} />
      )}
    </View>
  );
}

/** One tab of Room detail: the room's heading and actions, then the tab's own content. */
export function RoomTabPage<Item>({ children, ...list }: Props<Item>): ReactElement {
  const room = useRoom();
  const { sync } = useWorkspace();
  return (
    <ListPage
      overline="Room"
      title={room.name}
      subtitle={room.description}
      backTo="/"
      onRefresh={() => sync.now()}
      {...list}
    >
      <SyncBanners />
      <RoomActions roomId={room.id} />
      {children}
    </ListPage>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.lg },
  inLine: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
