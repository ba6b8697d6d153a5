import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { useSyncActivity } from '@/lib/sync/hooks';

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A browser lets go of the lock when the page is hidden, so it is taken again on each return. */
export function KeepAwake(): ReactElement | null {
  return useSyncActivity(({ foreground }) => foreground) ? <WakeLock /> : null;
}
