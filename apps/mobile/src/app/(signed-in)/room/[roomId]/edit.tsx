import type { ReactElement } from 'react';

import { useRoom } from '@/components/rooms/hooks';
import { RoomEditor } from '@/components/rooms/room-editor';

export default function EditRoomScreen(): ReactElement {
  return <RoomEditor room={useRoom()} />;
}
