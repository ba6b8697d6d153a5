import { readableAddress } from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { Notice } from '@/components/ui/notice';
import { toastOnSave } from '@/components/ui/toast';
import { useClosedCopies } from '@/lib/account/hooks';
import type { KeptCopy } from '@/lib/account/leftovers';
import { dismissDeletionNews, eraseCopy, leftoverState } from '@/lib/account/upkeep';

export function roomNames({ rooms }: KeptCopy): string {
  return rooms.map((name) => `“${name}”`).join(', ');
}

export async function confirmCopyErasure(copy: KeptCopy): Promise<void> {
  const loss =
    copy.status === 'unknown'
      ? `The server does not have ${roomNames(copy)}. Unless another device does, the attendance is gone for good and the printed cards stop working.`
      : 'Whatever the server lacks, such as marks that were waiting to sync, is gone for good.';
  const agreed = await askToConfirm({
    title: 'Erase these rooms from this device?',
    message: loss,
    yes: 'Erase',
    destructive: true,
  });
  if (agreed) await toastOnSave(eraseCopy(copy), 'Erased from this device');
}

export function DeletionNotice(): ReactElement | null {
  if (!useStore(leftoverState).deletedElsewhere) return null;
  return (
    <Notice
      role="alert"
      tone="amber"
      title="The account was deleted"
      detail="Its rooms and attendance have been erased from this device too."
    >
      <Button small look="bare" label="OK" onPress={() => toastOnSave(dismissDeletionNews())} />
    </Notice>
  );
}

function describeCopy({ email, status }: KeptCopy): { title: string; detail: string } {
  const address = readableAddress(email);
  return status === 'unknown'
    ? {
        title: `The server has lost the account of ${address}`,
        detail:
          'This device may hold the only copy of its rooms. Create an account with that address to send them back.',
      }
    : {
        title: `This device keeps the rooms of ${address}`,
        detail:
          'They stay until the server is known to have them all. Signing in to that account sends what it lacks.',
      };
}

/** Tells someone who is signed out what this device still holds, and lets them erase it. */
export function KeptCopies(): ReactElement[] {
  return useClosedCopies().map((copy) => (
    <Notice
      key={copy.userId}
      tone={copy.status === 'unknown' ? 'amber' : 'grey'}
      {...describeCopy(copy)}
    >
      <Button small look="bare" label="Erase" onPress={() => confirmCopyErasure(copy)} />
    </Notice>
  ));
}
