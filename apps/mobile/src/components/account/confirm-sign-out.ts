import { readableAddress } from '@qr-attendance/rules';

import { askToConfirm } from '@/components/ui/confirm';
import { toastOnSave } from '@/components/ui/toast';
import { signOut } from '@/lib/account/account-calls';
import { waitingLabel } from '@/lib/sync/queue-status';
import type { SignedIn } from '@/lib/workspace/hooks';

/** Signs out, after a warning if anything waits to sync or the way back in is in doubt. */
export async function confirmSignOut({ user, workspace }: SignedIn): Promise<void> {
  const waiting = waitingLabel(workspace.store.queue);
  const warnings = [
    waiting &&
      'What is waiting stays on this device only. It is sent the next time you sign in to this account here.',
    !user.emailVerified &&
      `${readableAddress(user.email)} is not confirmed. If it is wrong, a forgotten password could not be reset.`,
  ].filter(Boolean);
  const agreed =
    warnings.length === 0 ||
    (await askToConfirm({
      title: `Sign out with ${waiting ?? 'an unconfirmed address'}?`,
      message: warnings.join('\n\n'),
      yes: 'Sign out anyway',
      destructive: true,
    }));
  if (agreed) await toastOnSave(signOut());
}
