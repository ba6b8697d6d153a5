import type { Prisma, PrismaClient } from '@/generated/prisma/client';

import type { Transaction } from './current';

const TIMEOUT_MS = 6 * 60 * 60_000;

/** A transaction without the time limits of a request, for migrations, backups and restores. */
export function longTransaction<Result>(
  client: PrismaClient,
  work: (tx: Transaction) => Promise<Result>,
  isolationLevel?: Prisma.TransactionIsolationLevel,
): Promise<Result> {
  return client.$transaction(
    async (tx) => {
      await tx.$executeRaw`SELECT set_config(name, '0', true) FROM unnest(
        ARRAY['lock_timeout', 'statement_timeout', 'idle_in_transaction_session_timeout']) name`;
      return work(tx);
    },
    { timeout: TIMEOUT_MS, isolationLevel },
  );
}
