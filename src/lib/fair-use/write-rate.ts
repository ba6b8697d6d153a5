import { requireRoom } from '@/lib/database';
import { ApiError } from '@/lib/http';

import { inTurn } from './turns';

/** In ops and imported rows. Twice what a device resends of a large account after a restore. */
export const WRITE_RATE = { atOnce: 200_000, perHour: 100_000 };

const MS_PER_WRITE = 3_600_000 / WRITE_RATE.perHour;

// Next.js may load a module once for each route.
const shared = globalThis as { qrAttendanceWriteDebts?: Map<string, number> };
/** For each account, when it will have its whole allowance again. */
const paidOffAt = (shared.qrAttendanceWriteDebts ??= new Map<string, number>());

/** When the account would be paid off after `count` more writes, or a 429. */
function debtAfter(accountId: string, count: number): number {
  // Whole milliseconds keep the sums exact at the limit.
  const now = Math.floor(performance.now());
  const due = Math.max(now, paidOffAt.get(accountId) ?? 0) + count * MS_PER_WRITE;
  const waitMs = due - now - WRITE_RATE.atOnce * MS_PER_WRITE;
  if (waitMs <= 0) return due;
  const retryAfterSeconds = Math.ceil(waitMs / 1000);
  const message = `This account has sent a great deal at once. Try again in ${retryAfterSeconds} s.`;
  throw new ApiError(429, 'too_many_writes', message, { retryAfterSeconds });
}

/**
 * Runs `call`, which makes `count` writes, in the account's turn, if the disk and the account's
 * allowance have room for them. A call that fails costs nothing, since devices repeat it.
 */
export function writeInTurn<Result>(
  accountId: string,
  count: number,
  call: () => Promise<Result>,
): Promise<Result> {
  return inTurn(accountId, async () => {
    if (count === 0) return call();
    requireRoom();
    const due = debtAfter(accountId, count);
    const result = await call();
    paidOffAt.set(accountId, due);
    return result;
  });
}
