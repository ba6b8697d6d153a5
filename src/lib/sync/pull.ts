import { limits } from '@qr-attendance/rules';

import { signedOut } from '@/lib/accounts/tokens';
import { runSql } from '@/lib/database';

import { asJsonArray, Statement } from './statement';
import { kinds, noRows, selectList, tables, type StoredRows } from './tables';

/** The rows up to revision `end`, of an account that stood at `latest` when they were read. */
export type Page = { changes: StoredRows; end: number; latest: number };

/** The next page after revision `seen`, of an account known to have reached `reached`. */
export async function pullPage(ownerId: string, seen: number, reached: number): Promise<Page> {
  if (seen === reached) return { changes: noRows(), end: seen, latest: seen };
  const statement = new Statement();
  const owner = statement.bind(ownerId, 'text');
  const unseen = `"ownerId" = ${owner} AND revision > ${statement.bind(seen, 'int')}`;
  const { rowsPerPage } = limits;

  // Rewritten and erased rows leave gaps, so a full page ends where its last row is found.
  const revisions = kinds.map(
    (kind) => `(SELECT revision FROM ${tables[kind].name} WHERE ${unseen}
      ORDER BY revision LIMIT ${rowsPerPage})`,
  );
  const end =
    reached - seen <= rowsPerPage
      ? `least(revision, ${statement.bind(seen + rowsPerPage, 'int')})`
      : `coalesce((${revisions.join(' UNION ALL ')}
          ORDER BY revision OFFSET ${rowsPerPage - 1} LIMIT 1), revision)`;
  const lists = kinds.map((kind) => {
    const rows = `SELECT ${selectList(kind)} FROM ${tables[kind].name}
      WHERE ${unseen} AND revision <= page."end"`;
    return `${asJsonArray(rows)} AS ${kind}`;
  });

  // One statement sees one moment: a row rewritten meanwhile is on this page or counts as more.
  const page = await statement.firstRow<(StoredRows & Omit<Page, 'changes'>) | undefined>(
    runSql,
    `WITH page AS MATERIALIZED (
      SELECT revision AS latest, ${end} AS "end" FROM "Ledger" WHERE "ownerId" = ${owner})
    SELECT latest, "end", ${lists} FROM page`,
  );
  if (!page) throw signedOut();
  const { latest, end: last, ...changes } = page;
  return { changes, end: last, latest };
}
