import { runSql } from '@/lib/database';
import { kinds, tables } from '@/lib/sync/tables';

const TABLES = ['"Ledger"', '"Seal"', ...kinds.map((kind) => tables[kind].name)];

/** Copies an account's attendance. The result puts it back, as an older data folder would. */
export async function copyAccountData(ownerId: string): Promise<() => Promise<void>> {
  const copies: string[] = [];
  for (const table of TABLES) {
    const [{ rows }] = await runSql<{ rows: string }>(
      `SELECT coalesce(json_agg(t), '[]')::text AS rows FROM ${table} t WHERE "ownerId" = $1`,
      [ownerId],
    );
    copies.push(rows);
  }
  return async () => {
    await runSql('DELETE FROM "Ledger" WHERE "ownerId" = $1', [ownerId]);
    for (const [index, table] of TABLES.entries()) {
      const rows = `json_populate_recordset(NULL::${table}, $1::text::json)`;
      await runSql(`INSERT INTO ${table} SELECT * FROM ${rows}`, [copies[index]]);
    }
  };
}
