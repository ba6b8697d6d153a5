import { readOp, type Change, type OpResult } from '@qr-attendance/rules';

import { runSql, sqlWithin, type RunSql } from '@/lib/database';

import { Batch, type Owner } from './batch';
import { isAhead, revisionSeen } from './cursor';
import { renewGeneration } from './generation';
import { readKnownRows } from './known-rows';
import { LedgerMoved, lostARace, underLedgerLock, type Position } from './ledger';
import type { Page } from './pull';
import { invalid } from './refusals';
import { writeRows } from './write-rows';

const MERGED_KINDS = ['rooms', 'participants', 'sessions', 'marks'] as const;

type ReadOp = { id: string; change: Change | string };

/** `page` is there when the caller's pull needs no query. */
export type Pushed = { results: OpResult[]; ledger: Position; page?: Page };

function read(op: unknown): ReadOp {
  const fields: { id?: unknown; entity?: unknown; op?: unknown } = Object(op);
  const { id } = fields;
  if (typeof id !== 'string' || !id) return { id: '', change: 'id: Must be text' };
  return { id, change: readOp(fields) };
}

async function mergeAndWrite(
  run: RunSql,
  owner: Owner,
  ops: ReadOp[],
  cursor: string | null,
): Promise<Pushed> {
  const changes = ops.map(({ change }) => change).filter((change) => typeof change !== 'string');
  const known = await readKnownRows(run, owner.id, changes);
  const before = known.ledger;
  if (!before || isAhead(cursor, before)) throw new LedgerMoved();

  const overwritten = MERGED_KINDS.filter((kind) => known[kind].size > 0);
  const batch = new Batch(owner, known);
  const results = ops.map(({ id, change }) => {
    const refusal = typeof change === 'string' ? invalid(change) : batch.apply(change);
    return { id, status: 200, ...refusal };
  });
  const rows = batch.changedRows();
  const ledger = await writeRows(run, owner.id, before, rows, overwritten);

  if (revisionSeen(cursor, before.generation) < before.revision) return { results, ledger };
  // A device that was up to date lacks only what it just changed, at most two rows an op.
  const page = { changes: rows, end: ledger.revision, latest: ledger.revision };
  return { results, ledger, page };
}

/**
 * Stores a batch, whole or not at all. The usual call is two statements, of which only the write
 * takes the account's lock. One that loses a race holds the lock across both.
 */
export async function push(owner: Owner, ops: unknown[], cursor: string | null): Promise<Pushed> {
  const readOps = ops.map(read);
  try {
    return await mergeAndWrite(runSql, owner, readOps, cursor);
  } catch (error) {
    if (!lostARace(error)) throw error;
  }
  return underLedgerLock(owner.id, async (tx, ledger) => {
    if (isAhead(cursor, ledger)) await renewGeneration(tx, owner.id);
    return mergeAndWrite(sqlWithin(tx), owner, readOps, cursor);
  });
}
