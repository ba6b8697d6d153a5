import type { ReactElement } from 'react';

import { RoomEditor } from '@/components/rooms/room-editor';

export default function NewRoomScreen(): ReactElement {
  return <RoomEditor />;
}
