import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useSyncStatus } from '@/lib/sync/hooks';
import type { SyncStatus } from '@/lib/sync/sync-status';

import { IncompleteBanner } from './incomplete';
import { LINK_LOOKS, openSyncSheet, queueLook } from './link-look';
import { SyncNotices } from './sync-notices';

function StatusBanner({ status }: { status: SyncStatus }): ReactElement | null {
  const { link, sentence, waiting, complete } = status;
  const stale = complete && link === 'failing' ? sentence : undefined;
  const look = queueLook(status);
  if (look) {
    const detail = look.title === waiting ? stale : (waiting ?? undefined);
    return <Notice {...look} detail={detail} onPress={openSyncSheet} />;
  }
  return stale ? <Notice {...LINK_LOOKS[link]} title={stale} onPress={openSyncSheet} /> : null;
}

/** Whatever the organizer should know about syncing; nothing when all is well. */
export function SyncBanners(): ReactElement {
  const status = useSyncStatus();
  return (
    <>
      <SyncNotices />
      {!status.complete && <IncompleteBanner status={status} />}
      <StatusBanner status={status} />
    </>
  );
}
