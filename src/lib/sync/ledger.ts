import { signedOut } from '@/lib/accounts/tokens';
import {
  database,
  runSql,
  sqlStateOf,
  sqlWithin,
  type RunSql,
  type Transaction,
} from '@/lib/database';

/** A point in an account's history. Revisions compare only within one generation. */
export type Position = { generation: string; revision: number; seal: string | null };

// Each lost race is another call's success, so this is far more than a crowd of devices needs.
const TRIES = 50;
// Not-null violation (see `writeRows`), unique violation and deadlock.
const RACE_CODES = ['23502', '23505', '40P01'];

/** The account is not where the caller found it, so what it merged may be out of date. */
export class LedgerMoved extends Error {}

/** Whether another call of this account got in first, or another account took an id or a token. */
function lostARace(error: unknown): boolean {
  return error instanceof LedgerMoved || RACE_CODES.includes(sqlStateOf(error) ?? '');
}

/** Where the account stands, which begins at its first call. In a transaction, this locks it. */
export async function lockLedger(run: RunSql, ownerId: string): Promise<Position> {
  const [ledger] = await run<Position>(
    `INSERT INTO "Ledger" ("ownerId", generation, revision)
      SELECT id, gen_random_uuid(), 0 FROM "User" WHERE id = $1 FOR KEY SHARE
      ON CONFLICT ("ownerId") DO UPDATE SET revision = "Ledger".revision
      RETURNING generation, revision, seal`,
    [ownerId],
  );
  // The account was deleted after the request's token was checked.
  if (!ledger) throw signedOut();
  return ledger;
}

/** Runs `work` again when it loses a race. It then sees the winner's rows. */
export async function untilNotRaced<Result>(work: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await work();
    } catch (error) {
      if (tries === TRIES || !lostARace(error)) throw error;
    }
  }
}

/** Runs `work` as one transaction under the account's lock. */
export function underLedgerLock<Result>(
  ownerId: string,
  work: (tx: Transaction, ledger: Position) => Promise<Result>,
): Promise<Result> {
  return untilNotRaced(() =>
    database().$transaction(async (tx) => work(tx, await lockLedger(sqlWithin(tx), ownerId))),
  );
}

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
