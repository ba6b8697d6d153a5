import {
  canAddRoom,
  markIdOf,
  markKeyOf,
  mergeCorrection,
  mergeIfNew,
  mergeMark,
  mergeParticipant,
  mergeRoom,
  mergeSession,
  openSession,
  sessionKeyOf,
  type Change,
  type Correction,
  type Mark,
  type MarkKey,
  type Participant,
  type Room,
  type Session,
  type User,
} from '@qr-attendance/rules';

import type { KnownRows } from './known-rows';
import {
  invalid,
  ROOM_DELETED,
  ROOM_LIMIT,
  UNKNOWN_PARTICIPANT,
  UNKNOWN_ROOM,
  type Refusal,
} from './refusals';
import type { Kind, Stored, StoredRows } from './tables';

export type Owner = Pick<User, 'id' | 'plan'>;

/** Judges and merges a call's changes in order, in memory, and keeps the rows that they alter. */
export class Batch {
  private readonly changed: { [K in Kind]: Map<string, Stored[K]> } = {
    rooms: new Map(),
    participants: new Map(),
    sessions: new Map(),
    marks: new Map(),
    corrections: new Map(),
  };

  constructor(
    private readonly owner: Owner,
    private readonly known: KnownRows,
  ) {}

  /** Returns nothing when the change is stored, already stored or beaten. */
  apply(change: Change): Refusal | undefined {
    if (change.entity === 'room') return this.applyRoom(change.row);
    const room = this.known.rooms.get(change.row.roomId);
    if (room && room.ownerId !== this.owner.id) return UNKNOWN_ROOM;
    if (room?.deletedAt) return ROOM_DELETED;
    // A deletion is kept even without its room, or the room's late arrival would undo it.
    if (!room && !(change.entity === 'participant' && change.row.deletedAt)) return UNKNOWN_ROOM;
    switch (change.entity) {
      case 'participant':
        return this.applyParticipant(change.row);
      case 'session':
        return this.applySession(change.row);
      case 'mark':
        return this.applyMark(change.row);
      case 'correction':
        return this.applyCorrection(change.row);
    }
  }

  /** The rows to write, without those whose room a later change deleted. */
  changedRows(): StoredRows {
    const { rooms, participants, sessions, marks, corrections } = this.changed;
    const kept = <Row extends { roomId: string }>(rows: Map<string, Row>): Row[] =>
      [...rows.values()].filter((row) => !rooms.get(row.roomId)?.deletedAt);
    return {
      rooms: [...rooms.values()],
      participants: kept(participants),
      sessions: kept(sessions),
      marks: kept(marks),
      corrections: kept(corrections),
    };
  }

  private applyRoom(incoming: Room): Refusal | undefined {
    const { known, owner } = this;
    const stored = known.rooms.get(incoming.id);
    if (stored && stored.ownerId !== owner.id) return UNKNOWN_ROOM;
    const isNew = !stored && !incoming.deletedAt;
    if (isNew && !canAddRoom(owner.plan, known.liveRooms)) return ROOM_LIMIT;
    const merged = mergeIfNew<Room>(stored, incoming, mergeRoom);
    if (!merged) return;
    if (isNew) known.liveRooms++;
    if (stored && !stored.deletedAt && merged.deletedAt) known.liveRooms--;
    const row = { ...merged, ownerId: owner.id };
    known.rooms.set(row.id, row);
    this.changed.rooms.set(row.id, row);
  }

  private applyParticipant(incoming: Participant): Refusal | undefined {
    const { known } = this;
    const { id, roomId, qrToken } = incoming;
    const stored = known.participants.get(id);
    if (stored && known.roomOfParticipant.get(id) !== roomId) return UNKNOWN_PARTICIPANT;
    if (!stored && qrToken) {
      if (known.takenTokens.has(qrToken)) return invalid('payload.qrToken: Already in use');
      known.takenTokens.add(qrToken);
    }
    const row = mergeIfNew(stored, incoming, mergeParticipant);
    if (!row) return;
    known.roomOfParticipant.set(id, roomId);
    known.participants.set(id, row);
    this.changed.participants.set(id, row);
  }

  private applySession(incoming: Session): undefined {
    const key = sessionKeyOf(incoming);
    const merged = mergeIfNew<Session>(this.known.sessions.get(key), incoming, mergeSession);
    if (!merged) return;
    const row = { id: this.known.sessionId(incoming), ...merged };
    this.known.sessions.set(key, row);
    this.changed.sessions.set(key, row);
  }

  private applyMark(incoming: Mark): Refusal | undefined {
    if (!this.isInRoom(incoming)) return UNKNOWN_PARTICIPANT;
    this.ensureSession(incoming, incoming.markedAt);
    const key = markKeyOf(incoming);
    const stored = this.known.marks.get(key);
    const merged = mergeIfNew<Mark>(stored, incoming, mergeMark);
    if (!merged) return;
    const id = stored?.id ?? markIdOf(incoming);
    const row = { id, sessionId: this.known.sessionId(incoming), ...merged };
    this.known.marks.set(key, row);
    this.changed.marks.set(key, row);
  }

  private applyCorrection(incoming: Correction): Refusal | undefined {
    if (!this.isInRoom(incoming)) return UNKNOWN_PARTICIPANT;
    const stored = this.known.corrections.get(incoming.id);
    if (stored && stored.ownerId !== this.owner.id) return UNKNOWN_ROOM;
    const merged = mergeIfNew<Correction>(stored?.row, incoming, mergeCorrection);
    if (!merged) return;
    if (!stored) this.ensureSession(incoming, incoming.at);
    const row = { markId: markIdOf(merged), ...merged };
    this.known.corrections.set(row.id, { ownerId: this.owner.id, row });
    this.changed.corrections.set(row.id, row);
  }

  private isInRoom({ participantId, roomId }: MarkKey): boolean {
    return this.known.roomOfParticipant.get(participantId) === roomId;
  }

  private ensureSession(key: MarkKey, at: string): void {
    if (!this.known.sessions.has(sessionKeyOf(key))) this.applySession(openSession(key, at));
  }
}
