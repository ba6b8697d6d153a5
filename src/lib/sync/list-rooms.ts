import { compareText, dayExists, limits, listedCorrections } from '@qr-attendance/rules';

import { runSql } from '@/lib/database';

import {
  plainCorrection,
  plainMarks,
  plainParticipant,
  plainRoom,
  plainSession,
} from './plain-rows';
import { asJsonArray } from './statement';
import { selectList, tables, type Kind, type Stored, type StoredRows } from './tables';

export type RoomWithContents = Stored['rooms'] & Omit<StoredRows, 'rooms'>;

/** Text of the reply. An empty part only gives other callers their turn. */
type Parts<Result = void> = AsyncGenerator<string, Result>;

const NO_ID = '00000000-0000-0000-0000-000000000000';

async function select<Row>(query: string, values: unknown[]): Promise<Row[]> {
  const [{ rows }] = await runSql<{ rows: Row[] }>(`SELECT ${asJsonArray(query)} AS rows`, values);
  return rows;
}

/** The account's rows by room. One that is rewritten meanwhile comes again, and so is kept once. */
async function* readByRoom<K extends Exclude<Kind, 'marks'>>(
  kind: K,
  ownerId: string,
): Parts<Map<string, Map<string, Stored[K]>>> {
  const byRoom = new Map<string, Map<string, Stored[K]>>();
  const query = `SELECT revision, ${selectList(kind)} FROM ${tables[kind].name}
    WHERE "ownerId" = $1 AND revision > $2 ORDER BY revision LIMIT ${limits.rowsPerPage}`;
  for (let seen = 0; ; yield '') {
    type Row = { revision: number; id: string; roomId?: string };
    const page = await select<Row>(query, [ownerId, seen]);
    for (const { revision, ...row } of page) {
      const roomId = row.roomId ?? row.id;
      byRoom.set(roomId, (byRoom.get(roomId) ?? new Map()).set(row.id, row));
      seen = revision;
    }
    if (page.length < limits.rowsPerPage) return byRoom;
  }
}

async function* readMarks(sessionId: string): AsyncGenerator<Stored['marks'][]> {
  const query = `SELECT ${selectList('marks')} FROM "Mark"
    WHERE "sessionId" = $1::uuid AND "participantId" >= $2::uuid
    ORDER BY "participantId" LIMIT ${limits.rowsPerPage + 1}`;
  for (let from: string | undefined = NO_ID; from;) {
    const page: Stored['marks'][] = await select(query, [sessionId, from]);
    from = page.at(limits.rowsPerPage)?.participantId;
    yield page.slice(0, limits.rowsPerPage);
  }
}

/** Gives the text of an array's elements, a batch at a time. */
function elementWriter(): (rows: object[]) => string {
  let written = 0;
  return (rows) => rows.map((row) => (written++ ? ',' : '') + JSON.stringify(row)).join('');
}

function* listOf(name: string, rows: object[]): Generator<string> {
  const write = elementWriter();
  yield `,"${name}":[`;
  for (let start = 0; start < rows.length; start += limits.rowsPerPage)
    yield write(rows.slice(start, start + limits.rowsPerPage));
  yield ']';
}

/** The marks that show, as a list. Returns the sessions that were not taken back whole. */
async function* marksOf(
  sessions: Iterable<Stored['sessions']>,
  people: Map<string, Stored['participants']>,
): Parts<Stored['sessions'][]> {
  const write = elementWriter();
  const remaining: Stored['sessions'][] = [];
  yield ',"marks":[';
  for (const session of sessions) {
    let [stored, shown] = [0, 0];
    for await (const page of readMarks(session.id)) {
      const marks = page.flatMap((mark) => plainMarks(mark, people.get(mark.participantId)));
      stored += page.length;
      shown += marks.length;
      yield write(marks);
    }
    const onlyOpened = stored === 0 && !session.deletedAt;
    if (onlyOpened || dayExists(session, shown)) remaining.push(session);
  }
  yield ']';
  return remaining;
}

/**
 * The JSON of the account's rooms, oldest first, with all that they hold and without what was
 * deleted or taken back. It holds one page of marks at a time, however long the history.
 */
export async function* roomsAsJson(ownerId: string): Parts {
  const rooms = [...(yield* readByRoom('rooms', ownerId)).values()]
    .flatMap((versions) => [...versions.values()])
    .filter(({ deletedAt }) => !deletedAt)
    .sort((a, b) => compareText(a.createdAt, b.createdAt));
  const allPeople = yield* readByRoom('participants', ownerId);
  const allSessions = yield* readByRoom('sessions', ownerId);
  const allCorrections = yield* readByRoom('corrections', ownerId);

  yield '{"rooms":[';
  for (const [index, room] of rooms.entries()) {
    const people = allPeople.get(room.id) ?? new Map();
    yield (index ? ',' : '') + JSON.stringify(plainRoom(room)).slice(0, -1);
    yield* listOf('participants', [...people.values()].map(plainParticipant));
    const sessions = yield* marksOf(allSessions.get(room.id)?.values() ?? [], people);
    yield* listOf('sessions', sessions.map(plainSession));
    const dates = new Set(sessions.map(({ date }) => date));
    const corrections = listedCorrections(allCorrections.get(room.id)?.values() ?? []);
    yield* listOf(
      'corrections',
      corrections.filter(({ date }) => dates.has(date)).map(plainCorrection),
    );
    yield '}';
  }
  yield ']}';
}
