import { ROOM_LIMIT_MESSAGE, roomForm, type Room } from '@qr-attendance/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { InputField } from '@/components/ui/input-field';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { leaveTo } from '@/components/ui/page-heading';
import { Panel } from '@/components/ui/panel';
import { toastOnSave } from '@/components/ui/toast';
import { useEditor } from '@/components/ui/use-editor';
import { useWorkspace } from '@/lib/workspace/hooks';

import { confirmRoomDeletion } from './confirm-room-deletion';
import { useCanAddRoom } from './hooks';

/** Without `room`, it makes a new one. */
export function RoomEditor({ room }: { room?: Room }): ReactElement {
  const workspace = useWorkspace();
  const atLimit = !useCanAddRoom() && !room;
  const parent = room ? (`/room/${room.id}` as const) : '/';
  const { control, saving, saveAndLeave } = useEditor({
    schema: roomForm,
    stored: { name: room?.name ?? '', description: room?.description ?? '' },
    async write(form, changed) {
      const { actions } = workspace;
      if (!room) return toastOnSave(actions.createRoom(form), 'Room saved');
      return !changed || toastOnSave(actions.editRoom(room.id, changed), 'Room saved');
    },
  });

  function save(): void {
    if (!atLimit) saveAndLeave(() => leaveTo(parent));
  }

  async function remove(roomId: string): Promise<void> {
    if (await confirmRoomDeletion(workspace, roomId)) router.dismissTo('/');
  }

  return (
    <Page narrow overline="Room" title={room ? 'Edit room' : 'New room'} closeTo={parent}>
      {atLimit && <Notice tone="amber" title={ROOM_LIMIT_MESSAGE} />}
      <Panel>
        <InputField
          control={control}
          name="name"
          label="Name"
          autoFocus={!room}
          onSubmitEditing={save}
        />
        <InputField
          control={control}
          name="description"
          label="Description"
          hint="Optional"
          multiline
        />
      </Panel>
      <Button label="Save" disabled={atLimit} busy={saving} onPress={save} />
      {room && <Button look="danger" label="Delete" onPress={() => remove(room.id)} />}
    </Page>
  );
}
