import {
  participantForm,
  searchPeople,
  type MarkChange,
  type ParticipantForm,
  type SessionKey,
} from '@qr-attendance/rules';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { showToast, toastOnSave } from '@/components/ui/toast';
import { useInRoom } from '@/lib/store/hooks';
import { useWorkspace } from '@/lib/workspace/hooks';
import type { Workspace } from '@/lib/workspace/workspace';

async function undoWalkIn({ store, actions }: Workspace, change: MarkChange): Promise<void> {
  const { roomId, date, participantId } = change;
  await actions.undo(change);
  // If another door has marked them meanwhile, they are no mistake.
  if (!store.view.day({ roomId, date })?.marks.has(participantId))
    await actions.deleteParticipant(roomId, participantId);
}

async function addWalkIn(
  workspace: Workspace,
  day: SessionKey,
  form: ParticipantForm,
): Promise<void> {
  const { actions } = workspace;
  const participantId = await actions.addParticipant(day.roomId, form);
  const change = await actions.mark({ ...day, participantId }, 'present', 'manual');
  const undo = (): void =>
    void (change && toastOnSave(undoWalkIn(workspace, change), `${form.name} removed`));
  showToast(`${form.name} added and marked present`, { action: { label: 'Undo', onPress: undo } });
}

type Props = { day: SessionKey; query: string; onAdded: () => void };

/** In place of a search's matches when there are none. Short, to fit above a keyboard. */
export function WalkInPanel({ day, query, onAdded }: Props): ReactElement {
  const workspace = useWorkspace();
  const [busy, setBusy] = useState(false);
  const inactive = useInRoom(day.roomId, (room) =>
    searchPeople(room.participants(), query).find(({ active }) => !active),
  );
  const name = query.trim().replace(/\s+/g, ' ');
  const { data: form, error } = participantForm.safeParse({ name, externalId: '', notes: '' });

  async function add(person: ParticipantForm): Promise<void> {
    setBusy(true);
    if (await toastOnSave(addWalkIn(workspace, day, person))) onAdded();
    setBusy(false);
  }

  const explanation = inactive
    ? `${inactive.name} is inactive. Reactivate them under Participants, or add someone new.`
    : 'Nobody matches on this device.';
  return (
    <Panel>
      {form && (
        <Button
          icon={UserPlus}
          label={`Add “${name}” and mark present`}
          busy={busy}
          onPress={() => add(form)}
        />
      )}
      <AppText kind="caption" ink={error ? 'red' : 'grey'}>
        {error?.issues[0].message ?? explanation}
      </AppText>
    </Panel>
  );
}
