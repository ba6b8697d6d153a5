import { displayName, roomIdOf, shortDay, type Change } from '@qr-attendance/rules';

import { plural } from '../plural';
import type { AccountView } from '../store/account-view';
import type { LocalState } from '../store/local-store';
import type { PendingOp, Queue } from '../store/queue';
import type { SyncRecord } from '../store/sync-record';

const TRIES_BEFORE_PROBLEM = 10;

export function waitingLabel({ markCount, size }: Queue): string | null {
  if (markCount > 0) return `${markCount} waiting to sync`;
  return size > 0 ? `${plural(size, 'change')} waiting to sync` : null;
}

/** Why the op is a "Sync problem", or null while it merely waits. */
export function problemOf(op: PendingOp, { failedTries, lastError }: SyncRecord): string | null {
  if (op.refusal?.code === 'unknown_room') return 'Its room has not reached the server';
  if (op.refusal) return op.refusal.message;
  return failedTries - op.triesBefore >= TRIES_BEFORE_PROBLEM ? lastError : null;
}

export function hasProblem({ queue, record }: LocalState): boolean {
  const oldest = queue.oldest();
  return (
    queue.refusedCount + queue.unreadable.length > 0 || Boolean(oldest && problemOf(oldest, record))
  );
}

/** A change in the organizer's words: "Ana Lima, present, 5 Jan". */
export function describeChange(change: Change, view: AccountView): string {
  const { entity, row } = change;
  const { room, people } = view.in(roomIdOf(change));
  if (entity === 'room') return row.deletedAt ? 'A deleted room' : `Room ${row.name}`;
  const roomName = room?.name ?? '…';
  if (entity === 'participant')
    return `${displayName(people.get(row.id))}, participant of ${roomName}`;
  const day = shortDay(row.date);
  if (entity === 'session')
    return `${roomName}, session ${row.status === 'open' ? 'started' : 'finished'}, ${day}`;
  const name = displayName(people.get(row.participantId));
  return entity === 'mark'
    ? `${name}, ${row.status}, ${day}`
    : `${name}, corrected to ${row.to}, ${day}`;
}
