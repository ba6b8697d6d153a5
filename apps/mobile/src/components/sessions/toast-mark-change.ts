import type { MarkChange } from '@qr-attendance/rules';

import { showToast, toastOnSave } from '@/components/ui/toast';
import type { Workspace } from '@/lib/workspace/workspace';

function nameIn({ store }: Workspace, { roomId, participantId }: MarkChange): string {
  return store.view.in(roomId).distinctName(participantId);
}

async function whenSaved(saving: Promise<MarkChange | null>): Promise<MarkChange | null | false> {
  return (await toastOnSave(saving)) && saving;
}

/** Takes a change back, and says how the person stands now. */
export async function undoMarkChange(workspace: Workspace, change: MarkChange): Promise<void> {
  const undone = await whenSaved(workspace.actions.undo(change));
  if (undone) showToast(`Undone: ${nameIn(workspace, undone)} is ${undone.to ?? 'not marked'}`);
  else if (undone === null) showToast('That was already taken back', { tone: 'amber' });
}

/** Once a change of a mark is saved, says so and offers Undo. */
export async function toastMarkChange(
  workspace: Workspace,
  saving: Promise<MarkChange | null>,
): Promise<void> {
  const change = await whenSaved(saving);
  if (!change) return;
  const name = nameIn(workspace, change);
  const title =
    change.added.length > 0
      ? `${name} marked ${change.to}`
      : `${name} is ${change.to ?? 'not marked'}`;
  showToast(title, { action: { label: 'Undo', onPress: () => undoMarkChange(workspace, change) } });
}
