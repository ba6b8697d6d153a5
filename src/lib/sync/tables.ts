import {
  rowSchemas,
  type Correction,
  type Mark,
  type Participant,
  type Room,
  type Session,
} from '@qr-attendance/rules';
import * as z from 'zod';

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
export type ColumnType = 'uuid' | 'boolean' | 'int' | 'word' | 'text' | 'json';

type Table = { name: string; key: string; columns: Record<string, ColumnType> };

function columnType(field: z.core.$ZodType): ColumnType {
  if (field instanceof z.ZodOptional || field instanceof z.ZodNullable)
    return columnType(field.unwrap());
  if (field instanceof z.ZodString) return field.description as ColumnType;
  if (field instanceof z.ZodEnum) return 'word';
  if (field instanceof z.ZodBoolean) return 'boolean';
  return field instanceof z.ZodNumber ? 'int' : 'json';
}

function table(name: string, row: z.ZodObject, derived: Table['columns'], key = 'id'): Table {
  const own = Object.entries(row.shape).map(([column, field]) => [column, columnType(field)]);
  return { name: `"${name}"`, key, columns: { ...derived, ...Object.fromEntries(own) } };
}

const { room, participant, session, mark, correction } = rowSchemas;

export const tables: Record<Kind, Table> = {
  rooms: table('Room', room, { ownerId: 'text' }),
  participants: table('Participant', participant, {}),
  sessions: table('Session', session, { id: 'uuid' }),
  marks: table('Mark', mark, { id: 'uuid', sessionId: 'uuid' }, '"sessionId", "participantId"'),
  corrections: table('Correction', correction, { markId: 'uuid' }),
};

/** Parents before their children. */
export const kinds = Object.keys(tables) as Kind[];

export function noRows(): StoredRows {
  return { rooms: [], participants: [], sessions: [], marks: [], corrections: [] };
}

/** The select list that gives a row as it is sent. A deleted participant's token is stored as null. */
export function selectList(kind: Kind): string {
  return Object.entries(tables[kind].columns)
    .map(([column, type]) => {
      if (column === 'qrToken') return `coalesce("qrToken", '') AS "qrToken"`;
      return type === 'json' ? `"${column}"::json` : `"${column}"`;
    })
    .join(', ');
}
