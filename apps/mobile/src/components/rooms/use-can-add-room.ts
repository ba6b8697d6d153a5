import { canAddRoom } from '@qr-attendance/rules';

import { useSignedIn } from '@/lib/workspace/hooks';
import { useLocal } from '@/lib/store/hooks';

export function useCanAddRoom(): boolean {
  const { plan } = useSignedIn().user;
  return useLocal(({ view }) => canAddRoom(plan, view.rooms().length));
}
