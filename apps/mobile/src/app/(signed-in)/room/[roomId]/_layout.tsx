import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RoomContext } from '@/components/rooms/hooks';
import { MissingRowPage } from '@/components/shell/missing-page';
import { screenOptions, sheetOptions } from '@/components/shell/screen-options';
import { useInRoom } from '@/lib/store/hooks';

// A sheet opened by a link or a reload closes to its room.
export const unstable_settings = { anchor: '(tabs)' };

export default function RoomLayout(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const room = useInRoom(roomId, (contents) => contents.room);
  if (!room || room.deletedAt) return <MissingRowPage what="room" />;
  return (
    <RoomContext key={room.id} value={room}>
      <Stack screenOptions={{ ...screenOptions, ...sheetOptions }} />
    </RoomContext>
  );
}
