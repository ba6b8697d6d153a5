import { roomIdOf } from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { confirmRoomDeletion } from '@/components/rooms/confirm-room-deletion';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { StatusLabel } from '@/components/ui/status-label';
import { toastOnSave } from '@/components/ui/toast';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/lib/workspace/hooks';
import { useLocal } from '@/lib/store/hooks';
import type { PendingOp } from '@/lib/store/queue';
import { describeChange, problemOf } from '@/lib/sync/queue-status';
import { liftRefusals } from '@/lib/sync/retry';

export function PendingRow({ op }: { op: PendingOp }): ReactElement {
  const workspace = useWorkspace();
  const { store, sync } = workspace;
  const what = useLocal(({ view }) => describeChange(op.change, view));
  const problem = useLocal(({ record }) => problemOf(op, record));

  async function retry(): Promise<void> {
    if (await toastOnSave(liftRefusals(store, op))) await sync.now();
  }

  async function discard(): Promise<void> {
    if (op.refusal?.code === 'room_limit')
      return void (await confirmRoomDeletion(workspace, roomIdOf(op.change)));
    const agreed = await askToConfirm({
      title: 'Discard this change?',
      message: `“${what}” exists only on this device, and will be lost.`,
      yes: 'Discard',
      destructive: true,
    });
    if (agreed)
      await toastOnSave(
        store.discard(({ id }) => id === op.id),
        'Change discarded',
      );
  }

  return (
    <View role="group" aria-label={what} style={styles.row}>
      <View style={styles.line}>
        <AppText kind="strong" style={styles.words}>
          {what}
        </AppText>
        <StatusLabel tone={problem ? 'red' : 'grey'} label={problem ? 'Sync problem' : 'Waiting'} />
      </View>
      {problem ? (
        <View style={styles.line}>
          <AppText kind="caption" ink="red" style={styles.words}>
            {problem}
          </AppText>
          {op.refusal && <Button small look="bare" label="Discard" onPress={discard} />}
          <Button small look="soft" label="Retry" onPress={retry} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
