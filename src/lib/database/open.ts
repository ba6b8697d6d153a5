import { mkdir } from 'node:fs/promises';

import { PrismaClient } from '@/generated/prisma/client';
import type { Settings } from '@/lib/settings';

import { current, shared, type Transaction } from './current';
import type { Adapter, Driver } from './driver';
import { openEmbedded, openInMemory } from './embedded';
import { longTransaction } from './long-transaction';
import { migrate, undoMigrations } from './migrate';
import { openPostgres } from './postgres';
import { newSecret, settleSecret } from './secret';

/** Where an installed server keeps what a new database is made from. */
export type DatabaseFiles = { migrations: string; template?: string };

const MIGRATIONS = 'prisma/migrations';

function clientFor(adapter: Adapter): PrismaClient {
  return new PrismaClient({
    adapter,
    errorFormat: 'minimal',
    // The embedded database runs one transaction at a time, so one may wait for many.
    transactionOptions: { maxWait: 30_000, timeout: 60_000 },
  });
}

async function adopt(
  driver: Driver,
  migrations: string,
  findSecret: (client: PrismaClient) => Promise<string>,
): Promise<void> {
  const client = clientFor(driver.adapter);
  try {
    await longTransaction(client, (tx) => migrate(tx, migrations));
    shared.qrAttendanceDatabase = { client, driver, migrations, secret: await findSecret(client) };
  } catch (error) {
    await driver.close();
    throw error;
  }
}

/** Opens and migrates the database. What it throws is one line, fit to show to the operator. */
export async function openDatabase(
  settings: Settings,
  { migrations, template }: DatabaseFiles = { migrations: MIGRATIONS },
): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = settings;
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  const driver = await (DATABASE_URL
    ? openPostgres(DATABASE_URL)
    : openEmbedded(DATA_DIR, template));
  await adopt(driver, migrations, (client) => settleSecret(client, settings));
}

/** A database that is gone once closed, for tests. */
export async function openMemoryDatabase(): Promise<void> {
  await adopt(await openInMemory(), MIGRATIONS, async () => newSecret());
}

/**
 * Puts what `fill` makes of a database with no tables in place of the open one, whole or not at
 * all. `fill` is told where the migrations are. Either way, the database is then fit only to close.
 */
export function replaceDatabase<Result>(
  fill: (tx: Transaction, migrations: string) => Promise<Result>,
): Promise<Result> {
  const { driver, migrations } = current();
  return driver.replace((adapter) => {
    const client = clientFor(adapter);
    return longTransaction(client, async (tx) => {
      await undoMigrations(tx);
      return fill(tx, migrations);
    }).finally(() => client.$disconnect());
  });
}

export async function closeDatabase(): Promise<void> {
  const open = shared.qrAttendanceDatabase;
  shared.qrAttendanceDatabase = undefined;
  await open?.client.$disconnect();
  await open?.driver.close();
}
