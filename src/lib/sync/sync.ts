import { limits, PROTOCOL, type OpResult, type SyncReply } from '@qr-attendance/rules';
import * as z from 'zod';

import { ApiError } from '@/lib/http';

import type { Owner } from './batch';
import { readCursor, revisionSeen, writeCursor } from './cursor';
import { plainRows } from './plain-rows';
import { pullPage, type Page } from './pull';
import { push } from './push';
import { ROOM_DELETED, ROOM_LIMIT } from './refusals';

/** Ops are read one by one, so that a bad one never fails the others. */
export const syncRequest = z.object({
  ops: z.array(z.unknown()),
  cursor: z.string().nullable().default(null),
  protocol: z.int().min(1).max(PROTOCOL, 'This server is older than the app').default(1),
  pageRows: z.int().min(1).optional(),
  echoMarks: z.boolean().default(true),
});

function plainResult(result: OpResult): OpResult {
  return result.code === ROOM_DELETED.code ? { id: result.id, status: 200 } : result;
}

/** Pushes `ops`, then pulls a page. With nothing to push it writes nothing. */
export async function sync(
  owner: Owner,
  request: z.output<typeof syncRequest>,
): Promise<SyncReply> {
  const { ops, protocol, pageRows = Infinity, echoMarks } = request;
  const cursor = readCursor(request.cursor, protocol);
  const { results, rows, before, after } = await push(owner, ops, cursor);
  const seen = revisionSeen(cursor, before, protocol);
  // A device that was up to date lacks only what it just changed, and can merge its marks itself.
  const { changes, end, latest }: Page =
    seen === before.revision
      ? { changes: echoMarks ? rows : { ...rows, marks: [] }, end: after.revision, latest: after }
      : await pullPage(owner.id, seen, after, Math.min(pageRows, limits.rowsPerPage));

  const plain = protocol === 1;
  const reply = {
    results: plain ? results.map(plainResult) : results,
    changes: plain ? plainRows(changes) : changes,
    cursor: writeCursor({ seen: end, protocol, stood: latest }),
    more: end < latest.revision,
    remaining: latest.revision - end,
    generation: latest.generation,
    serverTime: new Date().toISOString(),
  };
  if (results.length > 0 && results.every((result) => result.code === ROOM_LIMIT.code))
    throw new ApiError(ROOM_LIMIT.status, ROOM_LIMIT.code, ROOM_LIMIT.message, { body: reply });
  return reply;
}
