import type { Room } from '@qr-attendance/rules';
import { createContext, use } from 'react';

export const RoomContext = createContext<Room | null>(null);

/** The room that the current screen belongs to. */
export function useRoom(): Room {
  const room = use(RoomContext);
  if (!room) throw new Error('This screen needs a room');
  return room;
}
