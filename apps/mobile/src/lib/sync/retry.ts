import { roomIdOf } from '@qr-attendance/rules';

import type { LocalStore } from '../store/local-store';
import type { PendingOp } from '../store/queue';

/** Makes a refused op sendable again, with the rest of its room, which may have waited for it. */
export function liftRefusals(store: LocalStore, retried: PendingOp): Promise<void> {
  const roomId = roomIdOf(retried.change);
  return store.reviseQueue((op) =>
    op.refusal && roomIdOf(op.change) === roomId ? { ...op, refusal: undefined } : op,
  );
}
