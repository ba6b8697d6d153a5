import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { open, rename, rm, type FileHandle } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { database, type Transaction } from '@/lib/database';
import { longTransaction } from '@/lib/database/long-transaction';
import { appliedMigrations } from '@/lib/database/migrate';

import { backedUpTables, FORMAT } from './format';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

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

/** A file with no name, which the system frees however this process ends. */
async function namelessFile(beside: string): Promise<FileHandle> {
  const name = `${beside}.${randomUUID()}`;
  const handle = await open(name, 'wx+', 0o600);
  await rm(name);
  return handle;
}

/** Node cannot give an open file a name, so it is copied. That is brief, and no signal cuts it. */
async function publish(draft: FileHandle, file: string): Promise<void> {
  const partial = `${file}.partial`;
  const carryOn = (): void => {};
  for (const signal of STOP_SIGNALS) process.on(signal, carryOn);
  try {
    await rm(partial, { force: true });
    await pipeline(
      draft.createReadStream({ start: 0 }),
      createWriteStream(partial, { flags: 'wx', mode: 0o600, flush: true }),
    );
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
    for (const signal of STOP_SIGNALS) process.off(signal, carryOn);
  }
}

/** Writes the database as it stands at one moment to a new file, and counts its accounts. */
export async function writeBackup(file: string, version: string): Promise<number> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const draft = await namelessFile(file);
  try {
    const accounts = await longTransaction(
      database(),
      async (tx) => {
        await pipeline(backupLines(tx, version), createGzip(), async (chunks) => {
          for await (const chunk of chunks) await draft.appendFile(chunk);
        });
        return tx.user.count();
      },
      'RepeatableRead',
    );
    await publish(draft, file);
    return accounts;
  } finally {
    await draft.close();
  }
}
