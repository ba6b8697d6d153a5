import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { database, type Transaction } from '@/lib/database';

import { appliedMigrations, backedUpTables, FORMAT, LONG_TRANSACTION } from './format';

const BATCH_ROWS = 2000;

async function* backupLines(tx: Transaction, version: string): AsyncGenerator<string> {
  yield `${JSON.stringify({ format: FORMAT, version, migrations: await appliedMigrations(tx) })}\n`;
  for (const table of await backedUpTables(tx)) {
    await tx.$executeRawUnsafe(
      `DECLARE backup NO SCROLL CURSOR FOR SELECT to_json(t)::text AS json FROM ${table} t`,
    );
    for (;;) {
      const rows = await tx.$queryRawUnsafe<{ json: string }[]>(`FETCH ${BATCH_ROWS} FROM backup`);
      if (rows.length === 0) break;
      yield `{"table":${JSON.stringify(table)},"rows":[${rows.map(({ json }) => json)}]}\n`;
    }
    await tx.$executeRaw`CLOSE backup`;
  }
}

/** Writes the database as it stands at one moment to a new file, and counts its accounts. */
export async function writeBackup(file: string, version: string): Promise<number> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const draft = `${file}.${process.pid}.partial`;
  try {
    const accounts = await database().$transaction(
      async (tx) => {
        const output = createWriteStream(draft, { mode: 0o600, flush: true });
        await pipeline(backupLines(tx, version), createGzip(), output);
        return tx.user.count();
      },
      { ...LONG_TRANSACTION, isolationLevel: 'RepeatableRead' },
    );
    await rename(draft, file);
    return accounts;
  } finally {
    await rm(draft, { force: true });
  }
}
