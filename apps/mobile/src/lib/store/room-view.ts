import {
  compareByName,
  mergeIfNew,
  mergeParticipant,
  mergeSession,
  type Participant,
  type RollCall,
  type Room,
  type Session,
} from '@qr-attendance/rules';

import type { DayView } from './day-view';

/** One room's contents. Its lists keep their identity until they change. */
export class RoomView {
  /** Missing while the room's other rows have arrived before it. */
  room?: Room;
  readonly people = new Map<string, Participant>();
  /** By date. */
  readonly sessions = new Map<string, Session>();
  /** By date: only the days that have been loaded. */
  readonly days = new Map<string, DayView>();
  private readonly idsByToken = new Map<string, string>();
  private readonly inactiveIds = new Set<string>();
  private removedCount = 0;
  private everyone?: Participant[];
  private members?: Participant[];
  private history?: Session[];

  constructor(readonly id: string) {}

  get participantCount(): number {
    return this.people.size - this.removedCount;
  }

  get activeCount(): number {
    return this.people.size - this.inactiveIds.size;
  }

  addParticipant(incoming: Participant): void {
    const known = this.people.get(incoming.id);
    const person = mergeIfNew(known, incoming, mergeParticipant);
    if (!person) return;
    this.people.set(person.id, person);
    this.removedCount += Number(Boolean(person.deletedAt)) - Number(Boolean(known?.deletedAt));
    if (known) this.idsByToken.delete(known.qrToken);
    if (!person.deletedAt) this.idsByToken.set(person.qrToken, person.id);
    if (person.active) this.inactiveIds.delete(person.id);
    else this.inactiveIds.add(person.id);
    this.everyone = this.members = undefined;
  }

  addSession(incoming: Session): void {
    const session = mergeIfNew(this.sessions.get(incoming.date), incoming, mergeSession);
    if (!session) return;
    this.sessions.set(session.date, session);
    this.history = undefined;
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

  /** Newest first. */
  sessionList(): Session[] {
    return (this.history ??= [...this.sessions.values()].sort((a, b) =>
      a.date < b.date ? 1 : -1,
    ));
  }

  /** The active people, and whoever else has a mark that day. */
  expectedCount(date: string): number {
    const marks = this.days.get(date)?.marks;
    let count = this.activeCount;
    for (const id of this.inactiveIds) if (marks?.has(id)) count++;
    return count;
  }

  rollCall(date: string): RollCall {
    const day = this.days.get(date);
    if (!day) throw new Error(`${date} has not been loaded`);
    const session = this.sessions.get(date);
    return { roomId: this.id, date, session, people: this.people.values(), marks: day.marks };
  }
}
