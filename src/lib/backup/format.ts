import { escapeIdentifier } from 'pg';
import * as z from 'zod';

import type { Transaction } from '@/lib/database';

// A backup is gzipped JSON lines: a header, then batches of rows, parents before their children.
// It is the same for both databases, and gzip's checksum shows a file that was cut or damaged.

export const FORMAT = 'qr-attendance backup 1';

export const backupHeader = z.object({
  format: z.literal(FORMAT),
  version: z.string(),
  migrations: z.array(z.string()).nonempty(),
});

export const backupBatch = z.object({ table: z.string(), rows: z.array(z.unknown()) });

// The first two describe the server that the data is on. The rest let someone in, or keep them out,
// for a while, and a restore must never turn that clock back.
export const LEFT_OUT = [
  '_prisma_migrations',
  'Installation',
  'Login',
  'MailCode',
  'AddressChange',
  'Attempt',
].map(escapeIdentifier);

/** The quoted names of the tables that a backup holds, each after those that it refers to. */
export async function backedUpTables(tx: Transaction): Promise<string[]> {
  const rows = await tx.$queryRaw<{ name: string }[]>`
    WITH RECURSIVE tables (id, depth) AS (
      SELECT oid, 0 FROM pg_class WHERE relkind = 'r'
        AND relnamespace = (SELECT oid FROM pg_namespace WHERE nspname = current_schema())
      UNION
      SELECT conrelid, depth + 1 FROM tables
        JOIN pg_constraint ON confrelid = id AND conrelid <> id
    )
    SELECT relname::text AS name FROM tables JOIN pg_class ON oid = id
    GROUP BY relname ORDER BY max(depth), relname`;
  return rows.map(({ name }) => escapeIdentifier(name)).filter((name) => !LEFT_OUT.includes(name));
}
