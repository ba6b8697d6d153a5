import { readOp, type Change, type OpResult } from '@qr-attendance/rules';

import { runSql } from '@/lib/database';

import { Batch, type Owner } from './batch';
import { sawLostHistory, type Cursor } from './cursor';
import { LedgerMoved, lockLedger, renewGeneration, untilNotRaced, type Position } from './ledger';
import { readKnownRows } from './known-rows';
import { invalid } from './refusals';
import { kinds, type StoredRows } from './tables';
import { writeRows } from './write-rows';

type ReadOp = { id: string; change: Change | string };

/** `rows` took the account from `before` to `after`. */
export type Pushed = { results: OpResult[]; rows: StoredRows; before: Position; after: Position };

function read(op: unknown): ReadOp {
  const fields: { id?: unknown; entity?: unknown; op?: unknown } = Object(op);
  const { id } = fields;
  if (typeof id !== 'string' || !id) return { id: '', change: 'id: Must be text' };
  return { id, change: readOp(fields) };
}

/**
 * Stores a batch, whole or not at all. It reads with one statement and writes with another, which
 * fails if the account has moved in between; it then starts again. No lock is held between them,
 * so a suspended process keeps nobody waiting.
 */
export function push(owner: Owner, ops: unknown[], cursor: Cursor | null): Promise<Pushed> {
  const readOps = ops.map(read);
  const changes = readOps.map(({ change }) => change).filter((each) => typeof each !== 'string');

  return untilNotRaced(async () => {
    const known = await readKnownRows(runSql, owner.id, changes);
    const before = known.ledger ?? (await lockLedger(runSql, owner.id));
    // What was read is good only for an account that has stored nothing yet.
    if (!known.ledger && before.revision > 0) throw new LedgerMoved();
    if (await sawLostHistory(owner.id, cursor, before)) {
      await renewGeneration(owner.id, before.generation);
      throw new LedgerMoved();
    }

    const overwritten = kinds.filter((kind) => known[kind].size > 0);
    const batch = new Batch(owner, known);
    const results = readOps.map(({ id, change }) => {
      const refusal = typeof change === 'string' ? invalid(change) : batch.apply(change);
      return { id, status: 200, ...refusal };
    });
    const rows = batch.changedRows();
    const after = await writeRows(runSql, owner.id, before, rows, overwritten);
    return { results, rows, before, after };
  });
}
