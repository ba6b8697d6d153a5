import { canAddRoom, type Room } from '@qr-attendance/rules';
import { createContext, use } from 'react';

import { useLocal } from '@/lib/store/hooks';
import { useSignedIn } from '@/lib/workspace/hooks';

export const RoomContext = createContext<Room | null>(null);

/** The room that the current screen belongs to. */
export function useRoom(): Room {
  const room = use(RoomContext);
  if (!room) throw new Error('This screen needs a room');
  return room;
}

export function useCanAddRoom(): boolean {
  const { plan } = useSignedIn().user;
  return useLocal(({ view }) => canAddRoom(plan, view.rooms().length));
}
