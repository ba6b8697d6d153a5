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

type Table<Row> = {
  name: string;
  key: string;
  columns: Record<keyof Row, 'uuid' | 'text' | 'boolean'>;
};

const lifetime = { createdAt: 'text', updatedAt: 'text' } as const;
const markKey = { roomId: 'uuid', date: 'text', participantId: 'uuid' } as const;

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
      deletedAt: 'text',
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
      qrToken: 'text',
      active: 'boolean',
      activeUpdatedAt: 'text',
      ...lifetime,
      deletedAt: 'text',
    },
  },
  sessions: {
    name: '"Session"',
    key: 'id',
    columns: { id: 'uuid', roomId: 'uuid', date: 'text', status: 'text', ...lifetime },
  },
  marks: {
    name: '"Mark"',
    key: '"sessionId", "participantId"',
    columns: {
      id: 'uuid',
      sessionId: 'uuid',
      ...markKey,
      status: 'text',
      method: 'text',
      markedAt: 'text',
      updatedAt: 'text',
    },
  },
  corrections: {
    name: '"Correction"',
    key: 'id',
    columns: { id: 'uuid', markId: 'uuid', ...markKey, from: 'text', to: 'text', at: 'text' },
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
