import { limits, readOp, type Change, type OpResult, type SyncReply } from '@qr-attendance/rules';
import * as z from 'zod';

import { ApiError } from '@/lib/http';

import { Batch, type Owner } from './batch';
import { revisionSeen, writeCursor } from './cursor';
import { renewGeneration } from './generation';
import { readKnownRows } from './known-rows';
import { readLedger, underLedgerLock, type Position } from './ledger';
import { pullPage, type Page } from './pull';
import { invalid, ROOM_LIMIT } from './refusals';
import { writeRows } from './write-rows';

/** Ops are read one by one, so that a bad one never fails the others. */
export const syncRequest = z.object({
  ops: z.array(z.unknown()),
  cursor: z.string().nullable().default(null),
});

type ReadOp = { id: string; change: Change | string };
type Pushed = { results: OpResult[]; ledger: Position; page?: Page };

function read(op: unknown): ReadOp {
  const fields: { id?: unknown; entity?: unknown; op?: unknown } = Object(op);
  const { id } = fields;
  if (typeof id !== 'string' || !id) return { id: '', change: 'id: Must be text' };
  return { id, change: readOp(fields) };
}

function push(owner: Owner, ops: ReadOp[], cursor: string | null): Promise<Pushed> {
  const changes = ops.flatMap(({ change }) => (typeof change === 'string' ? [] : [change]));
  return underLedgerLock(owner.id, async (tx, before) => {
    // A cursor from the future means a restored backup, whose revisions are about to be reused.
    if (revisionSeen(cursor, before.generation) > before.revision)
      before = { ...before, generation: await renewGeneration(tx, owner.id) };

    const batch = new Batch(owner, await readKnownRows(tx, owner.id, changes));
    const results = ops.map(({ id, change }) => {
      const refusal = typeof change === 'string' ? invalid(change) : batch.apply(change);
      return { id, status: 200, ...refusal };
    });
    const rows = batch.changedRows();
    const ledger = await writeRows(tx, owner.id, before, rows);

    // A device that was up to date lacks only what it just changed, at most two rows an op.
    if (revisionSeen(cursor, before.generation) < before.revision) return { results, ledger };
    const page = { changes: rows, end: ledger.revision, latest: ledger.revision };
    return { results, ledger, page };
  });
}

/** Pushes `ops`, then pulls a page. With nothing to push it takes no lock and writes nothing. */
export async function sync(
  owner: Owner,
  { ops, cursor }: z.output<typeof syncRequest>,
): Promise<SyncReply> {
  if (ops.length > limits.opsPerCall)
    throw new ApiError(413, 'too_large', `Send at most ${limits.opsPerCall} ops a call`);

  const idle = ops.length === 0 ? await readLedger(owner.id) : undefined;
  const { results, ledger, page }: Pushed =
    idle && revisionSeen(cursor, idle.generation) <= idle.revision
      ? { results: [], ledger: idle }
      : await push(owner, ops.map(read), cursor);

  const { generation } = ledger;
  const { changes, end, latest } =
    page ?? (await pullPage(owner.id, revisionSeen(cursor, generation), ledger.revision));
  const reply = {
    results,
    changes,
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
