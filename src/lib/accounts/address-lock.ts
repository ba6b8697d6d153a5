import { database, type Transaction } from '@/lib/database';
import { ApiError } from '@/lib/http';

/**
 * Runs `work` in a transaction, with no other work on those e-mail or network addresses in any
 * process. A refusal that it throws undoes its writes. One that it returns is thrown after the
 * commit, which is how a wrong guess stays counted.
 */
export async function withAddressLock<Result>(
  addresses: string[],
  work: (tx: Transaction) => Promise<Result | ApiError>,
): Promise<Result> {
  const result = await database().$transaction(async (tx) => {
    // In one order, so that two callers cannot each wait for the other.
    for (const address of [...new Set(addresses)].sort()) {
      await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${address}, 0))`;
    }
    return work(tx);
  });
  if (result instanceof ApiError) throw result;
  return result;
}
