import { displayName, markKeyOf, shortDay, type MarkKey } from '@qr-attendance/rules';
import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { toastOnSave } from '@/components/ui/toast';
import { useSignedIn, useWorkspace } from '@/lib/workspace/hooks';
import { useLocal } from '@/lib/store/hooks';
import { useSyncActivity } from '@/lib/sync/hooks';
import { hasProblem, waitingLabel } from '@/lib/sync/queue-status';

const NAMED_REVERSALS = 5;

type Props = {
  /** Keeps the banner's place when nothing waits, so that rows do not jump under a finger. */
  steady?: boolean;
};

function WaitingBanner({ steady }: Props): ReactElement | null {
  const waiting = useLocal(({ queue }) => waitingLabel(queue));
  const problem = useLocal(hasProblem);
  const connected = useSyncActivity((activity) => activity.connected);
  const open = (): void => router.push('/sync-status');
  if (problem)
    return <Notice tone="red" title="Sync problem" detail={waiting ?? undefined} onPress={open} />;
  if (!waiting)
    return steady ? (
      <Notice tone="grey" icon={CloudCheck} title="Nothing to send" onPress={open} />
    ) : null;
  return (
    <Notice tone="blue" icon={connected ? CloudUpload : CloudOff} title={waiting} onPress={open} />
  );
}

function ReversalBanner(): ReactElement | null {
  const { store } = useWorkspace();
  const shown = useLocal(
    useShallow(({ record }) => record.reversals.slice(0, NAMED_REVERSALS).map(markKeyOf)),
  );
  const names = useLocal(({ record, view }) =>
    record.reversals
      .slice(0, NAMED_REVERSALS)
      .map(
        ({ roomId, date, participantId }) =>
          `${displayName(view.in(roomId).people.get(participantId))} (${shortDay(date)})`,
      )
      .join(', '),
  );
  if (!names) return null;
  const unseen = (key: MarkKey): boolean => !shown.includes(markKeyOf(key));
  const dismiss = (): void =>
    void toastOnSave(
      store.updateRecord(({ reversals }) => ({ reversals: reversals.filter(unseen) })),
    );
  return (
    <Notice
      role="alert"
      tone="amber"
      title="Scanned here, then marked absent on another device"
      detail={names}
    >
      <Button small look="bare" label="OK" onPress={dismiss} />
    </Notice>
  );
}

function PullBanner(): ReactElement | null {
  const progress = useSyncActivity(({ pullProgress, connected }) =>
    connected ? pullProgress : null,
  );
  if (progress === null) return null;
  return (
    <Notice
      tone="blue"
      icon={CloudDownload}
      title={`Loading your rooms: ${Math.floor(progress * 100)}%`}
    />
  );
}

/** Whatever the organizer should know about syncing; nothing when all is well. */
export function SyncBanners({ steady }: Props): ReactElement {
  const { expired } = useSignedIn();
  return (
    <>
      {expired && (
        <Notice
          tone="amber"
          title="Sign in again to sync"
          detail="Attendance is still saved on this device."
          onPress={() => router.push('/sign-in')}
        />
      )}
      <ReversalBanner />
      <PullBanner />
      <WaitingBanner steady={steady} />
    </>
  );
}
