import { randomUUID } from 'node:crypto';

import type { Transaction } from '@/lib/database';

// A device that meets a new generation pulls from the start and sends again what the server lacks.

export async function renewGeneration(tx: Transaction, ownerId: string): Promise<void> {
  await tx.ledger.update({ where: { ownerId }, data: { generation: randomUUID() } });
}

/** For every account, after a restore. */
export async function renewGenerations(tx: Transaction): Promise<void> {
  await tx.$executeRaw`UPDATE "Ledger" SET generation = gen_random_uuid()`;
}
