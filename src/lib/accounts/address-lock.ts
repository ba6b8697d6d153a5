import { database, type Transaction } from '@/lib/database';
import { ApiError } from '@/lib/http';

/**
 * Runs `work` in a transaction, with no other work on that e-mail or network address in any
 * process. A refusal that it throws undoes its writes. One that it returns is thrown after the
 * commit, which is how a wrong guess stays counted.
 */
export async function withAddressLock<Result>(
  address: string,
  work: (tx: Transaction) => Promise<Result | ApiError>,
): Promise<Result> {
  const result = await database().$transaction(async (tx) => {
    await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${address}, 0))`;
    return work(tx);
  });
  if (result instanceof ApiError) throw result;
  return result;
}
