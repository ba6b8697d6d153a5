import type { Transaction } from '@/lib/database';

import { IdTaken, type Position } from './ledger';
import { Statement } from './statement';
import { kinds, tables, type Kind, type StoredRows } from './tables';

function upsert(kind: Kind, rows: string, owner: string, lastRevision: string): string {
  const { name, key } = tables[kind];
  const columns = Object.entries(tables[kind].columns).filter(([column]) => column !== 'ownerId');
  const names = columns.map(([column]) => `"${column}"`);
  const values = names.map((column) => (column === '"qrToken"' ? `nullif(${column}, '')` : column));
  const updates = ['revision', ...names].map((column) => `${column} = EXCLUDED.${column}`);
  const record = columns.map(([column, type]) => `"${column}" ${type}`);
  return `INSERT INTO ${name} AS t ("ownerId", revision, ${names})
    SELECT ${owner}, ${lastRevision} + ordinality, ${values}
    FROM ROWS FROM (json_to_recordset(${rows}) AS (${record})) WITH ORDINALITY
    ON CONFLICT (${key}) DO UPDATE SET ${updates} WHERE t."ownerId" = ${owner}
    RETURNING 1`;
}

/**
 * Stores `rows` in one statement, each under the account's next revision, and erases the contents
 * of the deleted rooms among them. The caller holds the account's lock.
 */
export async function writeRows(
  tx: Transaction,
  ownerId: string,
  ledger: Position,
  rows: StoredRows,
): Promise<Position> {
  const written = kinds.filter((kind) => rows[kind].length > 0);
  if (written.length === 0) return ledger;
  const statement = new Statement();
  const owner = statement.bind(ownerId, 'text');
  const steps: string[] = [];
  let { revision } = ledger;

  for (const kind of written) {
    const json = statement.bind(JSON.stringify(rows[kind]), 'json');
    steps.push(`${kind} AS (${upsert(kind, json, owner, statement.bind(revision, 'int'))})`);
    revision += rows[kind].length;
  }

  const deletedRooms = rows.rooms.filter((room) => room.deletedAt).map((room) => room.id);
  if (deletedRooms.length > 0) {
    const inDeletedRoom = `"roomId" = ANY(${statement.bind(deletedRooms, 'uuid[]')})`;
    for (const kind of kinds.filter((kind) => kind !== 'rooms'))
      steps.push(`erased_${kind} AS (
        DELETE FROM ${tables[kind].name} WHERE "ownerId" = ${owner} AND ${inDeletedRoom})`);
  }

  const { count } = await statement.firstRow<{ count: number }>(
    tx,
    `WITH ${steps}
    UPDATE "Ledger" SET revision = ${statement.bind(revision, 'int')} WHERE "ownerId" = ${owner}
    RETURNING (${written.map((kind) => `(SELECT count(*) FROM ${kind})`).join(' + ')})::int AS count`,
  );
  if (count !== revision - ledger.revision) throw new IdTaken();
  return { ...ledger, revision };
}
