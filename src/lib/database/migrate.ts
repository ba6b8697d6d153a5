import { createHash, randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { escapeLiteral } from 'pg';

import type { PrismaClient } from '@/generated/prisma/client';

const MIGRATION_LOCK = 7_270_001;

// Prisma's own table, so that its CLI agrees about what has been applied.
const CREATE_HISTORY = `CREATE TABLE IF NOT EXISTS "_prisma_migrations" (
  id VARCHAR(36) PRIMARY KEY,
  checksum VARCHAR(64) NOT NULL,
  finished_at TIMESTAMPTZ,
  migration_name VARCHAR(255) NOT NULL,
  logs TEXT,
  rolled_back_at TIMESTAMPTZ,
  started_at TIMESTAMPTZ NOT NULL DEFAULT now(),
  applied_steps_count INTEGER NOT NULL DEFAULT 0
)`;

/** Runs several statements, which a prepared query cannot hold, as one. */
export function asOneStatement(script: string): string {
  return `DO ${escapeLiteral(`BEGIN EXECUTE ${escapeLiteral(script)}; END`)}`;
}

/** Applies the migrations that the database lacks: all or none, and one process at a time. */
export async function migrate(client: PrismaClient, folder: string): Promise<void> {
  const entries = await readdir(folder, { withFileTypes: true });
  const names = entries.flatMap((entry) => (entry.isDirectory() ? [entry.name] : [])).sort();
  await client.$transaction(
    async (tx) => {
      await tx.$executeRaw`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`;
      await tx.$executeRawUnsafe(CREATE_HISTORY);
      const history = await tx.$queryRaw<{ name: string }[]>`
        SELECT migration_name AS name FROM "_prisma_migrations"`;
      const applied = history.map(({ name }) => name);
      if (applied.some((name) => !names.includes(name)))
        throw new Error('The database was written by a newer release. Upgrade this server.');
      for (const name of names.filter((name) => !applied.includes(name))) {
        const script = await readFile(path.join(folder, name, 'migration.sql'), 'utf8');
        await tx.$executeRawUnsafe(asOneStatement(script));
        const checksum = createHash('sha256').update(script).digest('hex');
        await tx.$executeRaw`
          INSERT INTO "_prisma_migrations"
            (id, checksum, migration_name, finished_at, applied_steps_count)
          VALUES (${randomUUID()}, ${checksum}, ${name}, now(), 1)`;
      }
    },
    { timeout: 60 * 60_000 },
  );
}
