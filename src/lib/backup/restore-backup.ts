import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import split from 'split2';

import { database, type Transaction } from '@/lib/database';
import { renewGenerations } from '@/lib/sync/generation';

import {
  appliedMigrations,
  backedUpTables,
  backupBatch,
  backupHeader,
  LONG_TRANSACTION,
} from './format';

function unreadable(file: string, cause: string): Error {
  return new Error(`Cannot read ${file} as a backup: ${cause}. Nothing was changed.`);
}

async function* readLines(file: string): AsyncGenerator<unknown> {
  const parse = (line: string): unknown => JSON.parse(line);
  try {
    // A failure at any stage ends the last one, and so is thrown here.
    yield* pipeline(createReadStream(file), createGunzip(), split(parse), () => {});
  } catch (error) {
    throw unreadable(file, (error as Error).message);
  }
}

async function load(tx: Transaction, file: string): Promise<void> {
  const lines = readLines(file);
  const { data: header } = backupHeader.safeParse((await lines.next()).value);
  if (!header) throw unreadable(file, 'it was not made by `qr-attendance backup`');
  if (String(header.migrations) !== String(await appliedMigrations(tx)))
    throw unreadable(file, `restore it with version ${header.version}, which made it`);

  const tables = await backedUpTables(tx);
  await tx.$executeRawUnsafe(`TRUNCATE ${tables}`);
  for await (const line of lines) {
    const { data: batch } = backupBatch.safeParse(line);
    if (!batch || !tables.includes(batch.table)) throw unreadable(file, 'it is damaged');
    await tx.$executeRawUnsafe(
      `INSERT INTO ${batch.table} SELECT * FROM json_populate_recordset(NULL::${batch.table}, $1::json)`,
      JSON.stringify(batch.rows),
    );
  }
  await tx.$executeRawUnsafe(`ANALYZE ${tables}`);
}

/** Puts a backup in place of the database's contents, whole or not at all. Counts its accounts. */
export function restoreBackup(file: string, { replace = false } = {}): Promise<number> {
  return database().$transaction(async (tx) => {
    if (!replace && (await tx.user.count()) > 0)
      throw new Error('The database already has accounts. Add --replace to erase them.');
    await load(tx, file);
    await renewGenerations(tx);
    return tx.user.count();
  }, LONG_TRANSACTION);
}
