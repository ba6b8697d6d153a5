import type { ReactElement } from 'react';

import { IncompletePanel } from '@/components/sync/incomplete';
import { useLocal } from '@/lib/store/hooks';
import { isComplete } from '@/lib/store/sync-record';

export function useComplete(): boolean {
  return useLocal(({ record }) => isComplete(record));
}

/** Says that something is empty or missing only once this device holds everything. */
export function WhenComplete({ children }: { children: ReactElement }): ReactElement {
  return useComplete() ? children : <IncompletePanel />;
}
