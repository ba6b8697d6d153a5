import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import type { Tint } from '@/constants/theme';
import type { LinkState, SyncStatus } from '@/lib/sync/sync-status';

type Look = { tone: Tint; icon: LucideIcon };

export const LINK_LOOKS: Record<LinkState, Look> = {
  signed_out: { tone: 'amber', icon: CloudAlert },
  too_old: { tone: 'amber', icon: CloudAlert },
  offline: { tone: 'grey', icon: CloudOff },
  failing: { tone: 'amber', icon: CloudAlert },
  loading: { tone: 'blue', icon: CloudDownload },
  synced: { tone: 'grey', icon: CloudCheck },
};

/** A problem or what waits, with a sign of whether it can go. Null when there is neither. */
export function queueLook({
  link,
  problem,
  waiting,
}: SyncStatus): (Look & { title: string }) | null {
  if (problem && link !== 'too_old')
    return { tone: 'red', icon: CloudAlert, title: 'Sync problem' };
  if (!waiting) return null;
  if (link === 'synced' || link === 'loading')
    return { tone: 'blue', icon: CloudUpload, title: waiting };
  return { ...LINK_LOOKS[link], ...(link === 'offline' && { tone: 'blue' }), title: waiting };
}

export function openSyncSheet(): void {
  router.push('/sync-status');
}
