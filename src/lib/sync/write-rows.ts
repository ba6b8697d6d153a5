import { randomUUID } from 'node:crypto';

import type { RunSql } from '@/lib/database';

import { LedgerMoved, type Position } from './ledger';
import { Statement } from './statement';
import { kinds, tables, type ColumnType, type Kind, type StoredRows } from './tables';

// If another account has stored the id since it was read, the null fails the whole statement.
const KEEP_OWNER = `"ownerId" = CASE WHEN t."ownerId" = EXCLUDED."ownerId" THEN t."ownerId" END`;

/** Empty when no row has a value: `unnest` fills a short array with nulls. */
function valuesOf(rows: Record<string, unknown>[], column: string, type: ColumnType): unknown[] {
  const values = rows.map((row) => row[column] ?? null);
  if (values.every((value) => value === null)) return [];
  return type === 'json' ? values.map((value) => value && JSON.stringify(value)) : values;
}

function insert(
  statement: Statement,
  kind: Kind,
  rows: Record<string, unknown>[],
  lastRevision: number,
): string {
  const columns = Object.entries(tables[kind].columns).filter(([column]) => column !== 'ownerId');
  const names = columns.map(([column]) => `"${column}"`);
  const arrays = columns.map(([column, type]) =>
    statement.bindAll(valuesOf(rows, column, type), type),
  );
  return `INSERT INTO ${tables[kind].name} AS t ("ownerId", revision, ${names})
    SELECT "ownerId", ${statement.bind(lastRevision, 'int')} + ordinality, ${names}
    FROM locked, unnest(${arrays}) WITH ORDINALITY r(${names})`;
}

function overwrite(kind: Kind): string {
  const { key, columns } = tables[kind];
  const updates = ['revision', ...Object.keys(columns)]
    .filter((column) => column !== 'ownerId')
    .map((column) => `"${column}" = EXCLUDED."${column}"`);
  return `ON CONFLICT (${key}) DO UPDATE SET ${KEEP_OWNER}, ${updates}`;
}

/**
 * Stores `rows`, each under the account's next revision, and erases the contents of the deleted
 * rooms among them. It is one statement, which locks the account and writes nothing unless the
 * account still stands at `ledger`. Rows of a kind that is not `overwritten` must be new, which
 * spares a lookup for each.
 */
export async function writeRows(
  run: RunSql,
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
    const onConflict = overwritten.includes(kind) ? overwrite(kind) : '';
    steps.push(`${kind} AS (${insert(statement, kind, rows[kind], revision)} ${onConflict})`);
    revision += rows[kind].length;
  }
  if (steps.length === 0) return ledger;

  const deletedRooms = rows.rooms.filter((room) => room.deletedAt).map((room) => room.id);
  if (deletedRooms.length > 0) {
    const inDeletedRoom = `"roomId" = ANY(${statement.bindAll(deletedRooms, 'uuid')})`;
    for (const kind of kinds.filter((kind) => kind !== 'rooms'))
      steps.push(`erased_${kind} AS (DELETE FROM ${tables[kind].name}
        WHERE "ownerId" = (SELECT "ownerId" FROM locked) AND ${inDeletedRoom})`);
  }

  const seal = randomUUID();
  const written = await statement.firstRow<object | undefined>(
    run,
    `WITH locked AS (
      UPDATE "Ledger" SET revision = ${statement.bind(revision, 'int')},
        seal = ${statement.bind(seal, 'uuid')}
      WHERE "ownerId" = ${owner} AND revision = ${statement.bind(ledger.revision, 'int')}
        AND generation = ${statement.bind(ledger.generation, 'uuid')}
      RETURNING "ownerId", revision, seal
    ), sealed AS (INSERT INTO "Seal" ("ownerId", revision, seal) SELECT * FROM locked),
    ${steps} SELECT revision FROM locked`,
  );
  if (!written) throw new LedgerMoved();
  return { ...ledger, revision, seal };
}
