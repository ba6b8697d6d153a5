import { isRoomDeletion, roomIdOf } from '@qr-attendance/rules';

import type { LocalState } from '../store/local-state';
import type { PendingOp } from '../store/queue';

/** Deletions free a place for new rooms, and a parent must arrive before what is in it. */
function sendingRank({ change }: PendingOp): number {
  if (change.entity === 'room') return isRoomDeletion(change) ? 0 : 1;
  return change.entity === 'participant' ? 2 : 3;
}

/**
 * The ops that may go now, in their order. A room's deletion goes only `afterPull`, straight after
 * a pull has shown that nobody added attendance to it, or once the organizer has been asked. New
 * rooms wait with it, since they may need its place.
 */
export function sendableOps({ queue, alerts }: LocalState, afterPull: boolean): PendingOp[] {
  const inUse = alerts.flatMap((alert) => (alert.kind === 'room_in_use' ? alert.roomId : []));
  const ops = queue
    .waiting()
    .filter(({ change, refusal }) => !refusal && !inUse.includes(roomIdOf(change)))
    .sort((a, b) => sendingRank(a) - sendingRank(b));
  if (afterPull || ops.length === 0 || !isRoomDeletion(ops[0].change)) return ops;
  const held = new Set(
    ops.flatMap(({ change }) => (change.entity === 'room' ? change.row.id : [])),
  );
  return ops.filter(({ change }) => !held.has(roomIdOf(change)));
}

/** Keeps an op that makes the server fail from holding up the others. */
export class Suspects {
  /** Those that failed on their own. They go last, and alone. */
  private readonly ids = new Set<string>();
  private failedThisRun = new Set<string>();
  /** Halved at each failure, until one op is left. */
  private batchLimit = Infinity;

  get failures(): number {
    return this.failedThisRun.size;
  }

  startRun(): void {
    this.failedThisRun = new Set();
    this.batchLimit = Infinity;
  }

  pick(ops: PendingOp[], most: number): PendingOp[] {
    const trusted = ops.filter(({ id }) => !this.ids.has(id));
    if (trusted.length > 0) return trusted.slice(0, Math.min(most, this.batchLimit));
    return ops.filter(({ id }) => !this.failedThisRun.has(id)).slice(0, 1);
  }

  failed(batch: PendingOp[]): void {
    this.batchLimit = batch.length > 1 ? Math.ceil(batch.length / 2) : Infinity;
    if (batch.length > 1) return;
    this.ids.add(batch[0].id);
    this.failedThisRun.add(batch[0].id);
  }

  /** True if a suspect went through, so that the fault was the server's and may be over. */
  accepted(batch: PendingOp[]): boolean {
    const cleared = batch.some(({ id }) => this.ids.has(id));
    if (cleared) this.ids.clear();
    return cleared;
  }
}
