import { limits, type SyncReply } from '@qr-attendance/rules';
import * as z from 'zod';

import { ApiError } from '@/lib/http';

import type { Owner } from './batch';
import { isAhead, revisionSeen, writeCursor } from './cursor';
import { readLedger } from './ledger';
import { pullPage } from './pull';
import { push, type Pushed } from './push';
import { ROOM_LIMIT } from './refusals';

/** Ops are read one by one, so that a bad one never fails the others. */
export const syncRequest = z.object({
  ops: z.array(z.unknown()),
  cursor: z.string().nullable().default(null),
  echoMarks: z.boolean().default(true),
});

/** Pushes `ops`, then pulls a page. With nothing to push it takes no lock and writes nothing. */
export async function sync(
  owner: Owner,
  { ops, cursor, echoMarks }: z.output<typeof syncRequest>,
): Promise<SyncReply> {
  if (ops.length > limits.opsPerCall)
    throw new ApiError(413, 'too_large', `Send at most ${limits.opsPerCall} ops a call`);

  const idle = ops.length === 0 ? await readLedger(owner.id) : undefined;
  const { results, ledger, page }: Pushed =
    idle && !isAhead(cursor, idle) ? { results: [], ledger: idle } : await push(owner, ops, cursor);

  const { generation } = ledger;
  const { changes, end, latest } =
    page ?? (await pullPage(owner.id, revisionSeen(cursor, generation), ledger.revision));
  const reply = {
    results,
    // A mark is stored whole, so those on the push's own page are just as they were sent.
    changes: page && !echoMarks ? { ...changes, marks: [] } : changes,
    cursor: writeCursor({ generation, revision: end }),
    more: end < latest,
    remaining: latest - end,
    generation,
    serverTime: new Date().toISOString(),
  };
  if (results.length > 0 && results.every((result) => result.code === ROOM_LIMIT.code))
    throw new ApiError(ROOM_LIMIT.status, ROOM_LIMIT.code, ROOM_LIMIT.message, { body: reply });
  return reply;
}
