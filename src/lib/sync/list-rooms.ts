import { database } from '@/lib/database';

import { asJsonArray, Statement } from './statement';
import { kinds, selectList, tables, type Stored, type StoredRows } from './tables';

export type RoomWithContents = Stored['rooms'] & Omit<StoredRows, 'rooms'>;

/** The account's rooms that are not deleted, oldest first, with all that they hold. */
export async function listRooms(ownerId: string): Promise<RoomWithContents[]> {
  const statement = new Statement();
  const owner = statement.bind(ownerId, 'text');
  const lists = kinds.map((kind) => {
    const rows = `SELECT ${selectList(kind)} FROM ${tables[kind].name} WHERE "ownerId" = ${owner}`;
    return `${asJsonArray(`${rows} ORDER BY revision`)} AS ${kind}`;
  });
  const { rooms, ...contents } = await statement.firstRow<StoredRows>(
    database(),
    `SELECT ${lists}`,
  );

  const byId = new Map<string, RoomWithContents>();
  for (const room of rooms.toSorted((a, b) => a.createdAt.localeCompare(b.createdAt)))
    if (!room.deletedAt)
      byId.set(room.id, { ...room, participants: [], sessions: [], marks: [], corrections: [] });
  for (const row of contents.participants) byId.get(row.roomId)?.participants.push(row);
  for (const row of contents.sessions) byId.get(row.roomId)?.sessions.push(row);
  for (const row of contents.marks) byId.get(row.roomId)?.marks.push(row);
  for (const row of contents.corrections) byId.get(row.roomId)?.corrections.push(row);
  return [...byId.values()];
}
