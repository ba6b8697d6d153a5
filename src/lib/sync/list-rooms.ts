import { setImmediate } from 'node:timers/promises';

import { readLedger } from './ledger';
import { pullPage } from './pull';
import { kinds, type Kind, type Stored, type StoredRows } from './tables';

export type RoomWithContents = Stored['rooms'] & Omit<StoredRows, 'rooms'>;

type RowsById = { [K in Kind]: Map<string, Stored[K]> };

/** Read in pages, as a device would, so that a long history never holds up the database. */
async function readEveryRow(ownerId: string): Promise<RowsById> {
  const rows = Object.fromEntries(kinds.map((kind) => [kind, new Map()]));
  let position = { end: 0, latest: (await readLedger(ownerId))?.revision ?? 0 };
  while (position.end < position.latest) {
    const page = await pullPage(ownerId, position.end, position.latest);
    for (const kind of kinds) for (const row of page.changes[kind]) rows[kind].set(row.id, row);
    position = page;
    // The embedded database answers without yielding, which would keep other requests waiting.
    await setImmediate();
  }
  return rows as RowsById;
}

/** The account's rooms that are not deleted, oldest first, with all that they hold. */
export async function listRooms(ownerId: string): Promise<RoomWithContents[]> {
  const { rooms, participants, sessions, marks, corrections } = await readEveryRow(ownerId);
  const byId = new Map<string, RoomWithContents>();
  for (const room of rooms.values())
    if (!room.deletedAt)
      byId.set(room.id, { ...room, participants: [], sessions: [], marks: [], corrections: [] });
  for (const row of participants.values()) byId.get(row.roomId)?.participants.push(row);
  for (const row of sessions.values()) byId.get(row.roomId)?.sessions.push(row);
  for (const row of marks.values()) byId.get(row.roomId)?.marks.push(row);
  for (const row of corrections.values()) byId.get(row.roomId)?.corrections.push(row);
  return [...byId.values()].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}
