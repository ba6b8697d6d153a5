import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { refreshUser } from '@/lib/account/account-calls';
import { useUpkeep } from '@/lib/account/hooks';
import { useWorkspace } from '@/lib/workspace/hooks';
import { useSyncActivity } from '@/lib/sync/hooks';

// The screens that show the plan or the confirmation, and how often each asks again.
const REFRESH_MS: Record<string, number | undefined> = { '/': 30_000, '/account': 10_000 };

/** Keeps the cached user fresh. It runs again on each return to the foreground or the network. */
export function UserRefresh(): null {
  const workspace = useWorkspace();
  useUpkeep();
  const interval = REFRESH_MS[usePathname()];
  const inTouch = useSyncActivity(
    ({ connected, foreground, signedIn }) => connected && foreground && signedIn,
  );

  useEffect(() => {
    if (!inTouch || !interval) return;
    // On a failure the cached user stands.
    const refresh = (): void => void refreshUser(workspace).catch(() => {});
    refresh();
    const timer = setInterval(refresh, interval);
    return () => clearInterval(timer);
  }, [workspace, interval, inTouch]);
  return null;
}
