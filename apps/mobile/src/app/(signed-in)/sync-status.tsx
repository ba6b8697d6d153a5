import { timeSeenFrom, today } from '@qr-attendance/rules';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { DamagedEntries } from '@/components/sync/damaged-entries';
import { PendingRow } from '@/components/sync/pending-row';
import { Notice } from '@/components/ui/notice';
import { ListPage } from '@/components/ui/page';
import { MessagePanel } from '@/components/ui/panel';
import { useWorkspace } from '@/lib/workspace/hooks';
import { NO_CONNECTION } from '@/lib/api/call-error';
import { useLocal } from '@/lib/store/hooks';
import { useSyncActivity } from '@/lib/sync/hooks';
import { waitingLabel } from '@/lib/sync/queue-status';

export default function SyncStatusScreen(): ReactElement {
  const { sync } = useWorkspace();
  const ops = useLocal(({ queue }) => queue.ops());
  const waiting = useLocal(({ queue }) => waitingLabel(queue));
  const { lastSyncedAt, lastError } = useLocal(({ record }) => record);
  const connected = useSyncActivity((activity) => activity.connected);
  const obstacle = connected ? lastError : NO_CONNECTION;
  return (
    <ListPage
      narrow
      overline="Sync"
      title={waiting ?? 'Nothing waiting'}
      subtitle={
        lastSyncedAt ? `Last synced ${timeSeenFrom(today(), lastSyncedAt)}` : 'Not synced yet'
      }
      closeTo="/"
      onRefresh={() => sync.now()}
      items={ops}
      keyOf={(op) => op.id}
      renderRow={(op) => <PendingRow op={op} />}
      empty={
        <MessagePanel
          icon={CloudCheck}
          ink="green"
          title="Every change made here is on the server"
        />
      }
    >
      {obstacle ? (
        <Notice tone="grey" icon={CloudOff} title={obstacle} detail="Syncing resumes by itself." />
      ) : null}
      <DamagedEntries />
    </ListPage>
  );
}
