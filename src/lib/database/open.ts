import { mkdir } from 'node:fs/promises';

import { PrismaClient } from '@/generated/prisma/client';
import type { Settings } from '@/lib/settings';

import { shared } from './current';
import type { Driver } from './driver';
import { openEmbedded, openInMemory } from './embedded';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { newSecret, settleSecret } from './secret';

/** Where an installed server keeps what a new database is made from. */
export type DatabaseFiles = { migrations: string; template?: string };

const MIGRATIONS = 'prisma/migrations';

async function adopt(
  driver: Driver,
  migrations: string,
  findSecret: (client: PrismaClient) => Promise<string>,
): Promise<void> {
  const client = new PrismaClient({
    adapter: driver.adapter,
    errorFormat: 'minimal',
    // The embedded database runs one transaction at a time, so one may wait for many.
    transactionOptions: { maxWait: 30_000, timeout: 60_000 },
  });
  try {
    await migrate(client, migrations);
    shared.qrAttendanceDatabase = { client, driver, secret: await findSecret(client) };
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

export async function closeDatabase(): Promise<void> {
  const open = shared.qrAttendanceDatabase;
  shared.qrAttendanceDatabase = undefined;
  await open?.client.$disconnect();
  await open?.driver.close();
}
