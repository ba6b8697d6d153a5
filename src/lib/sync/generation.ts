import { runSql, type Transaction } from '@/lib/database';

// A device that meets a new generation pulls from the start and sends again what the server lacks.

/** Does nothing if another call has replaced `generation` already. */
export async function renewGeneration(ownerId: string, generation: string): Promise<void> {
  await runSql(
    `UPDATE "Ledger" SET generation = gen_random_uuid()
      WHERE "ownerId" = $1 AND generation = $2::uuid`,
    [ownerId, generation],
  );
}

/** For every account, after a restore. */
export async function renewGenerations(tx: Transaction): Promise<void> {
  await tx.$executeRaw`UPDATE "Ledger" SET generation = gen_random_uuid()`;
}
