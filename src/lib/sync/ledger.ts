import { signedOut } from '@/lib/accounts/tokens';
import { database, runSql, type Transaction } from '@/lib/database';

/** A point in an account's history. Revisions compare only within one generation. */
export type Position = { generation: string; revision: number };

const TRIES = 5;
// Not-null violation (see `writeRows`), unique violation and deadlock.
const RACE_CODES = ['23502', '23505', '40P01'];

/** The account is not where the caller found it, so what it merged may be out of date. */
export class LedgerMoved extends Error {}

/** Whether another call of this account got in first, or another account took an id or a token. */
export function lostARace(error: unknown): boolean {
  // The driver's own error, or Prisma's wrapping of it.
  const { code, meta } = error as {
    code?: string;
    meta?: { driverAdapterError?: { cause?: { originalCode?: string } } };
  };
  const sqlState = meta?.driverAdapterError?.cause?.originalCode ?? code;
  return error instanceof LedgerMoved || RACE_CODES.includes(sqlState ?? '');
}

/** Where the account stands, or undefined before its first sync. */
export async function readLedger(ownerId: string): Promise<Position | undefined> {
  const sql = 'SELECT generation, revision FROM "Ledger" WHERE "ownerId" = $1';
  const [ledger] = await runSql<Position>(sql, [ownerId]);
  return ledger;
}

async function lockLedger(tx: Transaction, ownerId: string): Promise<Position> {
  const [ledger] = await tx.$queryRaw<Position[]>`
    SELECT generation, revision FROM "Ledger" WHERE "ownerId" = ${ownerId} FOR UPDATE`;
  if (ledger) return ledger;
  const [created] = await tx.$queryRaw<Position[]>`
    INSERT INTO "Ledger" ("ownerId", generation, revision)
    SELECT id, gen_random_uuid(), 0 FROM "User" WHERE id = ${ownerId} FOR KEY SHARE
    ON CONFLICT ("ownerId") DO UPDATE SET revision = "Ledger".revision
    RETURNING generation, revision`;
  // The account was deleted after the request's token was checked.
  if (!created) throw signedOut();
  return created;
}

/**
 * Runs `work` as one transaction under the account's lock. That lock does not keep other accounts
 * from an id or a token, so work that loses such a race runs again, and then sees the winner's row.
 */
export async function underLedgerLock<Result>(
  ownerId: string,
  work: (tx: Transaction, ledger: Position) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await database().$transaction(async (tx) => work(tx, await lockLedger(tx, ownerId)));
    } catch (error) {
      if (tries === TRIES || !lostARace(error)) throw error;
    }
  }
}
