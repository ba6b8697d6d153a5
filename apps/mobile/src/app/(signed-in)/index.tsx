import { ROOM_LIMIT_MESSAGE } from '@qr-attendance/rules';
import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmReminder } from '@/components/account/confirm-reminder';
import { LastCopyNotice } from '@/components/account/last-copy-notice';
import { OfflineReadyNotice } from '@/components/launch/offline-ready-notice';
import { RoomRow } from '@/components/rooms/room-row';
import { useCanAddRoom } from '@/components/rooms/hooks';
import { WhenComplete } from '@/components/shell/when-complete';
import { SyncBanners } from '@/components/sync/sync-banners';
import { AppText } from '@/components/ui/app-text';
import { Button, IconButton } from '@/components/ui/button';
import { ListPage } from '@/components/ui/page';
import { MessagePanel } from '@/components/ui/panel';
import { useWide } from '@/components/ui/use-wide';
import { space } from '@/constants/theme';
import { useSignedIn } from '@/lib/workspace/hooks';
import { useLocal } from '@/lib/store/hooks';

export default function RoomsScreen(): ReactElement {
  const { user, workspace } = useSignedIn();
  const wide = useWide();
  const rooms = useLocal(({ view }) => view.rooms());
  const canAdd = useCanAddRoom();
  return (
    <ListPage
      overline="QR Attendance"
      title="Rooms"
      subtitle={user.name}
      aside={
        !wide && (
          <IconButton
            label="My account"
            icon={CircleUser}
            onPress={() => router.push('/account')}
          />
        )
      }
      onRefresh={() => workspace.sync.now()}
      columns={['Room', 'Participants and sessions']}
      items={rooms}
      keyOf={(room) => room.id}
      renderRow={(room) => <RoomRow room={room} />}
      empty={
        <WhenComplete>
          <MessagePanel
            icon={Users}
            title="Create your first room"
            hint="A room is a class, a team or any group that you check in."
          />
        </WhenComplete>
      }
      after={
        <>
          <View style={[styles.adding, wide && styles.addingWide]}>
            <Button
              label="New room"
              icon={Plus}
              disabled={!canAdd}
              onPress={() => router.push('/new-room')}
            />
            {!canAdd && (
              <AppText kind="caption" ink="grey" style={styles.note}>
                {ROOM_LIMIT_MESSAGE}
              </AppText>
            )}
          </View>
          <ConfirmReminder />
          <OfflineReadyNotice />
        </>
      }
    >
      <SyncBanners />
      <LastCopyNotice />
    </ListPage>
  );
}

const styles = StyleSheet.create({
  adding: { gap: space.md },
  addingWide: { alignItems: 'center', flexDirection: 'row' },
  note: { textAlign: 'center' },
});
