import { useSignedIn } from '@/lib/workspace/hooks';
import { CONNECT_TO_CONTINUE } from '@/lib/api/call-error';
import { useSyncActivity } from '@/lib/sync/hooks';

/** Why the server cannot be asked right now, if there is a reason. */
export function useImportBlocker(): string | null {
  const { expired } = useSignedIn();
  const connected = useSyncActivity((activity) => activity.connected);
  if (!connected) return CONNECT_TO_CONTINUE;
  return expired ? 'Sign in again to import' : null;
}
