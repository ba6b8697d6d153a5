import * as z from 'zod';

import type { Op } from './ops';
import { rowSchemas } from './rows';

/** A call of protocol 1, the default, is never shown what was taken back. */
export const PROTOCOL = 2;

export const opResult = z.object({
  id: z.string(),
  status: z.number(),
  code: z.string().optional(),
  message: z.string().optional(),
});
export type OpResult = z.output<typeof opResult>;

/** The parts of a `POST /sync` reply that a device uses; rows also carry their derived ids. */
export const syncReply = z.object({
  results: z.array(opResult),
  changes: z.object({
    rooms: z.array(rowSchemas.room),
    participants: z.array(rowSchemas.participant),
    sessions: z.array(rowSchemas.session),
    marks: z.array(rowSchemas.mark),
    corrections: z.array(rowSchemas.correction),
  }),
  cursor: z.string(),
  more: z.boolean(),
  /** An upper bound on the rows that later pages hold. */
  remaining: z.number(),
  /** Changes when the server has lost history; a cursor of another generation pulls from the start. */
  generation: z.string(),
  serverTime: z.iso.datetime(),
});
export type SyncReply = z.output<typeof syncReply>;
export type RowSet = SyncReply['changes'];

export type SyncRequest = {
  ops: Op[];
  cursor: string | null;
  protocol?: number;
  /** The most rows that the reply should hold. */
  pageRows?: number;
  /** With false, the reply may leave out the marks that this very call stored. */
  echoMarks?: boolean;
};
