import {
  merges,
  rowSchemas,
  type Change,
  type Entity,
  type Mark,
  type RowOf,
  type SessionKey,
} from '@qr-attendance/rules';
import * as z from 'zod';

import { readStored } from './storage';
import type { Chunk, TableSpec } from './table';

// Where and how the server's rows are stored. This is the stored format: see docs/sync.md before changing it.

export type AnyRow = Change['row'];
export type EntityTable = TableSpec<AnyRow> & {
  entity: Entity;
  merge(known: AnyRow, incoming: AnyRow): AnyRow;
};

/** `seenHere` is why this device speaks up when the person stops being present. */
export type StoredMark = Mark & { seenHere?: boolean };

// A row with free text can reach 7 kB, and no value may pass 1 MB.
const TEXT_ROWS = 100;
const SMALL_ROWS = 500;

function chunkOf<Row>(row: z.ZodType<Row>): z.ZodType<Chunk<Row>> {
  return z.object({ chunks: z.int().min(1).max(100_000).optional(), rows: z.array(row) });
}

function plain<Row>(row: z.ZodType<Row>): Pick<TableSpec<Row>, 'encode' | 'decode'> {
  const chunk = chunkOf(row);
  return { encode: (value) => value, decode: (value) => readStored(chunk, value) };
}

const byId = ({ id }: { id: string }): string => id;
const byDate = ({ date }: SessionKey): string => date;
const rooms = { ...plain(rowSchemas.room), rowsPerChunk: TEXT_ROWS, keyOf: byId };
const people = { ...plain(rowSchemas.participant), rowsPerChunk: TEXT_ROWS, keyOf: byId };
const sessions = { ...plain(rowSchemas.session), rowsPerChunk: SMALL_ROWS, keyOf: byDate };
const corrections = { ...plain(rowSchemas.correction), rowsPerChunk: SMALL_ROWS, keyOf: byId };

// Marks are most of a store, so each is a tuple, which ends early unless it has a history.
const { participantId, status, method, markedAt, updatedAt, takenBack, others } =
  rowSchemas.mark.shape;
const markChunk = chunkOf(
  z.tuple([participantId, status, method, markedAt, updatedAt, z.boolean(), takenBack, others]),
);

function marks({ roomId, date }: SessionKey): Omit<TableSpec<StoredMark>, 'name'> {
  return {
    rowsPerChunk: SMALL_ROWS,
    keyOf: (mark) => mark.participantId,
    encode: (mark) => [
      mark.participantId,
      mark.status,
      mark.method,
      mark.markedAt,
      mark.updatedAt,
      mark.seenHere ?? false,
      ...(mark.takenBack || mark.others ? [mark.takenBack, mark.others] : []),
    ],
    decode(value) {
      const chunk = readStored(markChunk, value);
      return (
        chunk && {
          chunks: chunk.chunks,
          rows: chunk.rows.map((row) => ({
            roomId,
            date,
            participantId: row[0],
            status: row[1],
            method: row[2],
            markedAt: row[3],
            updatedAt: row[4],
            seenHere: row[5],
            takenBack: row[6],
            others: row[7],
          })),
        }
      );
    },
  };
}

/** Forgets the row type, so that tables of every kind can be read in one call. */
function table<Kind extends Entity>(
  entity: Kind,
  name: string,
  spec: Omit<TableSpec<RowOf<Kind>>, 'name'>,
): EntityTable {
  return { entity, name, merge: merges[entity], ...spec } as EntityTable;
}

export const roomsTable = table('room', 'rooms', rooms);

export const ROOM_CONTENTS = 'room/';

export function roomPrefix(roomId: string): string {
  return `${ROOM_CONTENTS}${roomId}/`;
}

export function rosterTables(roomId: string): [EntityTable, EntityTable] {
  return [
    table('participant', `${roomPrefix(roomId)}participants`, people),
    table('session', `${roomPrefix(roomId)}sessions`, sessions),
  ];
}

export function dayTables(day: SessionKey): [EntityTable, EntityTable] {
  const prefix = `${roomPrefix(day.roomId)}${day.date}/`;
  return [
    table('mark', `${prefix}marks`, marks(day)),
    table('correction', `${prefix}corrections`, corrections),
  ];
}

export function tableFor({ entity, row }: Change): EntityTable {
  if (entity === 'room') return roomsTable;
  if (entity === 'participant') return rosterTables(row.roomId)[0];
  if (entity === 'session') return rosterTables(row.roomId)[1];
  return dayTables(row)[entity === 'mark' ? 0 : 1];
}

/** The days that have a value among the keys under `ROOM_CONTENTS`. */
export function daysAmong(keys: string[]): SessionKey[] {
  const parts = keys.map((key) => key.split('/')).filter((path) => path.length === 5);
  const days = new Map(parts.map(([, roomId, date]) => [roomId + date, { roomId, date }]));
  return [...days.values()];
}
