import { timeSeenFrom } from '@qr-attendance/rules';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';

import { DamagedEntries } from '@/components/sync/damaged-entries';
import { LINK_LOOKS } from '@/components/sync/link-look';
import { RetryButton } from '@/components/sync/retry-button';
import { SyncNotices } from '@/components/sync/sync-notices';
import { WaitingRow } from '@/components/sync/waiting-row';
import { Notice } from '@/components/ui/notice';
import { ListPage } from '@/components/ui/page';
import { MessagePanel } from '@/components/ui/panel';
import { NO_CONNECTION } from '@/lib/api/call-error';
import { useLocal } from '@/lib/store/hooks';
import { useSyncStatus } from '@/lib/sync/hooks';
import { waitingItems, waitingTitle } from '@/lib/sync/queue-status';
import { useToday } from '@/lib/use-today';
import { useWorkspace } from '@/lib/workspace/hooks';

export default function SyncStatusScreen(): ReactElement {
  const { sync } = useWorkspace();
  const today = useToday();
  const items = waitingItems(useLocal(({ queue }) => queue.waiting()));
  const lastSyncedAt = useLocal(({ record }) => record.lastSyncedAt);
  const allKept = useLocal(
    ({ queue, alerts }) =>
      queue.unreadable.length === 0 && !alerts.some(({ kind }) => kind === 'room_gone'),
  );
  const { link, sentence, advice } = useSyncStatus();
  return (
    <ListPage
      narrow
      overline="Sync"
      title={waitingTitle(items)}
      subtitle={
        lastSyncedAt ? `Last synced ${timeSeenFrom(today, lastSyncedAt)}` : 'Not synced yet'
      }
      closeTo="/"
      onRefresh={() => sync.retry()}
      items={items}
      keyOf={(item) => item.subject}
      renderRow={(item) => <WaitingRow item={item} />}
      empty={
        allKept ? (
          <MessagePanel
            icon={CloudCheck}
            ink="green"
            title="Every change made here is on the server"
          />
        ) : undefined
      }
    >
      <SyncNotices />
      {link === 'offline' && (
        <Notice {...LINK_LOOKS.offline} title={NO_CONNECTION} detail="Syncing resumes by itself." />
      )}
      {link === 'failing' && (
        <Notice {...LINK_LOOKS.failing} title={sentence} detail={advice}>
          <RetryButton small look="bare" />
        </Notice>
      )}
      {link === 'loading' && <Notice {...LINK_LOOKS.loading} title={sentence} />}
      <DamagedEntries />
    </ListPage>
  );
}
