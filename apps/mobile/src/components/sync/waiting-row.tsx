import { isRoomDeletion, roomIdOf } from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { confirmRoomDeletion } from '@/components/rooms/confirm-room-deletion';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { StatusLabel } from '@/components/ui/status-label';
import { toastOnSave } from '@/components/ui/toast';
import { space } from '@/constants/theme';
import { plural } from '@/lib/plural';
import { useLocal } from '@/lib/store/hooks';
import type { PendingOp } from '@/lib/store/queue';
import { useSyncActivity } from '@/lib/sync/hooks';
import { describeChange, problemOf, waitingItems, type WaitingItem } from '@/lib/sync/queue-status';
import { opsDiscardedWith } from '@/lib/sync/refusals';
import { useWorkspace } from '@/lib/workspace/hooks';
import type { Workspace } from '@/lib/workspace/workspace';

import { RetryButton } from './retry-button';

async function confirmDiscard(workspace: Workspace, op: PendingOp, what: string): Promise<void> {
  const { store } = workspace;
  if (op.refusal?.code === 'room_limit')
    return void (await confirmRoomDeletion(workspace, roomIdOf(op.change)));
  const ops = await opsDiscardedWith(store, op);
  const marks = waitingItems(ops).length - 1;
  const agreed = await askToConfirm({
    title: 'Discard this change?',
    message: `“${what}” exists only on this device, and will be lost${marks > 0 ? ` with ${plural(marks, 'mark')}` : ''}.`,
    yes: 'Discard',
    destructive: true,
  });
  if (!agreed) return;
  const ids = new Set(ops.map(({ id }) => id));
  await toastOnSave(
    store.discard(({ id }) => ids.has(id)),
    'Change discarded',
  );
}

export function WaitingRow({ item: { lead, oldest } }: { item: WaitingItem }): ReactElement {
  const workspace = useWorkspace();
  const roomId = roomIdOf(lead.change);
  const what = useLocal(({ view }) => describeChange(lead.change, view));
  const problem = useLocal(({ record }) => problemOf(lead.refusal ? lead : oldest, record));
  const asked = useLocal(
    ({ alerts }) => isRoomDeletion(lead.change) && alerts.some((alert) => alert.roomId === roomId),
  );
  const signedIn = useSyncActivity((activity) => activity.signedIn);
  const waiting = asked ? 'Answer above' : signedIn ? 'Waiting' : 'Sign in to send';
  return (
    <View role="group" aria-label={what} style={styles.row}>
      <View style={styles.line}>
        <AppText kind="strong" style={styles.words}>
          {what}
        </AppText>
        <StatusLabel tone={problem ? 'red' : 'grey'} label={problem ? 'Sync problem' : waiting} />
      </View>
      {problem ? (
        <>
          <AppText kind="caption" ink="red">
            {problem}
          </AppText>
          <View style={[styles.line, styles.buttons]}>
            {lead.refusal && (
              <Button
                small
                look="bare"
                label="Discard"
                onPress={() => confirmDiscard(workspace, lead, what)}
              />
            )}
            <RetryButton small roomId={roomId} />
          </View>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
  buttons: { justifyContent: 'flex-end' },
  words: { flex: 1 },
});
