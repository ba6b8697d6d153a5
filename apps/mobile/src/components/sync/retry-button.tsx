import { useState, type ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { showToast, toastOnSave } from '@/components/ui/toast';
import { NO_CONNECTION } from '@/lib/api/call-error';
import { liftRefusals } from '@/lib/sync/refusals';
import { useWorkspace } from '@/lib/workspace/hooks';

type Props = Pick<ButtonProps, 'small' | 'look'> & {
  /** Whose refused changes to send again. Without it, every room's. */
  roomId?: string;
};

/** Syncs at once, and says how it went. */
export function RetryButton({ roomId, ...button }: Props): ReactElement {
  const { store, sync } = useWorkspace();
  const [busy, setBusy] = useState(false);

  function tellOutcome(synced: boolean): void {
    const { connected, signedIn } = sync.activity.getState();
    const obstacle = connected ? store.record.lastError : NO_CONNECTION;
    const detail = signedIn ? (obstacle ?? undefined) : 'Sign in again to sync';
    if (!synced) showToast('Not synced', { tone: 'red', detail });
    else if (store.queue.refusedCount > 0) showToast('Still refused', { tone: 'red' });
    else showToast('Synced');
  }

  async function retry(): Promise<void> {
    setBusy(true);
    if (await toastOnSave(liftRefusals(store, roomId))) tellOutcome(await sync.retry());
    setBusy(false);
  }

  return <Button look="soft" {...button} label="Retry" busy={busy} onPress={retry} />;
}
