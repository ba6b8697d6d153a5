import { longDay, planFinish, today, type SessionKey } from '@qr-attendance/rules';

import { askToConfirm } from '@/components/ui/confirm';
import { showToast, toastOnSave } from '@/components/ui/toast';
import type { Workspace } from '@/lib/workspace/workspace';

/** Says how many will be marked absent, and finishes if the organizer agrees. The day must be loaded. */
export async function confirmFinish(
  { store, actions }: Workspace,
  day: SessionKey,
): Promise<boolean> {
  const missing = planFinish(store.view.in(day.roomId).rollCall(day.date), today()).absent.length;
  const agreed = await askToConfirm({
    title: `Finish ${longDay(day.date)}?`,
    message: `${missing || 'Nobody'} will be marked absent. You can still correct any mark afterwards.`,
    yes: 'Finish',
  });
  if (!agreed || !(await toastOnSave(actions.finish(day)))) return false;
  showToast('Session finished');
  return true;
}
