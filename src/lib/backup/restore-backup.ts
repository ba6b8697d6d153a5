import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import split from 'split2';

import { database, type Transaction } from '@/lib/database';
import { knownMigrations, migrate } from '@/lib/database/migrate';
import { replaceDatabase } from '@/lib/database/open';
import { renewGenerations } from '@/lib/sync/ledger';

import { keepAccountFacts, readAccountFacts } from './account-facts';
import { backedUpTables, backupBatch, backupHeader, LEFT_OUT } from './format';

async function* readLines(file: string): AsyncGenerator<unknown> {
  const parse = (line: string): unknown => JSON.parse(line);
  // A failure at any stage ends the last one, and so is thrown here.
  yield* pipeline(createReadStream(file), createGunzip(), split(parse), () => {});
}

/** Builds the tables as the backup's release had them, fills them, and migrates from there. */
async function load(tx: Transaction, migrations: string, file: string): Promise<void> {
  const lines = readLines(file);
  const { data: header } = backupHeader.safeParse((await lines.next()).value);
  if (!header) throw new Error('it was not made by `qr-attendance backup`');
  const known = await knownMigrations(migrations);
  if (header.migrations.some((name) => !known.includes(name)))
    throw new Error(`it needs version ${header.version} or newer, so upgrade this server`);

  await migrate(tx, migrations, header.migrations);
  const tables = await backedUpTables(tx);
  for await (const line of lines) {
    const { data: batch } = backupBatch.safeParse(line);
    if (batch && LEFT_OUT.includes(batch.table)) continue;
    if (!batch || !tables.includes(batch.table)) throw new Error('it is damaged');
    await tx.$executeRawUnsafe(
      `INSERT INTO ${batch.table} SELECT * FROM json_populate_recordset(NULL::${batch.table}, $1::json)`,
      JSON.stringify(batch.rows),
    );
  }
  await migrate(tx, migrations);
}

/**
 * Puts a backup of this or an older release in place of the database, whole or not at all, and
 * counts its accounts. Close the database afterwards.
 */
export async function restoreBackup(file: string, { replace = false } = {}): Promise<number> {
  const facts = await readAccountFacts(database());
  if (!replace && facts.users.length > 0)
    throw new Error('The database already has accounts. Add --replace to erase them.');

  return replaceDatabase(async (tx, migrations) => {
    try {
      await load(tx, migrations, file);
      await keepAccountFacts(tx, facts);
      await renewGenerations(tx);
      await tx.$executeRawUnsafe(`ANALYZE ${await backedUpTables(tx)}`);
      return await tx.user.count();
    } catch (error) {
      const cause = (error as Error).message.trim().replace(/\s+/g, ' ');
      throw new Error(`Cannot restore ${file}: ${cause}. Nothing was changed.`);
    }
  });
}
