import { counts, markOf, reissued, standingDecisions, takeBack } from './decisions';
import { expectedOn } from './membership';
import { finishOf } from './merge';
import { compareByName } from './names';
import type { Change, Correction, Mark, Participant, Session, SessionKey } from './rows';
import { later, NOBODY_SEEN, stampAfter } from './stamps';

/** All that a device knows of one day. The maps are by participant id. */
export type RollCall = SessionKey & {
  /** Also when it was deleted, or has no mark left. */
  session: Session | undefined;
  people: ReadonlyMap<string, Participant>;
  /** The marks that show. */
  marks: ReadonlyMap<string, Mark>;
  /** Every decision, taken back or not. */
  histories: ReadonlyMap<string, Mark>;
  /** Those that were not taken back. */
  corrections: ReadonlyMap<string, Correction[]>;
};

/** A day exists while it is finished or has a mark. */
export function dayExists(session: Session | undefined, markCount: number): boolean {
  return session !== undefined && (session.status === 'finished' || markCount > 0);
}

/** The session that a first mark or a correction creates. */
export function openSession({ roomId, date }: SessionKey, at: string): Session {
  return { roomId, date, status: 'open', createdAt: at, updatedAt: at };
}

export function openingOf(call: RollCall, now: number): Change[] {
  return call.session ? [] : [{ entity: 'session', row: openSession(call, stampAfter(now)) }];
}

function finishing(call: RollCall, now: number): Change {
  const session = call.session ?? openSession(call, stampAfter(now));
  const updatedAt = stampAfter(now, later(session.updatedAt, session.deletedAt ?? ''));
  return { entity: 'session', row: { ...session, status: 'finished', updatedAt } };
}

/** Whom Finish would mark absent, and which active people it would leave without a mark. */
export function planFinish(
  { date, session, people, marks, corrections }: RollCall,
  today: string,
): { absent: Participant[]; leftOut: Participant[] } {
  const again = session?.status === 'finished';
  const expected = again && date < today ? new Set() : expectedOn(people.values(), date);
  // Finishing once more, for a latecomer, must not undo a Clear mark.
  const isAbsent = ({ id }: Participant): boolean =>
    expected.has(id) && !(again && corrections.has(id));
  const unmarked = [...people.values()].filter(({ id }) => !marks.has(id)).sort(compareByName);
  return {
    absent: unmarked.filter(isAbsent),
    leftOut: unmarked.filter((person) => person.active && !isAbsent(person)),
  };
}

/** What Finish writes. The session comes last, so that it is never finished without its absences. */
export function decideFinish(call: RollCall, now: number, today: string): Change[] {
  const markedAt = stampAfter(now);
  const absence = { status: 'absent', method: 'manual', markedAt, updatedAt: NOBODY_SEEN } as const;
  const absences = planFinish(call, today).absent.map(({ id }): Change => ({
    entity: 'mark',
    row: markOf({ ...call, participantId: id }, [reissued(absence, call.histories.get(id))]),
  }));
  return call.session?.status === 'finished' ? absences : [...absences, finishing(call, now)];
}

/** Unfinishes the day, and takes back every decision and correction that this device has seen. */
export function decideDeletion(call: RollCall, now: number): Change[] {
  const { session, histories, corrections } = call;
  if (!session) return [];
  const deletedAt = stampAfter(now, later(finishOf(session), session.deletedAt ?? ''));
  const changes: Change[] = [{ entity: 'session', row: { ...session, status: 'open', deletedAt } }];
  for (const mark of histories.values()) {
    const standing = standingDecisions(mark).map(takeBack);
    if (standing.length > 0) changes.push({ entity: 'mark', row: markOf(mark, standing) });
  }
  for (const correction of [...corrections.values()].flat())
    changes.push({ entity: 'correction', row: { ...correction, takenBack: true } });
  return changes;
}

/** The same marks and corrections on another day, which must not exist, and then a deletion. */
export function decideMove(
  from: RollCall,
  to: RollCall,
  now: number,
  newId: () => string,
): Change[] {
  const { date } = to;
  const changes = openingOf(to, now);
  for (const [id, mark] of from.histories) {
    const moved = standingDecisions(mark)
      .filter((decision) => counts(decision, from.date, from.people.get(id)))
      .map((decision) => reissued(decision, to.histories.get(id)));
    if (moved.length > 0) changes.push({ entity: 'mark', row: markOf({ ...mark, date }, moved) });
  }
  for (const correction of [...from.corrections.values()].flat())
    changes.push({ entity: 'correction', row: { ...correction, id: newId(), date } });
  if (from.session?.status === 'finished') changes.push(finishing(to, now));
  return [...changes, ...decideDeletion(from, now)];
}
