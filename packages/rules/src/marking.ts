import * as z from 'zod';

import {
  decisionsOf,
  isAmong,
  markOf,
  reissued,
  shownMark,
  standingDecisions,
  takeBack,
} from './decisions';
import { openingOf, type RollCall } from './roll-call';
import { rowSchemas, type Change, type Decision, type Mark } from './rows';
import { isFarAhead, later, stampAfter } from './stamps';

/** What one action did to one person's mark, which is all that its Undo needs. */
export const markChange = rowSchemas.correction
  .pick({ roomId: true, date: true, participantId: true, from: true, to: true })
  .extend({ added: z.array(rowSchemas.decision), removed: z.array(rowSchemas.decision) });
export type MarkChange = z.output<typeof markChange>;

/** What an action means to do to a mark. `undoing` is for one that takes an earlier action back. */
export type Intent = { added: Decision[]; removed: Decision[]; undoing?: boolean };

/** Null when the person already has that status. */
export function intentToMark(
  { marks, histories }: RollCall,
  participantId: string,
  { status, method }: Pick<Decision, 'status' | 'method'>,
  now: number,
): Intent | null {
  if (marks.get(participantId)?.status === status) return null;
  const history = histories.get(participantId);
  // The server would refuse a stamp that beat such a one, so it is taken back instead.
  const cannotBeBeaten = ({ updatedAt }: Decision): boolean => isFarAhead(updatedAt, now);
  const beaten = decisionsOf(history).filter((decision) => !cannotBeBeaten(decision));
  const updatedAt = stampAfter(now, beaten.map((each) => each.updatedAt).reduce(later, ''));
  return {
    added: [{ status, method, markedAt: stampAfter(now), updatedAt }],
    removed: standingDecisions(history).filter(cannotBeBeaten),
  };
}

/** A tap on a row. While the session is open, a second tap takes a tick back. */
export function intentToToggle(call: RollCall, participantId: string, now: number): Intent | null {
  const shown = call.marks.get(participantId);
  if (shown?.status === 'present' && shown.method === 'manual' && call.session?.status === 'open')
    return { added: [], removed: decisionsOf(shown).slice(0, 1), undoing: true };
  const status = shown?.status === 'present' ? 'absent' : 'present';
  return intentToMark(call, participantId, { status, method: 'manual' }, now);
}

export function intentToClear({ marks, histories }: RollCall, id: string): Intent | null {
  return marks.has(id) ? { added: [], removed: standingDecisions(histories.get(id)) } : null;
}

/** Null once the change has been undone or taken back, here or on another device. */
export function intentToUndo(history: Mark | undefined, change: MarkChange): Intent | null {
  const standing = standingDecisions(history);
  const removed = change.added.filter((decision) => isAmong(standing, decision));
  if (change.added.length > 0)
    return removed.length > 0 ? { added: [], removed, undoing: true } : null;
  const isBack = (gone: Decision): boolean =>
    standing.some((each) => each.updatedAt === gone.updatedAt && each.status === gone.status);
  if (change.removed.every(isBack)) return null;
  const added = change.removed.map((decision) => reissued(decision, history));
  return { added, removed: [], undoing: true };
}

/** What an intent writes: the mark, with its session if it is the first, and its one correction. */
export function carryOut(
  call: RollCall,
  participantId: string,
  { added, removed, undoing }: Intent,
  now: number,
  newId: () => string,
): { changes: Change[]; change: MarkChange } {
  const key = { roomId: call.roomId, date: call.date, participantId };
  const decisions = [...added, ...removed.map(takeBack)];
  const after = markOf(key, [...decisionsOf(call.histories.get(participantId)), ...decisions]);
  const from = call.marks.get(participantId)?.status ?? null;
  const to = shownMark(after, call.people.get(participantId))?.status ?? null;
  const changes = openingOf(call, now);
  changes.push({ entity: 'mark', row: markOf(key, decisions) });

  const logged = call.corrections.get(participantId) ?? [];
  const untouched = call.session?.status !== 'finished' && logged.length === 0;
  const firstMarkOrItsUndo = untouched && (from === null || (undoing && to === null));
  if (from !== to && !firstMarkOrItsUndo) {
    const earlierStamps = logged.map(({ at }) => at).filter((at) => !isFarAhead(at, now));
    const at = stampAfter(now, earlierStamps.reduce(later, ''));
    const row = { id: newId(), ...key, from, to, at, step: logged.length };
    changes.push({ entity: 'correction', row });
  }
  return { changes, change: { ...key, from, to, added, removed } };
}
