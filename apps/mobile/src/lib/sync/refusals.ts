import { roomIdOf, type OpResult } from '@qr-attendance/rules';

import type { LocalStore } from '../store/local-store';
import type { PendingOp } from '../store/queue';
import { subjectOf } from '../store/room-ops';

export async function noteRefusals(store: LocalStore, results: OpResult[]): Promise<void> {
  const refusals = new Map<string, PendingOp['refusal']>();
  for (const { id, status, code = 'invalid', message = 'The server refused this' } of results)
    if (status !== 200) refusals.set(id, { code, message });
  if (refusals.size === 0) return;
  await store.rewriteQueue((op) =>
    refusals.has(op.id) ? { ...op, refusal: refusals.get(op.id) } : op,
  );
}

/** Makes refused ops sendable again: a whole room's, since one may have waited for another, or all. */
export function liftRefusals(store: LocalStore, roomId?: string): Promise<void> {
  return store.rewriteQueue((op) =>
    op.refusal && (!roomId || roomIdOf(op.change) === roomId) ? { ...op, refusal: undefined } : op,
  );
}

/** All that waits for the op's subject, and for a person whom only this device has, their marks. */
export async function opsDiscardedWith(store: LocalStore, op: PendingOp): Promise<PendingOp[]> {
  const subject = subjectOf(op.change);
  const stored = await store.readServerRows('readRosters');
  const onlyHere =
    op.refusal?.code === 'unknown_room' || !stored.some((each) => subjectOf(each) === subject);
  return store.queue
    .ops()
    .filter(
      ({ change }) =>
        subjectOf(change) === subject ||
        (onlyHere && 'participantId' in change.row && change.row.participantId === subject),
    );
}
