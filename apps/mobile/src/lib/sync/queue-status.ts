import { displayName, roomIdOf, shortDay, type Change } from '@qr-attendance/rules';

import { plural } from '../plural';
import type { AccountView } from '../store/account-view';
import type { LocalState } from '../store/local-state';
import type { PendingOp, Queue } from '../store/queue';
import { subjectOf } from '../store/room-ops';
import type { SyncRecord } from '../store/sync-record';

const TRIES_BEFORE_PROBLEM = 10;

const WHAT_TO_DO: Record<string, (message: string) => string> = {
  room_limit: (message) => `${message}. Delete a room, and this one is sent by itself.`,
  unknown_room: () => 'It waits for its room, which is not on the server yet.',
  unknown_participant: () => 'It waits for its participant, who is not on the server yet.',
};

export function waitingLabel({ markCount, subjectCount }: Queue): string | null {
  if (markCount > 0) return `${markCount} waiting to sync`;
  return subjectCount > 0 ? `${plural(subjectCount, 'change')} waiting to sync` : null;
}

/** Why the op is a "Sync problem", or null while it merely waits. */
export function problemOf(op: PendingOp, { failedTries, lastError }: SyncRecord): string | null {
  if (op.refusal) return WHAT_TO_DO[op.refusal.code]?.(op.refusal.message) ?? op.refusal.message;
  return failedTries - op.triesBefore >= TRIES_BEFORE_PROBLEM ? lastError : null;
}

export function hasProblem({ queue, record }: LocalState): boolean {
  const oldest = queue.oldest();
  return (
    queue.refusedCount + queue.unreadable.length > 0 || Boolean(oldest && problemOf(oldest, record))
  );
}

/** The ops that wait for one mark, person, session or room. `lead` is the one to tell of. */
export type WaitingItem = { subject: string; lead: PendingOp; oldest: PendingOp };

/** Refused ones first. A session that merely opens goes with its marks and is not listed. */
export function waitingItems(ops: PendingOp[]): WaitingItem[] {
  const items = new Map<string, WaitingItem>();
  const hasMarks = ops.some(({ change }) => change.entity === 'mark');
  for (const op of ops) {
    const { entity, row } = op.change;
    if (hasMarks && entity === 'session' && row.status === 'open' && !row.deletedAt) continue;
    const subject = subjectOf(op.change);
    const { lead = op, oldest = op } = items.get(subject) ?? {};
    const outranks = entity !== 'correction' && (op.refusal || !lead.refusal);
    items.set(subject, { subject, lead: outranks ? op : lead, oldest });
  }
  const rank = ({ lead }: WaitingItem): number => Number(!lead.refusal);
  return [...items.values()].sort((a, b) => rank(a) - rank(b));
}

/** "3 marks and 1 other change waiting": one for each row of `items`. */
export function waitingTitle(items: WaitingItem[]): string {
  const marks = items.filter(({ lead }) => lead.change.entity === 'mark').length;
  const others = items.length - marks;
  if (marks > 0 && others > 0)
    return `${plural(marks, 'mark')} and ${plural(others, 'other change')} waiting`;
  if (marks > 0) return `${marks} waiting to sync`;
  return others > 0 ? `${plural(others, 'change')} waiting to sync` : 'Nothing waiting';
}

/** A change in the organizer's words: "Ana Lima, present, 5 Jan". */
export function describeChange(change: Change, view: AccountView): string {
  const { entity, row } = change;
  const roomName = view.nameOf(roomIdOf(change));
  const { people } = view.in(roomIdOf(change));
  if (entity === 'room') return row.deletedAt ? `Room ${roomName}, deleted` : `Room ${row.name}`;
  if (entity === 'participant')
    return `${displayName(people.get(row.id))}, participant of ${roomName}`;
  const day = shortDay(row.date);
  if (entity === 'session') {
    const open = row.deletedAt ? 'deleted' : 'started';
    return `${roomName}, session ${row.status === 'open' ? open : 'finished'}, ${day}`;
  }
  const name = displayName(people.get(row.participantId));
  if (entity === 'correction') return `${name}, corrected to ${row.to ?? 'not marked'}, ${day}`;
  return `${name}, ${row.takenBack ? 'mark taken back' : row.status}, ${day}`;
}
