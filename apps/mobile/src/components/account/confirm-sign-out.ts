import { askToConfirm } from '@/components/ui/confirm';
import { toastOnSave } from '@/components/ui/toast';
import { signOut } from '@/lib/account/account-calls';
import type { Workspace } from '@/lib/workspace/workspace';
import { waitingLabel } from '@/lib/sync/queue-status';

/** Signs out, after a warning if anything has not reached the server. */
export async function confirmSignOut({ store }: Workspace): Promise<void> {
  const waiting = waitingLabel(store.queue);
  const agreed =
    !waiting ||
    (await askToConfirm({
      title: `Sign out with ${waiting}?`,
      message:
        'What is waiting stays on this device only. It is sent the next time you sign in to this account here.',
      yes: 'Sign out anyway',
      destructive: true,
    }));
  if (agreed) await toastOnSave(signOut());
}
