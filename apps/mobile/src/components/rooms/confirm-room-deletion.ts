import { askToConfirm } from '@/components/ui/confirm';
import { toastOnSave } from '@/components/ui/toast';
import type { Workspace } from '@/lib/workspace/workspace';
import { plural } from '@/lib/plural';

/** Says what will be lost, and deletes the room if the organizer agrees. True if it was deleted. */
export async function confirmRoomDeletion(
  { store, actions }: Workspace,
  roomId: string,
): Promise<boolean> {
  const contents = store.view.in(roomId);
  const { room, participantCount } = contents;
  const agreed = await askToConfirm({
    title: `Delete ${room?.name}?`,
    message: `Its ${plural(participantCount, 'participant')} and the attendance of ${plural(contents.sessionList().length, 'session')} will be lost on all your devices. This cannot be undone.`,
    yes: 'Delete',
    destructive: true,
  });
  return agreed && toastOnSave(actions.deleteRoom(roomId), 'Room deleted');
}
