import type { Correction, Mark, Participant, Room, Session } from '@qr-attendance/rules';

/** Rows as they are stored and sent: the shared rules' rows with their derived ids. */
export type Stored = {
  rooms: Room & { ownerId: string };
  participants: Participant;
  sessions: Session & { id: string };
  marks: Mark & { id: string; sessionId: string };
  corrections: Correction & { markId: string };
};
export type Kind = keyof Stored;
export type StoredRows = { [K in Kind]: Stored[K][] };

/** A `word` is text that has been checked to hold no comma: a day, a stamp, a status or a token. */
export type ColumnType = 'uuid' | 'boolean' | 'word' | 'text';

type Table<Row> = {
  name: string;
  key: string;
  columns: Record<keyof Row, ColumnType>;
};

const lifetime = { createdAt: 'word', updatedAt: 'word' } as const;
const markKey = { roomId: 'uuid', date: 'word', participantId: 'uuid' } as const;

export const tables: { [K in Kind]: Table<Stored[K]> } = {
  rooms: {
    name: '"Room"',
    key: 'id',
    columns: {
      id: 'uuid',
      ownerId: 'text',
      name: 'text',
      description: 'text',
      ...lifetime,
      deletedAt: 'word',
    },
  },
  participants: {
    name: '"Participant"',
    key: 'id',
    columns: {
      id: 'uuid',
      roomId: 'uuid',
      name: 'text',
      externalId: 'text',
      notes: 'text',
      qrToken: 'word',
      active: 'boolean',
      activeUpdatedAt: 'word',
      ...lifetime,
      deletedAt: 'word',
    },
  },
  sessions: {
    name: '"Session"',
    key: 'id',
    columns: { id: 'uuid', roomId: 'uuid', date: 'word', status: 'word', ...lifetime },
  },
  marks: {
    name: '"Mark"',
    key: '"sessionId", "participantId"',
    columns: {
      id: 'uuid',
      sessionId: 'uuid',
      ...markKey,
      status: 'word',
      method: 'word',
      markedAt: 'word',
      updatedAt: 'word',
    },
  },
  corrections: {
    name: '"Correction"',
    key: 'id',
    columns: { id: 'uuid', markId: 'uuid', ...markKey, from: 'word', to: 'word', at: 'word' },
  },
};

/** Parents before their children. */
export const kinds = Object.keys(tables) as Kind[];

export function noRows(): StoredRows {
  return { rooms: [], participants: [], sessions: [], marks: [], corrections: [] };
}

/** The select list that gives a row as it is sent. A deleted participant's token is stored as null. */
export function selectList(kind: Kind): string {
  return Object.keys(tables[kind].columns)
    .map((column) =>
      column === 'qrToken' ? `coalesce("qrToken", '') AS "qrToken"` : `"${column}"`,
    )
    .join(', ');
}
