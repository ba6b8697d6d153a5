import { dayOf } from './days';
import { NOBODY_SEEN } from './merge';
import type { Change, Mark, MarkKey, Participant, Session, SessionKey } from './rows';

/** A stamp that beats the row it replaces, even when this device's clock is behind. */
export function stampAfter(now: number, replaced?: string): string {
  return new Date(replaced ? Math.max(now, Date.parse(replaced) + 1) : now).toISOString();
}

/** The session that a first mark or a correction creates. */
export function openSession({ roomId, date }: SessionKey, at: string): Session {
  return { roomId, date, status: 'open', createdAt: at, updatedAt: at };
}

type Decision = MarkKey & Pick<Mark, 'status' | 'method'>;

/** What the organizer's decision about one person writes: nothing when it changes nothing. */
export function decideMark(
  decision: Decision,
  known: { session: Session | undefined; mark: Mark | undefined },
  now: number,
  newId: () => string,
): Change[] {
  if (known.mark?.status === decision.status) return [];
  const { roomId, date, participantId, status } = decision;
  const markedAt = stampAfter(now);
  const updatedAt = stampAfter(now, known.mark?.updatedAt);
  const changes: Change[] = [];
  if (!known.session) changes.push({ entity: 'session', row: openSession(decision, markedAt) });
  changes.push({ entity: 'mark', row: { ...decision, markedAt, updatedAt } });
  if (known.mark) {
    const from = known.mark.status;
    changes.push({
      entity: 'correction',
      row: { id: newId(), roomId, date, participantId, from, to: status, at: updatedAt },
    });
  }
  return changes;
}

export type RollCall = SessionKey & {
  session: Session | undefined;
  people: Iterable<Participant>;
  marks: ReadonlyMap<string, Mark>;
};

/** The people whom Finish would mark absent. */
export function missingAtFinish(
  { date, session, people, marks }: RollCall,
  today: string,
): Participant[] {
  if (session?.status === 'finished' && date < today) return [];
  const belonged = ({ createdAt }: Participant): boolean =>
    !session || createdAt <= session.createdAt || dayOf(Date.parse(createdAt)) <= date;
  return [...people].filter((person) => person.active && !marks.has(person.id) && belonged(person));
}

/** What Finish writes. The session comes last, so that it is never finished without its absences. */
export function decideFinish(call: RollCall, now: number, today: string): Change[] {
  const { roomId, date, session } = call;
  const markedAt = stampAfter(now);
  const absence = { status: 'absent', method: 'manual', markedAt, updatedAt: NOBODY_SEEN } as const;
  const changes = missingAtFinish(call, today).map((person): Change => ({
    entity: 'mark',
    row: { roomId, date, participantId: person.id, ...absence },
  }));
  if (session?.status === 'finished') return changes;
  const opened = session ?? openSession(call, markedAt);
  const updatedAt = stampAfter(now, opened.updatedAt);
  if (!session) changes.unshift({ entity: 'session', row: opened });
  return [...changes, { entity: 'session', row: { ...opened, status: 'finished', updatedAt } }];
}
