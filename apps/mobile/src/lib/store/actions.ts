import {
  decideFinish,
  decideMark,
  dayOf,
  participantTombstone,
  QR_TOKEN_BYTES,
  qrTokenFrom,
  roomTombstone,
  stampAfter,
  type Change,
  type Mark,
  type MarkKey,
  type Participant,
  type ParticipantForm,
  type RoomForm,
  type SessionKey,
} from '@qr-attendance/rules';

import type { AccountView } from './account-view';
import type { LocalStore } from './local-store';

export type MarkOutcome = 'marked' | 'corrected' | 'unchanged';

function present<Row extends { deletedAt: string | null }>(
  row: Row | undefined,
  what: string,
): Row {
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

  async editRoom(id: string, form: RoomForm): Promise<void> {
    await this.store.act((view, now) => {
      const room = present(view.in(id).room, 'room');
      return [
        { entity: 'room', row: { ...room, ...form, updatedAt: stampAfter(now, room.updatedAt) } },
      ];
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

  editParticipant(roomId: string, id: string, form: ParticipantForm): Promise<void> {
    return this.changePerson(roomId, id, (person, now) => ({
      ...person,
      ...form,
      updatedAt: stampAfter(now, person.updatedAt),
    }));
  }

  /** Leaves `updatedAt` alone, so that it does not undo a rename made elsewhere. */
  setActive(roomId: string, id: string, active: boolean): Promise<void> {
    return this.changePerson(roomId, id, (person, now) => ({
      ...person,
      active,
      activeUpdatedAt: stampAfter(now, person.activeUpdatedAt),
    }));
  }

  deleteParticipant(roomId: string, id: string): Promise<void> {
    return this.changePerson(roomId, id, (_, now) =>
      participantTombstone(id, roomId, stampAfter(now)),
    );
  }

  async mark(key: MarkKey, status: Mark['status'], method: Mark['method']): Promise<MarkOutcome> {
    const { roomId, date, participantId } = key;
    const changes = await this.inRoom(
      roomId,
      (view, now) => {
        const { session, marks } = view.in(roomId).rollCall(date);
        const decision = { roomId, date, participantId, status, method };
        return decideMark(
          decision,
          { session, mark: marks.get(participantId) },
          now,
          this.store.device.newId,
        );
      },
      key,
    );
    if (changes.length === 0) return 'unchanged';
    return changes.some(({ entity }) => entity === 'correction') ? 'corrected' : 'marked';
  }

  async finish(day: SessionKey): Promise<void> {
    const today = dayOf(this.store.device.clock());
    await this.inRoom(
      day.roomId,
      (view, now) => decideFinish(view.in(day.roomId).rollCall(day.date), now, today),
      day,
    );
  }

  private async changePerson(
    roomId: string,
    id: string,
    change: (person: Participant, now: number) => Participant,
  ): Promise<void> {
    await this.inRoom(roomId, (view, now) => [
      {
        entity: 'participant',
        row: change(present(view.in(roomId).people.get(id), 'participant'), now),
      },
    ]);
  }

  private inRoom(
    roomId: string,
    decide: (view: AccountView, now: number) => Change[],
    day?: SessionKey,
  ): Promise<Change[]> {
    return this.store.act((view, now) => {
      present(view.in(roomId).room, 'room');
      return decide(view, now);
    }, day);
  }
}
