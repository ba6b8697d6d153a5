import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { Notice } from '@/components/ui/notice';
import { toastOnSave } from '@/components/ui/toast';
import { useWorkspace } from '@/lib/workspace/hooks';
import { plural } from '@/lib/plural';
import { useLocal } from '@/lib/store/hooks';

export function DamagedEntries(): ReactElement | null {
  const { store } = useWorkspace();
  const keys = useLocal(({ queue }) => queue.unreadable);
  if (keys.length === 0) return null;
  const count = plural(keys.length, 'saved change');

  async function discard(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Discard ${count}?`,
      message:
        'What is left of them will be lost. Check your latest sessions and mark again anyone who is missing.',
      yes: 'Discard',
      destructive: true,
    });
    if (agreed)
      await toastOnSave(
        store.discard(() => false, keys),
        'Discarded',
      );
  }

  return (
    <Notice
      tone="red"
      title="Sync problem"
      detail={`${count} got damaged on this device and cannot be read.`}
    >
      <Button small look="bare" label="Discard" onPress={discard} />
    </Notice>
  );
}
