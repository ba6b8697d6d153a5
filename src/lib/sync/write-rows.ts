import type { Transaction } from '@/lib/database';

import { LedgerMoved, type Position } from './ledger';
import { Statement } from './statement';
import { kinds, tables, type Kind, type StoredRows } from './tables';

// If another account has stored the id since it was read, the null fails the whole statement.
const KEEP_OWNER = `"ownerId" = CASE WHEN t."ownerId" = EXCLUDED."ownerId" THEN t."ownerId" END`;

function insert(kind: Kind, rows: string, lastRevision: string, overwrite: boolean): string {
  const { name, key } = tables[kind];
  const columns = Object.entries(tables[kind].columns).filter(([column]) => column !== 'ownerId');
  const names = columns.map(([column]) => `"${column}"`);
  const values = names.map((column) => (column === '"qrToken"' ? `nullif(${column}, '')` : column));
  const updates = ['revision', ...names].map((column) => `${column} = EXCLUDED.${column}`);
  const record = columns.map(([column, type]) => `"${column}" ${type}`);
  return `INSERT INTO ${name} AS t ("ownerId", revision, ${names})
    SELECT "ownerId", ${lastRevision} + ordinality, ${values}
    FROM locked, ROWS FROM (json_to_recordset(${rows}) AS (${record})) WITH ORDINALITY
    ${overwrite ? `ON CONFLICT (${key}) DO UPDATE SET ${KEEP_OWNER}, ${updates}` : ''}`;
}

/**
 * Stores `rows`, each under the account's next revision, and erases the contents of the deleted
 * rooms among them. It is one statement, which locks the account and writes nothing unless the
 * account still stands at `ledger`. Rows of a kind that is not `overwritten` must be new, which
 * spares a lookup for each.
 */
export async function writeRows(
  client: Transaction,
  ownerId: string,
  ledger: Position,
  rows: StoredRows,
  overwritten: Kind[] = [],
): Promise<Position> {
  const statement = new Statement();
  const owner = statement.bind(ownerId, 'text');
  const steps: string[] = [];
  let { revision } = ledger;

  for (const kind of kinds.filter((kind) => rows[kind].length > 0)) {
    const json = statement.bind(JSON.stringify(rows[kind]), 'json');
    const last = statement.bind(revision, 'int');
    steps.push(`${kind} AS (${insert(kind, json, last, overwritten.includes(kind))})`);
    revision += rows[kind].length;
  }
  if (steps.length === 0) return ledger;

  const deletedRooms = rows.rooms.filter((room) => room.deletedAt).map((room) => room.id);
  if (deletedRooms.length > 0) {
    const inDeletedRoom = `"roomId" = ANY(${statement.bind(deletedRooms, 'uuid[]')})`;
    for (const kind of kinds.filter((kind) => kind !== 'rooms'))
      steps.push(`erased_${kind} AS (DELETE FROM ${tables[kind].name}
        WHERE "ownerId" = (SELECT "ownerId" FROM locked) AND ${inDeletedRoom})`);
  }

  const written = await statement.firstRow<object | undefined>(
    client,
    `WITH locked AS (
      UPDATE "Ledger" SET revision = ${statement.bind(revision, 'int')}
      WHERE "ownerId" = ${owner} AND revision = ${statement.bind(ledger.revision, 'int')}
        AND generation = ${statement.bind(ledger.generation, 'uuid')}
      RETURNING "ownerId"
    ), ${steps} SELECT * FROM locked`,
  );
  if (!written) throw new LedgerMoved();
  return { ...ledger, revision };
}
