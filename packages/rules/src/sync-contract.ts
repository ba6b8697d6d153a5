import * as z from 'zod';

import type { Op } from './ops';

// What the server wrote is checked for shape alone: it passed the payload schemas on its way in.
const text = z.string();
const lifetime = { createdAt: text, updatedAt: text };
const markKey = { roomId: text, date: text, participantId: text };
const markStatus = z.enum(['present', 'absent']);

export const roomRow = z.object({
  id: text,
  name: text,
  description: text.nullable(),
  ...lifetime,
  deletedAt: text.nullable(),
});

export const participantRow = z.object({
  id: text,
  roomId: text,
  name: text,
  externalId: text.nullable(),
  notes: text.nullable(),
  qrToken: text,
  active: z.boolean(),
  activeUpdatedAt: text,
  ...lifetime,
  deletedAt: text.nullable(),
});

export const sessionRow = z.object({
  roomId: text,
  date: text,
  status: z.enum(['open', 'finished']),
  ...lifetime,
});

export const markRow = z.object({
  ...markKey,
  status: markStatus,
  method: z.enum(['scan', 'manual']),
  markedAt: text,
  updatedAt: text,
});

export const correctionRow = z.object({
  id: text,
  ...markKey,
  from: markStatus,
  to: markStatus,
  at: text,
});

export const opResult = z.object({
  id: text,
  status: z.number(),
  code: text.optional(),
  message: text.optional(),
});
export type OpResult = z.output<typeof opResult>;

/** The parts of a `POST /sync` reply that a device uses; rows also carry their derived ids. */
export const syncReply = z.object({
  results: z.array(opResult),
  changes: z.object({
    rooms: z.array(roomRow),
    participants: z.array(participantRow),
    sessions: z.array(sessionRow),
    marks: z.array(markRow),
    corrections: z.array(correctionRow),
  }),
  cursor: text,
  more: z.boolean(),
  /** An upper bound on the rows that later pages hold. */
  remaining: z.number(),
  /** Changes when a backup is restored; a cursor of another generation pulls from the start. */
  generation: text,
  serverTime: z.iso.datetime(),
});
export type SyncReply = z.output<typeof syncReply>;
export type RowSet = SyncReply['changes'];

/** With `echoMarks: false`, the reply may leave out the marks that this very call stored. */
export type SyncRequest = { ops: Op[]; cursor: string | null; echoMarks?: boolean };
