import type { ReactElement } from 'react';

import { IncompletePanel } from '@/components/sync/incomplete';
import { useComplete } from '@/lib/store/hooks';

/** Says that something is empty or missing only once this device holds everything. */
export function WhenComplete({ children }: { children: ReactElement }): ReactElement {
  return useComplete() ? children : <IncompletePanel />;
}
