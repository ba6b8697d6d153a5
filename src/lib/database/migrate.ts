import { createHash, randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { escapeLiteral } from 'pg';

import type { Transaction } from './current';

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

export async function knownMigrations(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true });
  return entries.flatMap((entry) => (entry.isDirectory() ? [entry.name] : [])).sort();
}

export async function appliedMigrations(tx: Transaction): Promise<string[]> {
  const rows = await tx.$queryRaw<{ name: string }[]>`
    SELECT migration_name AS name FROM "_prisma_migrations"`;
  return rows.map(({ name }) => name).sort();
}

/** Applies those of `wanted` (by default all) that the database lacks, one process at a time. */
export async function migrate(tx: Transaction, folder: string, wanted?: string[]): Promise<void> {
  const names = wanted ?? (await knownMigrations(folder));
  await tx.$executeRaw`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`;
  await tx.$executeRawUnsafe(CREATE_HISTORY);
  const applied = await appliedMigrations(tx);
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
}

/** Drops all that migrations make: tables, functions and enums. An extension keeps its own. */
export async function undoMigrations(tx: Transaction): Promise<void> {
  const statements = await tx.$queryRaw<{ sql: string }[]>`
    WITH here AS (SELECT oid FROM pg_namespace WHERE nspname = current_schema()),
    objects (step, kind, id, name) AS (
      SELECT 1, 'TABLE', oid, oid::regclass::text FROM pg_class
        WHERE relkind = 'r' AND relnamespace = (TABLE here)
      UNION ALL SELECT 2, 'ROUTINE', oid, oid::regprocedure::text FROM pg_proc
        WHERE pronamespace = (TABLE here)
      UNION ALL SELECT 3, 'TYPE', oid, oid::regtype::text FROM pg_type
        WHERE typtype = 'e' AND typnamespace = (TABLE here)
    )
    SELECT 'DROP ' || kind || ' ' || string_agg(name, ', ') AS sql FROM objects
    WHERE id NOT IN (SELECT objid FROM pg_depend WHERE deptype = 'e')
    GROUP BY step, kind ORDER BY step`;
  for (const { sql } of statements) await tx.$executeRawUnsafe(sql);
}
