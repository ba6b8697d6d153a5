import {
  mergeIfNew,
  mergeRoom,
  roomIdOf,
  type Change,
  type Room,
  type SessionKey,
} from '@qr-attendance/rules';

import type { DayView } from './day-view';
import { RoomView } from './room-view';

/**
 * What the screens show: the stored server rows with the queue merged over them. Merging ignores
 * order and repeats, so rows from either side are simply added as they come.
 */
export class AccountView {
  private readonly contents = new Map<string, RoomView>();
  private readonly names = new Map<string, string>();
  private listed?: Room[];

  /** The rooms that are not deleted, oldest first. */
  rooms(): Room[] {
    return (this.listed ??= [...this.contents.values()]
      .flatMap(({ room }) => (room && !room.deletedAt ? room : []))
      .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1)));
  }

  /** Empty for a room that is unknown or deleted. */
  in(roomId: string): RoomView {
    let view = this.contents.get(roomId);
    if (!view) this.contents.set(roomId, (view = new RoomView(roomId)));
    return view;
  }

  /** Also of a room whose deletion still waits here. */
  nameOf(roomId: string): string {
    return this.names.get(roomId) ?? '…';
  }

  isDeleted(roomId: string): boolean {
    return Boolean(this.in(roomId).room?.deletedAt);
  }

  day({ roomId, date }: SessionKey): DayView | undefined {
    return this.in(roomId).days.get(date);
  }

  daysInDoubt(): SessionKey[] {
    return [...this.contents].flatMap(([roomId, { datesInDoubt }]) =>
      [...datesInDoubt].map((date) => ({ roomId, date })),
    );
  }

  add(change: Change): void {
    const { entity, row } = change;
    if (entity === 'room') return this.addRoom(row);
    const view = this.in(roomIdOf(change));
    if (view.room?.deletedAt) return;
    if (entity === 'participant') view.addParticipant(row);
    else if (entity === 'session') view.addSession(row);
    else if (entity === 'mark') view.addMark(row);
    else view.days.get(row.date)?.addCorrection(row);
  }

  private addRoom(incoming: Room): void {
    const room = mergeIfNew(this.in(incoming.id).room, incoming, mergeRoom);
    if (!room) return;
    if (room.deletedAt) this.contents.delete(room.id);
    else this.names.set(room.id, room.name);
    this.in(room.id).room = room;
    this.listed = undefined;
  }
}
