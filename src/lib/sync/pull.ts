import { signedOut } from '@/lib/accounts/tokens';
import { runSql } from '@/lib/database';

import type { Position } from './ledger';
import { asJsonArray, Statement } from './statement';
import { kinds, noRows, selectList, tables, type StoredRows } from './tables';

/** The rows up to revision `end`, of an account that stood at `latest` when they were read. */
export type Page = { changes: StoredRows; end: number; latest: Position };

/** The next page after revision `seen`, of an account known to have reached `reached`. */
export async function pullPage(
  ownerId: string,
  seen: number,
  reached: Position,
  pageRows: number,
): Promise<Page> {
  if (seen === reached.revision) return { changes: noRows(), end: seen, latest: reached };
  const statement = new Statement();
  const owner = statement.bind(ownerId, 'text');
  const unseen = `"ownerId" = ${owner} AND revision > ${statement.bind(seen, 'int')}`;
  const size = statement.bind(pageRows, 'int');

  // Rewritten and erased rows leave gaps, so a full page ends where its last row is found.
  const revisions = kinds.map(
    (kind) => `(SELECT revision FROM ${tables[kind].name} WHERE ${unseen}
      ORDER BY revision LIMIT ${size})`,
  );
  const end =
    reached.revision - seen <= pageRows
      ? `least(revision, ${statement.bind(seen, 'int')} + ${size})`
      : `coalesce((${revisions.join(' UNION ALL ')}
          ORDER BY revision OFFSET ${size} - 1 LIMIT 1), revision)`;
  const lists = kinds.map((kind) => {
    const rows = `SELECT ${selectList(kind)} FROM ${tables[kind].name}
      WHERE ${unseen} AND revision <= page."end"`;
    return `${asJsonArray(rows)} AS ${kind}`;
  });

  // One statement sees one moment: a row rewritten meanwhile is on this page or counts as more.
  const page = await statement.firstRow<
    (StoredRows & Omit<Position, 'generation'> & { end: number }) | undefined
  >(
    runSql,
    `WITH page AS MATERIALIZED (
      SELECT revision AS latest, seal, ${end} AS "end" FROM "Ledger" WHERE "ownerId" = ${owner})
    SELECT latest AS revision, seal, "end", ${lists} FROM page`,
  );
  if (!page) throw signedOut();
  const { revision, seal, end: last, ...changes } = page;
  return { changes, end: last, latest: { ...reached, revision, seal } };
}
