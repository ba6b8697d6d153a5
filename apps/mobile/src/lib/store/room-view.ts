import {
  compareByName,
  compareText,
  dayExists,
  displayName,
  expectedOn,
  foldText,
  intentToUndo,
  mergeIfNew,
  mergeParticipant,
  mergeSession,
  type Mark,
  type MarkChange,
  type Participant,
  type RollCall,
  type Room,
  type Session,
} from '@qr-attendance/rules';

import { DayView } from './day-view';

type Belonging = { expected: ReadonlySet<string>; outsiders: string[] };

/** One room's contents. Its lists keep their identity until they change. */
export class RoomView {
  /** Missing while the room's other rows have arrived before it. */
  room?: Room;
  readonly people = new Map<string, Participant>();
  /** By date: the days that exist. An open one does only once its marks are loaded. */
  readonly sessions = new Map<string, Session>();
  /** By date: also those that were deleted, or have no mark left. */
  readonly sessionRows = new Map<string, Session>();
  /** By date: only the days that have been loaded. */
  readonly days = new Map<string, DayView>();
  /** The dates of open sessions that are not loaded. Only its marks tell whether such a day exists. */
  readonly datesInDoubt = new Set<string>();
  private readonly idsByToken = new Map<string, string>();
  private readonly belonging = new Map<string, Belonging>();
  private removedCount = 0;
  private everyone?: Participant[];
  private members?: Participant[];
  private holdersOfName?: Map<string, number>;
  private history?: Session[];

  constructor(readonly id: string) {}

  get participantCount(): number {
    return this.people.size - this.removedCount;
  }

  addParticipant(incoming: Participant): void {
    const known = this.people.get(incoming.id);
    const person = mergeIfNew(known, incoming, mergeParticipant);
    if (!person) return;
    this.people.set(person.id, person);
    this.removedCount += Number(Boolean(person.deletedAt)) - Number(Boolean(known?.deletedAt));
    if (known) this.idsByToken.delete(known.qrToken);
    if (!person.deletedAt) this.idsByToken.set(person.qrToken, person.id);
    this.everyone = this.members = this.holdersOfName = undefined;
    this.belonging.clear();
    for (const [date, day] of this.days) {
      if (!day.histories.has(person.id)) continue;
      day.review(person.id);
      this.reviewSession(date);
    }
  }

  addSession(incoming: Session): void {
    const session = mergeIfNew(this.sessionRows.get(incoming.date), incoming, mergeSession);
    if (!session) return;
    this.sessionRows.set(session.date, session);
    if (session.status === 'open' && !this.days.has(session.date))
      this.datesInDoubt.add(session.date);
    else this.datesInDoubt.delete(session.date);
    this.reviewSession(session.date);
  }

  /** From here on, the day's marks and corrections are kept rather than passed over. */
  startDay(date: string): void {
    this.days.set(date, new DayView(this.people));
    this.datesInDoubt.delete(date);
  }

  addMark(mark: Mark): void {
    const day = this.days.get(mark.date);
    if (!day) return;
    day.addMark(mark);
    this.reviewSession(mark.date);
  }

  holderOf(qrToken: string): Participant | undefined {
    return this.people.get(this.idsByToken.get(qrToken) ?? '');
  }

  /** By name, with the removed ones last. */
  peopleWithRemoved(): Participant[] {
    return (this.everyone ??= [...this.people.values()].sort(compareByName));
  }

  /** By name, active or not. */
  participants(): Participant[] {
    return (this.members ??= this.peopleWithRemoved().slice(0, this.participantCount));
  }

  /** The external ID of someone who shares their name with another in the room. */
  namesakeId(person: Participant | undefined): string | null {
    if (!person?.externalId) return null;
    if (!this.holdersOfName) {
      this.holdersOfName = new Map();
      for (const { name } of this.people.values()) {
        const folded = foldText(name);
        this.holdersOfName.set(folded, (this.holdersOfName.get(folded) ?? 0) + 1);
      }
    }
    return (this.holdersOfName.get(foldText(person.name)) ?? 0) > 1 ? person.externalId : null;
  }

  /** "Ana Lima", or for a namesake "Ana Lima (B2)". */
  distinctName(participantId: string): string {
    const person = this.people.get(participantId);
    const externalId = this.namesakeId(person);
    return externalId ? `${displayName(person)} (${externalId})` : displayName(person);
  }

  /** Newest first. */
  sessionList(): Session[] {
    return (this.history ??= [...this.sessions.values()].sort((a, b) =>
      compareText(b.date, a.date),
    ));
  }

  /** The ids of those who belong to that day. */
  expectedOn(date: string): ReadonlySet<string> {
    return this.belongingOn(date).expected;
  }

  /** Those who belong to that day, and whoever else has a mark. */
  expectedCount(date: string): number {
    const { expected, outsiders } = this.belongingOn(date);
    const marks = this.days.get(date)?.marks;
    return expected.size + outsiders.filter((id) => marks?.has(id)).length;
  }

  canUndo(change: MarkChange): boolean {
    const history = this.days.get(change.date)?.histories.get(change.participantId);
    return history !== undefined && intentToUndo(history, change) !== null;
  }

  rollCall(date: string): RollCall {
    const day = this.days.get(date);
    if (!day) throw new Error(`${date} has not been loaded`);
    const { marks, histories, corrections } = day;
    const session = this.sessionRows.get(date);
    return { roomId: this.id, date, session, people: this.people, marks, histories, corrections };
  }

  private belongingOn(date: string): Belonging {
    let belonging = this.belonging.get(date);
    if (!belonging) {
      const expected = expectedOn(this.people.values(), date);
      belonging = {
        expected,
        outsiders: [...this.people.keys()].filter((id) => !expected.has(id)),
      };
      this.belonging.set(date, belonging);
    }
    return belonging;
  }

  private reviewSession(date: string): void {
    const row = this.sessionRows.get(date);
    const session = dayExists(row, this.days.get(date)?.marks.size ?? 0) ? row : undefined;
    if (session === this.sessions.get(date)) return;
    if (session) this.sessions.set(date, session);
    else this.sessions.delete(date);
    this.history = undefined;
  }
}
