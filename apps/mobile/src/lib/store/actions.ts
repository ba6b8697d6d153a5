import {
  carryOut,
  dayOf,
  decideDeletion,
  decideFinish,
  decideMove,
  intentToClear,
  intentToMark,
  intentToToggle,
  intentToUndo,
  longDay,
  PARTICIPANT_TEXTS,
  participantTombstone,
  QR_TOKEN_BYTES,
  qrTokenFrom,
  ROOM_TEXTS,
  roomTombstone,
  stampAfter,
  withActivation,
  withEdits,
  type Change,
  type Intent,
  type Mark,
  type MarkChange,
  type MarkKey,
  type Participant,
  type ParticipantForm,
  type RollCall,
  type RoomForm,
  type SessionKey,
} from '@qr-attendance/rules';

import type { LocalStore } from './local-store';
import type { RoomView } from './room-view';

function living<Row extends { deletedAt: string | null }>(row: Row | undefined, what: string): Row {
  if (!row || row.deletedAt) throw new Error(`This ${what} has been deleted`);
  return row;
}

/** Everything that the organizer can change. Each promise resolves once the change is durable. */
export class Actions {
  constructor(
    private readonly store: LocalStore,
    private readonly randomBytes: (count: number) => Uint8Array,
  ) {}

  async createRoom(form: RoomForm): Promise<string> {
    const id = this.store.device.newId();
    await this.store.act((_, now) => {
      const at = stampAfter(now);
      return [
        { entity: 'room', row: { id, ...form, createdAt: at, updatedAt: at, deletedAt: null } },
      ];
    });
    return id;
  }

  /** Stamps only the fields that are given and differ, so it undoes no edit made elsewhere. */
  editRoom(id: string, changed: Partial<RoomForm>): Promise<void> {
    return this.inRoom(id, ({ room }, now) => {
      const row = withEdits(ROOM_TEXTS, living(room, 'room'), changed, now);
      return row ? [{ entity: 'room', row }] : [];
    });
  }

  async deleteRoom(id: string): Promise<void> {
    await this.store.act((_, now) => [{ entity: 'room', row: roomTombstone(id, stampAfter(now)) }]);
  }

  async addParticipant(roomId: string, form: ParticipantForm): Promise<string> {
    const id = this.store.device.newId();
    const qrToken = qrTokenFrom(this.randomBytes(QR_TOKEN_BYTES));
    await this.inRoom(roomId, (_, now) => {
      const at = stampAfter(now);
      const stamps = { activeUpdatedAt: at, createdAt: at, updatedAt: at, deletedAt: null };
      return [
        { entity: 'participant', row: { id, roomId, ...form, qrToken, active: true, ...stamps } },
      ];
    });
    return id;
  }

  editParticipant(roomId: string, id: string, changed: Partial<ParticipantForm>): Promise<void> {
    return this.changePerson(roomId, id, (person, now) =>
      withEdits(PARTICIPANT_TEXTS, person, changed, now),
    );
  }

  setActive(roomId: string, id: string, active: boolean): Promise<void> {
    return this.changePerson(roomId, id, (person, now) =>
      person.active === active ? null : withActivation(person, active, now, this.today()),
    );
  }

  deleteParticipant(roomId: string, id: string): Promise<void> {
    return this.changePerson(roomId, id, (_, now) =>
      participantTombstone(id, roomId, stampAfter(now)),
    );
  }

  /** Null when the person already has that status. */
  async mark(
    key: MarkKey,
    status: Mark['status'],
    method: Mark['method'],
  ): Promise<MarkChange | null> {
    const change = await this.changeMark(key, (call, now) =>
      intentToMark(call, key.participantId, { status, method }, now),
    );
    // They are present whether or not this can be noted.
    if (!change && status === 'present') await this.store.noteSeen(key).catch(() => {});
    return change;
  }

  toggle(key: MarkKey): Promise<MarkChange | null> {
    return this.changeMark(key, (call, now) => intentToToggle(call, key.participantId, now));
  }

  clearMark(key: MarkKey): Promise<MarkChange | null> {
    return this.changeMark(key, (call) => intentToClear(call, key.participantId));
  }

  undo(change: MarkChange): Promise<MarkChange | null> {
    return this.changeMark(change, ({ histories }) =>
      intentToUndo(histories.get(change.participantId), change),
    );
  }

  finish(day: SessionKey): Promise<void> {
    const decide = (room: RoomView, now: number): Change[] =>
      decideFinish(room.rollCall(day.date), now, this.today());
    return this.inRoom(day.roomId, decide, day);
  }

  deleteSession(day: SessionKey): Promise<void> {
    return this.inRoom(
      day.roomId,
      (room, now) => decideDeletion(room.rollCall(day.date), now),
      day,
    );
  }

  changeDate(day: SessionKey, date: string): Promise<void> {
    const decide = (room: RoomView, now: number): Change[] => {
      if (!room.sessions.has(day.date)) throw new Error('This session has been deleted');
      if (room.sessions.has(date)) throw new Error(`${longDay(date)} already has a session`);
      if (date > this.today()) throw new Error('A session cannot be in the future');
      return decideMove(room.rollCall(day.date), room.rollCall(date), now, this.store.device.newId);
    };
    return this.inRoom(day.roomId, decide, day, { roomId: day.roomId, date });
  }

  private today(): string {
    return dayOf(this.store.device.clock());
  }

  private async changeMark(
    key: MarkKey,
    intend: (call: RollCall, now: number) => Intent | null,
  ): Promise<MarkChange | null> {
    let made: MarkChange | null = null;
    const decide = (room: RoomView, now: number): Change[] => {
      const call = room.rollCall(key.date);
      const intent = intend(call, now);
      if (!intent) return [];
      const { newId } = this.store.device;
      const { changes, change } = carryOut(call, key.participantId, intent, now, newId);
      made = change;
      return changes;
    };
    await this.inRoom(key.roomId, decide, key);
    return made;
  }

  private changePerson(
    roomId: string,
    id: string,
    change: (person: Participant, now: number) => Participant | null,
  ): Promise<void> {
    return this.inRoom(roomId, ({ people }, now) => {
      const row = change(living(people.get(id), 'participant'), now);
      return row ? [{ entity: 'participant', row }] : [];
    });
  }

  private inRoom(
    roomId: string,
    decide: (room: RoomView, now: number) => Change[],
    ...days: SessionKey[]
  ): Promise<void> {
    return this.store.act(
      (view, now) => {
        living(view.in(roomId).room, 'room');
        return decide(view.in(roomId), now);
      },
      ...days,
    );
  }
}
