import {
  markKeyOf,
  roomIdOf,
  sessionIdOf,
  sessionKeyOf,
  type Change,
  type MarkKey,
  type SessionKey,
} from '@qr-attendance/rules';

import type { RunSql } from '@/lib/database';

import type { Position } from './ledger';
import { asJsonArray, Statement } from './statement';
import { selectList, tables, type ColumnType, type Kind, type Stored } from './tables';

/** What the database held, at one moment, of the rows that a batch names. */
export type KnownRows = {
  ledger: Position | null;
  /** Any account's. */
  rooms: Map<string, Stored['rooms']>;
  /** Counted only for a batch that has a room op. */
  liveRooms: number;
  /** Those that the batch edits. */
  participants: Map<string, Stored['participants']>;
  /** The room of each participant named, or null for another account's. */
  roomOfParticipant: Map<string, string | null>;
  takenTokens: Set<string>;
  sessions: Map<string, Stored['sessions']>;
  marks: Map<string, Stored['marks']>;
  corrections: Map<string, { ownerId: string; row: Stored['corrections'] }>;
  /** Derived once for each session named, stored or not. */
  sessionId: (session: SessionKey) => string;
};

type Found = {
  ledger: Position | null;
  rooms?: Stored['rooms'][];
  liveRooms?: number;
  participants?: Stored['participants'][];
  homes?: { id: string; roomId: string | null }[];
  tokens?: { qrToken: string }[];
  sessions?: Stored['sessions'][];
  marks?: Stored['marks'][];
  corrections?: (Stored['corrections'] & { ownerId: string })[];
};

type Keys = Record<
  'rooms' | 'edited' | 'participants' | 'tokens' | 'sessions' | 'corrections',
  Set<string>
> & { marks: MarkKey[] };

function rememberSessionIds(): KnownRows['sessionId'] {
  const ids = new Map<string, string>();
  return (session) => {
    const key = sessionKeyOf(session);
    const id = ids.get(key) ?? sessionIdOf(session);
    ids.set(key, id);
    return id;
  };
}

function keysNamed(changes: Change[], sessionId: KnownRows['sessionId']): Keys {
  const keys: Keys = {
    rooms: new Set(),
    edited: new Set(),
    participants: new Set(),
    tokens: new Set(),
    sessions: new Set(),
    corrections: new Set(),
    marks: [],
  };
  for (const change of changes) {
    keys.rooms.add(roomIdOf(change));
    const { entity, row } = change;
    if (entity === 'participant') {
      keys.edited.add(row.id);
      keys.participants.add(row.id);
      keys.tokens.add(row.qrToken);
    }
    if ('date' in row) keys.sessions.add(sessionId(row));
    if ('participantId' in row) keys.participants.add(row.participantId);
    if (entity === 'mark') keys.marks.push(row);
    if (entity === 'correction') keys.corrections.add(row.id);
  }
  return keys;
}

/** Reads, in one statement, all that is needed to judge and merge `changes`. */
export async function readKnownRows(
  run: RunSql,
  ownerId: string,
  changes: Change[],
): Promise<KnownRows> {
  const sessionId = rememberSessionIds();
  const keys = keysNamed(changes, sessionId);
  const statement = new Statement();
  const owned = `"ownerId" = ${statement.bind(ownerId, 'text')}`;
  const parts = [
    `(SELECT to_json(l) FROM (SELECT generation, revision, seal FROM "Ledger" WHERE ${owned}) l) AS ledger`,
  ];

  // LIMIT keeps each lookup an index probe, whatever the planner believes of the table's size.
  function lookUp(
    as: keyof Found,
    kind: Kind,
    by: Record<string, string[]>,
    { select = selectList(kind), only = 'true' } = {},
  ): void {
    const columns = Object.entries(by);
    if (columns[0][1].length === 0) return;
    const types: Record<string, ColumnType> = tables[kind].columns;
    const arrays = columns.map(([column, values]) => statement.bindAll(values, types[column]));
    const match = columns.map(([column], index) => `"${column}" = k${index}`).join(' AND ');
    const query = `SELECT t.* FROM unnest(${arrays}) k(${columns.map((_, index) => `k${index}`)}),
      LATERAL (SELECT ${select} FROM ${tables[kind].name} WHERE ${match} LIMIT 1) t WHERE ${only}`;
    parts.push(`${asJsonArray(query)} AS ${as}`);
  }

  const home = `id, CASE WHEN ${owned} THEN "roomId" END AS "roomId"`;
  lookUp('rooms', 'rooms', { id: [...keys.rooms] });
  lookUp('participants', 'participants', { id: [...keys.edited] });
  lookUp('homes', 'participants', { id: [...keys.participants] }, { select: home });
  lookUp(
    'tokens',
    'participants',
    { qrToken: [...keys.tokens].filter(Boolean) },
    { select: '"qrToken"' },
  );
  lookUp('sessions', 'sessions', { id: [...keys.sessions] });
  if (keys.marks.length > 0) {
    // A session that is not stored has no marks to look for.
    const named = statement.bindAll([...keys.sessions], 'uuid');
    const only = `k0 = ANY(ARRAY(SELECT id FROM "Session" WHERE id = ANY(${named})))`;
    const participantId = keys.marks.map((mark) => mark.participantId);
    lookUp('marks', 'marks', { sessionId: keys.marks.map(sessionId), participantId }, { only });
  }
  lookUp(
    'corrections',
    'corrections',
    { id: [...keys.corrections] },
    { select: `"ownerId", ${selectList('corrections')}` },
  );
  if (changes.some(({ entity }) => entity === 'room'))
    parts.push(
      `(SELECT count(*)::int FROM "Room" WHERE ${owned} AND "deletedAt" IS NULL) AS "liveRooms"`,
    );

  const found = await statement.firstRow<Found>(run, `SELECT ${parts}`);
  return {
    ledger: found.ledger,
    rooms: new Map(found.rooms?.map((row) => [row.id, row])),
    liveRooms: found.liveRooms ?? 0,
    participants: new Map(found.participants?.map((row) => [row.id, row])),
    roomOfParticipant: new Map(found.homes?.map((row) => [row.id, row.roomId])),
    takenTokens: new Set(found.tokens?.map((row) => row.qrToken)),
    sessions: new Map(found.sessions?.map((row) => [sessionKeyOf(row), row])),
    marks: new Map(found.marks?.map((row) => [markKeyOf(row), row])),
    corrections: new Map(
      found.corrections?.map(({ ownerId, ...row }) => [row.id, { ownerId, row }]),
    ),
    sessionId,
  };
}
